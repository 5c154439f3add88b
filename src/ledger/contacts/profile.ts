import { query } from "../book";
import { balanceNow } from "../debts/standing";
import type { Money } from "../money/units";
import type { Contact, Side } from "./model";
import { currencyIsFixed, loadContact, sidesInUse } from "./operations";

export interface ContactProfile extends Contact {
  balances: Record<Side, Money>;
  /** With any, it cannot be deleted. */
  usedSides: Side[];
  currencyIsFixed: boolean;
}

export const contactProfile = query(async ({ sql }, id: number): Promise<ContactProfile> => ({
  ...(await loadContact(sql, id)),
  balances: {
    sale: await balanceNow(sql, { contactId: id, side: "sale" }),
    purchase: await balanceNow(sql, { contactId: id, side: "purchase" }),
  },
  usedSides: await sidesInUse(sql, id),
  currencyIsFixed: await currencyIsFixed(sql, id),
}));
