import { number as currencyNumbered } from "currency-codes";
import { fieldsOf, isIntact, looksLikeEmv } from "@/shared/business/paymentCode/emv";
import type { Payee } from "@/shared/business/paymentCode/model";
import { PIX, PROMPTPAY } from "@/shared/business/paymentCode/payloads";

export type CodeFault = "notACode" | "onePayment";

/** More would draw too finely for a phone's screen. */
const LONGEST_CODE = 700;

function readUpi(link: string): Payee | CodeFault {
  const params = new URLSearchParams(link.slice(link.indexOf("?") + 1));
  const id = params.get("pa");
  const hasAmount = Number(params.get("am")) > 0;
  if (!id) return "notACode";
  // A signed code is void once a character of it changes.
  if (params.has("sign")) return hasAmount ? "onePayment" : { scheme: "other", id: link, currency: "INR" };
  const isKept = (param: string): boolean =>
    hasAmount ? /^mc=/.test(param) : !/^(pa|pn|tn|am|mam|cu)=/.test(param);
  const merchant = link.split(/[?&]/).slice(1).filter(isKept).join("&");
  return { scheme: "upi", id, name: params.get("pn") ?? "", merchant };
}

function readEmv(payload: string): Payee | CodeFault {
  if (!isIntact(payload)) return "notACode";
  const fields = fieldsOf(payload);
  const accounts = Object.keys(fields)
    .filter((id) => id >= "26" && id <= "51")
    .map((id) => fieldsOf(fields[id]));
  const pix = accounts.find((account) => account["00"]?.toLowerCase() === PIX);
  if (pix)
    return pix["01"]
      ? { scheme: "pix", id: pix["01"], name: fields["59"], city: fields["60"] }
      : "onePayment";
  const thai = accounts.length === 1 ? accounts.find((account) => account["00"] === PROMPTPAY) : undefined;
  const id = thai?.["01"]?.replace(/^0066/, "0") ?? thai?.["02"] ?? thai?.["03"];
  if (id) return { scheme: "promptPay", id };
  if (Number(fields["54"]) > 0) return "onePayment";
  return { scheme: "other", id: payload, currency: currencyNumbered(fields["53"] ?? "")?.code };
}

/**
 * Who is paid by a code or link that the owner already has. One of a known scheme is taken apart, so that it
 * can be made again with any amount. Any other is kept as it is, and never opened.
 */
export function payeeIn(scanned: string): Payee | CodeFault {
  const text = scanned.trim();
  if (/^\d{0,14}$/.test(text) || text.length > LONGEST_CODE) return "notACode";
  if (/^upi:\/\/pay\/?\?/i.test(text)) return readUpi(text);
  if (looksLikeEmv(text)) return readEmv(text);
  const [tag, , , , bic, name, id] = text.split(/\r?\n/);
  if (tag === "BCD") return id ? { scheme: "epc", id, name, bic } : "notACode";
  return { scheme: "other", id: /^([\w-]+\.)+[a-z]{2,}\/\S*$/i.test(text) ? `https://${text}` : text };
}
