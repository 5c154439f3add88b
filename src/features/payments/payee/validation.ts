import { z } from "zod";
import type { Business } from "@/ledger/business/model";
import { SCHEMES, type Payee, type Scheme } from "@/shared/business/paymentCode/model";
import { ascii, currencyOf } from "@/shared/business/paymentCode/payloads";
import { i18n } from "@/shared/i18n/translator";
import { bicIn, idIn, needsBic } from "./ids";
import { payeeIn } from "./reading";

const typedSchema = z.object({
  scheme: z.enum(SCHEMES),
  id: z.string(),
  name: z.string(),
  city: z.string(),
  bic: z.string(),
  /** What a scanned merchant's code held, which is only right for the id that it came with. */
  scanned: z.object({ id: z.string(), merchant: z.string() }),
});

export type PayeeValues = z.input<typeof typedSchema>;

export const hasName = (scheme: Scheme): boolean => scheme !== "promptPay" && scheme !== "other";

export function valuesOf(payee: Payee | null, shop: Pick<Business, "name" | "baseCurrency">): PayeeValues {
  const usual = SCHEMES.find((scheme) => currencyOf({ scheme }) === shop.baseCurrency) ?? "other";
  const { scheme = usual, id = "", name, city = "", bic = "", merchant = "" } = payee ?? {};
  return { scheme, id, name: name || shop.name, city, bic, scanned: { id, merchant } };
}

const oneLine = (text: string): string => text.replace(/\s+/g, " ").trim();

type Faults = Partial<Record<keyof PayeeValues, string | false>>;

function read({ scheme, scanned, ...typed }: PayeeValues): { payee: Payee | null; faults: Faults } {
  const { t } = i18n;
  if (scheme === "other") {
    const found = payeeIn(typed.id);
    if (typeof found === "string") return { payee: null, faults: { id: t(`payments.code.faults.${found}`) } };
    return found.scheme === "other"
      ? { payee: found, faults: {} }
      : read(valuesOf(found, { ...typed, baseCurrency: "" }));
  }
  const id = idIn(scheme, typed.id) ?? "";
  const [name, city] = [typed.name, typed.city].map((text) => oneLine(scheme === "pix" ? ascii(text) : text));
  const bic = bicIn(typed.bic) ?? undefined;
  const details = {
    upi: { name, merchant: id === scanned.id ? scanned.merchant : "" },
    epc: { name, bic },
    pix: { name, city },
    promptPay: {},
  };
  return {
    payee: { scheme, id, ...details[scheme] },
    faults: {
      id: !id && t(`payments.code.faults.${scheme}`),
      name: hasName(scheme) && !name && t("form.required"),
      city: scheme === "pix" && !city && t("form.required"),
      bic: scheme === "epc" && needsBic(id) && !bic && t("payments.code.faults.bic"),
    },
  };
}

export const payeeSchema = typedSchema.transform((values, context): Payee => {
  const { payee, faults } = read(values);
  for (const [name, message] of Object.entries(faults))
    if (message) context.addIssue({ code: "custom", path: [name], message });
  return payee ?? z.NEVER;
});
