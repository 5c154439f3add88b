import { query } from "../book";
import type { Money } from "../money/units";
import { balanceNow } from "../debts/standing";
import type { Contact, Side } from "./model";
import { loadContact, sidesInUse } from "./operations";

export interface ContactProfile extends Contact {
  balances: Record<Side, Money>;
  /** With any, it cannot be deleted and its currency is fixed. */
  usedSides: Side[];
}

export const contactProfile = query(async ({ sql }, id: number): Promise<ContactProfile> => ({
  ...(await loadContact(sql, id)),
  balances: {
    sale: await balanceNow(sql, { contactId: id, side: "sale" }),
    purchase: await balanceNow(sql, { contactId: id, side: "purchase" }),
  },
  usedSides: await sidesInUse(sql, id),
}));
