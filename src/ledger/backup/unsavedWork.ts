import { first, type Sql } from "@/database/sql";
import type { IsoDate } from "../dates/calendar";

/** What deleting a set of books would cost. */
export interface Stake {
  /** Null when they cannot be read. */
  name: string | null;
  /** The first day of work that is in no backup. */
  since: IsoDate | null;
  /** Those dated from that day on. */
  documents: number;
  payments: number;
  lastNumber: string | null;
}

export const UNREADABLE: Stake = { name: null, since: null, documents: 0, payments: 0, lastNumber: null };

/** Books that cannot be read may hold anything. */
export const holdsWork = ({ name, since }: Stake): boolean => name === null || since !== null;

export const HAS_LOST_ITS_BUSINESS =
  "SELECT 1 FROM accounts WHERE NOT EXISTS (SELECT 1 FROM business) LIMIT 1";

/** Null for books without a business, which hold nothing. It reads any format, so they need no migration for it. */
export async function stakeOf(sql: Sql): Promise<Stake | null> {
  try {
    const stake = await first<Stake>(
      sql,
      `SELECT name, unsaved_since AS since,
       (SELECT count(*) FROM documents WHERE issue_date >= unsaved_since) AS documents,
       (SELECT count(*) FROM payments WHERE date >= unsaved_since) AS payments,
       (SELECT number FROM documents WHERE issue_date >= unsaved_since AND number IS NOT NULL
        ORDER BY issue_date DESC, id DESC LIMIT 1) AS lastNumber
     FROM business`,
    );
    return stake ?? ((await first(sql, HAS_LOST_ITS_BUSINESS)) ? UNREADABLE : null);
  } catch {
    return UNREADABLE;
  }
}

/** What becomes of the books in use and the earlier ones when new books arrive. There is room to keep one of them. */
export interface Replacing {
  inUse: Stake | null;
  earlier: Stake | null;
  keeps: "inUse" | "earlier";
}

export function replacing(inUse: Stake | null, earlier: Stake | null): Replacing {
  const keepsEarlier = !inUse || (!!earlier && holdsWork(earlier) && !holdsWork(inUse));
  return { inUse, earlier, keeps: keepsEarlier ? "earlier" : "inUse" };
}

/** Only the earlier books can go while they hold work, and only because those in use hold some too. */
export const losesWork = ({ earlier, keeps }: Replacing): boolean =>
  keeps === "inUse" && !!earlier && holdsWork(earlier);
