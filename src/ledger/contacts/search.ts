import { first, flag } from "@/database/sql";
import { query } from "../book";
import { heldOn } from "../debts/entries";
import type { Money } from "../money/units";
import { PAGE_SIZE, pageOf, type Page } from "../paging";
import { BEFORE_ALL_NAMES, type NameCursor } from "../text/cursor";
import { matchingContacts } from "./matching";
import { balanceOn, CONTACT_COLUMNS, type Contact, type Side } from "./model";

export interface FoundContact extends Contact {
  receivable: Money;
  payable: Money;
  /** The deposits in `receivable` that wait for their jobs. */
  heldOnSale: Money;
}

/** For `contacts c`. */
export const FOUND_COLUMNS = `${CONTACT_COLUMNS}, ${balanceOn("sale")} AS receivable, ${balanceOn("purchase")} AS payable,
  ${heldOn("c.id", "'sale'")} AS heldOnSale`;

export interface ContactSearch {
  text?: string;
  /** Only those who can be on this side. */
  side?: Side;
  withArchived?: boolean;
  after?: NameCursor;
}

/** By name. */
export const findContacts = query(
  async (
    { sql },
    { text = "", side, withArchived, after }: ContactSearch,
  ): Promise<Page<FoundContact, NameCursor>> => {
    const words = matchingContacts(text);
    const rows = await sql.all<FoundContact & NameCursor>(
      `SELECT ${FOUND_COLUMNS}, c.search FROM contacts c
       WHERE (c.search, c.id) > ($search, $id) AND ${words.where} AND c.type <> $otherType AND c.archived <= $archived
       ORDER BY c.search, c.id LIMIT ${PAGE_SIZE}`,
      {
        ...words.params,
        ...(after ?? BEFORE_ALL_NAMES),
        otherType: side ? { sale: "supplier", purchase: "customer" }[side] : "",
        archived: flag(withArchived),
      },
    );
    return pageOf(rows, ({ search, id }) => ({ search, id }));
  },
);

/** Null when it has been deleted. */
export const contactById = query(
  async ({ sql }, id: number): Promise<FoundContact | null> =>
    (await first<FoundContact>(sql, `SELECT ${FOUND_COLUMNS} FROM contacts c WHERE id = ?`, [id])) ?? null,
);
