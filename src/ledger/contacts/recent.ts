import { query } from "../book";
import type { Side } from "./model";
import { FOUND_COLUMNS, type FoundContact } from "./search";

const LATEST_ENTRIES = 200;
const MOST_RECENT = 5;

/** Those with the latest invoices and payments, the very latest first. Archived ones are left out. */
export const recentContacts = query(({ sql }, side: Side | null): Promise<FoundContact[]> =>
  sql.all(
    `SELECT ${FOUND_COLUMNS} FROM (
       SELECT contact_id, max(id) AS latest
       FROM (SELECT id, contact_id, side FROM entries ORDER BY id DESC LIMIT ${LATEST_ENTRIES})
       WHERE coalesce(side = $side, 1) GROUP BY contact_id
     ) CROSS JOIN contacts c ON c.id = contact_id
     WHERE NOT c.archived ORDER BY latest DESC LIMIT ${MOST_RECENT}`,
    { side },
  ),
);
