import type { Business } from "@/ledger/business/model";
import type { Translator } from "@/shared/i18n/translator";
import type { Payee, PaymentRequest } from "./model";
import { paymentCodeFor } from "./payloads";

type Shop = Pick<Business, "preferences">;
type Writer = Pick<Translator, "t" | "format">;

export const isLink = (text: string): boolean => /^[a-z][a-z\d+.-]*:\/\/\S+$/i.test(text);

/** For a payer who cannot scan: "IBAN: DE89 3704 …". Null for a code that says nothing to a reader. */
export function payeeLine({ t, format }: Writer, { scheme, id }: Payee): string | null {
  if (scheme === "other") return /^https?:/i.test(id) ? format.code(id) : null;
  const value = format.code(scheme === "epc" ? id.replace(/.{4}(?=.)/g, "$& ") : id);
  return t("form.labelled", { label: t(`payments.code.ids.${scheme}`), value });
}

/** The code as a paragraph of a message: a link, Pix's text to paste, or else the id. */
export function paymentText(writer: Writer, shop: Shop, request: PaymentRequest): string | null {
  const code = paymentCodeFor(shop, request);
  if (!code) return null;
  const { payee, text } = code;
  if (payee.scheme === "pix") return `${writer.t("payments.code.paste")}\n${text}`;
  if (!isLink(text)) return payeeLine(writer, payee);
  // Not every chat app opens a UPI link.
  const id = payee.scheme === "upi" && payeeLine(writer, payee);
  return [writer.t("payments.code.link"), text, id].filter(Boolean).join("\n");
}

/** The code for a printed page. */
export async function paymentPicture(
  writer: Writer,
  shop: Shop,
  request: PaymentRequest,
): Promise<{ source: string; caption: string } | null> {
  const code = paymentCodeFor(shop, request);
  if (!code) return null;
  const { svgOf } = await import("./drawing");
  return {
    source: `data:image/svg+xml;base64,${btoa(svgOf(code.text))}`,
    caption: [writer.t("payments.code.scan"), payeeLine(writer, code.payee)].filter(Boolean).join("\n"),
  };
}
