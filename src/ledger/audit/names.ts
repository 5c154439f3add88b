import type { Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";
import type { Progress } from "../progress";
import { auditHistory } from "./audit";
import type { Records } from "./check";

export interface Pointed {
  of: Records | null;
  ids: readonly number[];
}

/** A record as the owner knows it. */
export interface NamedRecord {
  of: Exclude<Records, "entries">;
  id: number;
  /** A document's number, a payment's contact or account, or the record's own name. */
  name: string | null;
  date: IsoDate | null;
}

const NAME_AND_DATE: Record<NamedRecord["of"], string> = {
  documents: "number AS name, issue_date AS date",
  payments: `coalesce((SELECT name FROM contacts WHERE id = contact_id),
    (SELECT name FROM accounts WHERE id = account_id)) AS name, date`,
  contacts: "name, NULL AS date",
  products: "name, NULL AS date",
  accounts: "name, NULL AS date",
  stock_batches: "NULL AS name, date",
};

const MOST_OF_A_KIND = 30;
const AMONG = "id IN (SELECT value FROM json_each(?))";

/** Each record once. An entry goes by its contact, on whose page it shows. */
export async function nameRecords(sql: Sql, pointed: readonly Pointed[]): Promise<NamedRecord[]> {
  const idsOf = (kind: Records): number[] => pointed.flatMap(({ of, ids }) => (of === kind ? ids : []));
  const named: NamedRecord[] = [];
  for (const [of, columns] of Object.entries(NAME_AND_DATE) as [NamedRecord["of"], string][]) {
    const [own, entries] = [idsOf(of), of === "contacts" ? idsOf("entries") : []];
    if (own.length + entries.length === 0) continue;
    const rows = await sql.all<Omit<NamedRecord, "of">>(
      `SELECT id, ${columns} FROM ${of} WHERE ${AMONG} OR id IN (SELECT contact_id FROM entries WHERE ${AMONG})
       ORDER BY id LIMIT ${MOST_OF_A_KIND}`,
      [JSON.stringify(own), JSON.stringify(entries)],
    );
    named.push(...rows.map((row) => ({ of, ...row })));
  }
  return named;
}

/** The records that disagree with others, which no repair can mend. */
export const faultsIn = async (sql: Sql, report?: Progress): Promise<NamedRecord[]> =>
  nameRecords(sql, await auditHistory(sql, report));
