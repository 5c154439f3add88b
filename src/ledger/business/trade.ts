import type { Business } from "./model";
import { preferenceOf, type Preference } from "./preferences";

/** The owner has asked for these, before the books show any. Neither can hide what the books do show. */
export const WANTS_VAT: Preference<boolean> = { name: "wantsVat", unset: false };
export const WANTS_STOCK: Preference<boolean> = { name: "wantsStock", unset: false };

/** What this owner's screens speak of. */
export interface Trade {
  usesVat: boolean;
  /** Also true for a new shop, until its first product or document shows what it sells. */
  keepsStock: boolean;
  /** With one of either, there is nothing to choose, name or transfer to. */
  manyWarehouses: boolean;
  manyAccounts: boolean;
}

export const tradeOf = (business: Business): Trade => ({
  usesVat: business.hasVat === 1 || preferenceOf(business, WANTS_VAT),
  keepsStock: business.hasGoods === 1 || business.isNew === 1 || preferenceOf(business, WANTS_STOCK),
  manyWarehouses: business.manyWarehouses === 1,
  manyAccounts: business.manyAccounts === 1,
});
