import { first, type Flag } from "@/database/sql";
import { query, type Reading } from "../book";
import { standingOn, type Standing } from "../debts/standing";
import { refuse } from "../refusal";
import { FOLLOW_UP_COLUMNS, type FollowUp } from "../reminders/followUps";
import { CONTACT_COLUMNS, SIDES, type Contact, type Side } from "./model";

export interface ContactProfile extends Contact, Omit<FollowUp, "contactId"> {
  standings: Record<Side, Standing>;
  /** Those with a document, an entry or a stock entry. With any, it cannot be deleted. */
  usedSides: Side[];
  /** An opening balance that was voided does not fix it, so a wrong pick can be mended. */
  currencyIsFixed: Flag;
}

// Only in a WHERE does SQLite stop at the first answer.
const PROFILE = `
  WITH sides (side) AS (VALUES ('sale'), ('purchase'))
  SELECT ${CONTACT_COLUMNS}, ${FOLLOW_UP_COLUMNS},
    json_object(${SIDES.map((side) => `'${side}', json(${standingOn(side)})`).join()}) AS standings,
    (SELECT json_group_array(side) FROM sides
     WHERE EXISTS (SELECT 1 FROM entries e WHERE contact_id = c.id AND e.side = sides.side)
       OR EXISTS (SELECT 1 FROM documents d WHERE contact_id = c.id AND d.side = sides.side AND stage IS NOT NULL)
       OR (sides.side = 'purchase' AND EXISTS (SELECT 1 FROM stock_batches WHERE supplier_id = c.id))) AS usedSides,
    EXISTS (SELECT 1 WHERE EXISTS (SELECT 1 FROM documents WHERE contact_id = c.id)
       OR EXISTS (SELECT 1 FROM entries WHERE contact_id = c.id AND (kind = 'payment' OR NOT voided))) AS currencyIsFixed
  FROM contacts c WHERE c.id = $contactId`;

type Packed = "standings" | "usedSides";

export async function loadProfile({ sql, today }: Reading, contactId: number): Promise<ContactProfile> {
  const row =
    (await first<Omit<ContactProfile, Packed> & Record<Packed, string>>(sql, PROFILE, {
      contactId,
      today,
    })) ?? refuse("notFound");
  return { ...row, standings: JSON.parse(row.standings), usedSides: JSON.parse(row.usedSides) };
}

export const contactProfile = query(loadProfile);
