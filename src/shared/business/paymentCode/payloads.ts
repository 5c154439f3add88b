import type { Business } from "@/ledger/business/model";
import { preferenceOf } from "@/ledger/business/preferences";
import type { Currency } from "@/ledger/money/currency";
import { toDecimal } from "@/ledger/money/decimal";
import type { Money } from "@/ledger/money/units";
import { fold } from "@/ledger/text/search";
import { emvPayload, field } from "./emv";
import { PAYEE, type Payee, type PaymentCode, type PaymentRequest, type Scheme } from "./model";

export const PIX = "br.gov.bcb.pix";
export const PROMPTPAY = "A000000677010111";

/** `amount` is a decimal with a point, as all four schemes write it. */
type Writer = (payee: Payee, amount: string | null, reference: string) => string;

const cut = (text: string, length: number): string => [...text].slice(0, length).join("").trim();

/** NPCI's UPI Linking Specifications 1.6. The reference is the note, since `tr` is the merchant bank's. */
const upi: Writer = ({ id, name = "", merchant }, amount, reference) =>
  [
    `upi://pay?pa=${id}`,
    `pn=${encodeURIComponent(name)}`,
    merchant,
    reference && `tn=${encodeURIComponent(cut(reference, 50))}`,
    amount && `am=${amount}`,
    "cu=INR",
  ]
    .filter(Boolean)
    .join("&");

const EPC_BYTES = 331;

/** EPC069-12, version 002, in UTF-8. Nothing follows the last line that is filled. */
const epc: Writer = (payee, amount, reference) => {
  const { id, name = "", bic = "" } = payee;
  const lines = ["BCD", "002", "1", "SCT", bic, cut(name, 70), id, amount ? `EUR${amount}` : "", "", ""];
  const text = [...lines, cut(reference, 140)].join("\n").trimEnd();
  const fits = new TextEncoder().encode(text).length <= EPC_BYTES;
  return fits || !reference ? text : epc(payee, amount, "");
};

/** Keeps each letter's case, and leaves out what has no ASCII form. */
export const ascii = (text: string): string =>
  text.replace(/[^ -~]/g, (letter) => {
    const plain = fold(letter).replace(/[^ -~]/g, "");
    return letter === letter.toLowerCase() ? plain : plain.toUpperCase();
  });

/** The Banco Central's static BR Code. Its reference has only letters and digits, and "***" stands for none. */
const pix: Writer = ({ id, name = "", city = "" }, amount, reference) =>
  emvPayload(
    field("26", field("00", PIX) + field("01", id)),
    field("52", "0000"),
    field("53", "986"),
    field("54", amount),
    field("58", "BR"),
    field("59", cut(ascii(name), 25)),
    field("60", cut(ascii(city), 15)),
    field("62", field("05", reference.replace(/[^A-Za-z0-9]/g, "").slice(-25) || "***")),
  );

/** Thai QR Payment's credit transfer, to a phone, a tax id or a wallet. It has no place for a reference. */
const promptPay: Writer = ({ id }, amount) => {
  const target =
    id.length === 10 ? field("01", `0066${id.slice(1)}`) : field(id.length === 13 ? "02" : "03", id);
  return emvPayload(
    field("01", amount ? "12" : "11"),
    field("29", field("00", PROMPTPAY) + target),
    field("58", "TH"),
    field("53", "764"),
    field("54", amount),
  );
};

/** Thirteen characters with the point. */
const LARGEST_IN_EMV = 9_999_999_999_99;

const RULES: Record<Scheme, { write: Writer; currency?: Currency; largest: Money }> = {
  upi: { write: upi, currency: "INR", largest: LARGEST_IN_EMV },
  epc: { write: epc, currency: "EUR", largest: 999_999_999_99 },
  pix: { write: pix, currency: "BRL", largest: LARGEST_IN_EMV },
  promptPay: { write: promptPay, currency: "THB", largest: LARGEST_IN_EMV },
  other: { write: ({ id }) => id, largest: 0 },
};

/** Undefined for a link, which may take any. */
export const currencyOf = (payee: Pick<Payee, "scheme" | "currency">): Currency | undefined =>
  RULES[payee.scheme].currency ?? payee.currency;

/** Null in another currency than the scheme's, where the payer would send the same figure in the wrong money. */
export function codeOf(payee: Payee, { amount, currency, reference }: PaymentRequest): PaymentCode | null {
  if ((currencyOf(payee) ?? currency) !== currency) return null;
  const { write, largest } = RULES[payee.scheme];
  const holdsAmount = amount !== null && amount > 0 && amount <= largest;
  const oneLine = (reference ?? "").replace(/\s+/g, " ").trim();
  return { payee, holdsAmount, text: write(payee, holdsAmount ? toDecimal(amount, 2) : null, oneLine) };
}

/** The owner's code for a payment, if they have one that can take it. */
export function paymentCodeFor(
  shop: Pick<Business, "preferences">,
  request: PaymentRequest,
): PaymentCode | null {
  const payee = preferenceOf(shop, PAYEE);
  return payee && codeOf(payee, request);
}
