import { first, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import type { Side } from "../contacts/model";
import { jobOf, type LedgerDocument } from "../documents/model";
import { loadDocument } from "../documents/store";
import type { Currency } from "../money/currency";
import type { Money } from "../money/units";
import { refuse } from "../refusal";
import { IS_HELD, jobIsOpen, type OneSide } from "./entries";
import { settle } from "./settle";

/** The job of a quote or order that can take a deposit from that contact. */
export async function openJobOf(sql: Sql, documentId: number, { contactId, side }: OneSide): Promise<number> {
  const document = await loadDocument(sql, documentId);
  const jobId = jobOf(document);
  const fits =
    (document.type === "quote" || document.type === "order") &&
    document.state === "issued" &&
    document.contactId === contactId &&
    document.side === side &&
    (await first(sql, `SELECT 1 WHERE ${jobIsOpen("$jobId", "$contactId")}`, { jobId, contactId }));
  return fits && jobId !== null ? jobId : refuse("notAnOpenJob");
}

/** What is held of each deposit for a document's job. `id` is the deposit's entry's. */
export const heldFor = (
  sql: Sql,
  document: LedgerDocument,
): Promise<{ id: number; accountId: number; amount: Money }[]> =>
  sql.all(
    `SELECT e.id, account_id AS accountId, -e.open AS amount FROM entries e CROSS JOIN payments m ON m.id = payment_id
     WHERE e.job_id = ? AND e.contact_id = ? AND ${IS_HELD}`,
    [jobOf(document), document.contactId],
  );

export interface HeldDeposits {
  contactId: number;
  currency: Currency;
  held: Money;
}

/** For each contact who has any. */
export const heldDeposits = query(({ sql }, side: Side): Promise<HeldDeposits[]> =>
  sql.all(
    `SELECT contact_id AS contactId, currency, -sum(open) AS held FROM entries e INDEXED BY unused_deposits
     WHERE side = ? AND ${IS_HELD} GROUP BY contact_id`,
    [side],
  ),
);

/** Makes a deposit that is held a plain payment, for good. */
export const releaseDeposit = operation(async ({ sql }, paymentId: number): Promise<void> => {
  const released = await first<OneSide>(
    sql,
    `UPDATE entries AS e SET job_id = NULL WHERE payment_id = ? AND ${IS_HELD} RETURNING contact_id AS contactId, side`,
    [paymentId],
  );
  await settle(sql, released ?? refuse("notHeld"));
});
