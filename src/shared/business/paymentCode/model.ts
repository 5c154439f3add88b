import type { Preference } from "@/ledger/business/preferences";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";

export const SCHEMES = ["upi", "epc", "pix", "promptPay", "other"] as const;
export type Scheme = (typeof SCHEMES)[number];

/** Where the owner is paid. What a scheme has no use for is left out. */
export interface Payee {
  scheme: Scheme;
  /** A UPI id, an IBAN, a Pix key or a PromptPay id. Of another code or link, its whole text. */
  id: string;
  /** As the bank knows it. */
  name?: string;
  city?: string;
  bic?: string;
  /** What else a merchant's own UPI code held, as it was written there: "mc=5411&tr=…". */
  merchant?: string;
  /** Of another code, where it names one. */
  currency?: Currency;
}

export const PAYEE: Preference<Payee | null> = { name: "payee", unset: null };

export interface PaymentRequest {
  /** Null leaves it to the payer. */
  amount: Money | null;
  currency: Currency;
  /** Such as the invoice's number. */
  reference?: string | null;
}

export interface PaymentCode {
  payee: Payee;
  /** What the drawing encodes. */
  text: string;
  /** False when the payer has to type the amount. */
  holdsAmount: boolean;
}
