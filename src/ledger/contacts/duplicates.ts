import { query } from "../book";
import { latinDigits } from "../text/digits";
import { fold, matchingWords } from "../text/search";
import type { Contact } from "./model";

export type Lookalike = Pick<Contact, "id" | "type" | "name" | "phone" | "archived">;

/** Enough of a number to tell it apart, and short of any country or trunk prefix. */
const PHONE_TAIL = 8;
const SHORTEST_PHONE = 6;
const MOST_CANDIDATES = 200;

/** The same for names that differ only in case, accents, punctuation or the order of words. */
const nameKey = (name: string): string =>
  fold(name)
    .split(/[\s.,'’"&()/-]+/)
    .filter(Boolean)
    .sort()
    .join(" ");

export function phoneKey(phone: string): string | null {
  const digits = latinDigits(phone).replace(/\D/g, "");
  return digits.length < SHORTEST_PHONE ? null : digits.slice(-PHONE_TAIL);
}

/** Another contact with this name or phone number, if there is one. */
export const likelyDuplicate = query(
  async ({ sql }, typed: { name: string; phone: string; exceptId?: number }): Promise<Lookalike | null> => {
    const [name, phone] = [nameKey(typed.name), phoneKey(typed.phone)];
    const words = matchingWords("search", name);
    const candidates = await sql.all<Lookalike>(
      `SELECT id, type, name, phone, archived FROM contacts
       WHERE id <> $exceptId AND (${name ? words.where : "0"} OR instr(search, $phone))
       ORDER BY instr(search, $phone) > 0 DESC, length(name) LIMIT ${MOST_CANDIDATES}`,
      { ...words.params, phone, exceptId: typed.exceptId ?? 0 },
    );
    return (
      candidates.find(
        (other) => nameKey(other.name) === name || (phone !== null && phoneKey(other.phone ?? "") === phone),
      ) ?? null
    );
  },
);
