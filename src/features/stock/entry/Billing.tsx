import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LONGEST_NAME } from "@/ledger/text/fields";
import { LineTotals } from "@/shared/business/lines";
import { ReferenceWarning } from "@/shared/business/papers/ReferenceWarning";
import { AccountPicker } from "@/shared/business/pickers";
import { RateInput } from "@/shared/business/stock";
import { Field, Input, Rows, Segmented, SwitchRow } from "@/shared/components";
import { useTrade } from "@/shared/data";
import type { MovingWork } from "../moving/useMoving";
import type { Receiving } from "./useReceiving";
import { BILLING, type StockEntryWork } from "./work";

interface BillingProps {
  work: Pick<MovingWork<StockEntryWork>, "content" | "set">;
  receiving: Receiving;
}

/** Whether the supplier is owed or paid for a delivery, with all that their bill needs. */
export function Billing({ work: { content, set }, receiving }: BillingProps): ReactElement | null {
  const { t } = useTranslation();
  const { usesVat } = useTrade();
  const { supplier, billing, order, isDocument, currency, needsRate, priced } = receiving;
  if (!supplier) return null;
  const hasVat = (priced.totals?.vatTotal ?? 0) > 0;
  const hints = [
    t(`stock.entry.billingHints.${billing === "none" && order ? "later" : billing}`),
    isDocument && usesVat && t("stock.entry.costsAreNet"),
  ];
  return (
    <>
      {needsRate && (
        <RateInput
          currency={currency}
          total={priced.totals?.total ?? 0}
          value={content.rate}
          onChange={(rate) => set({ rate })}
        />
      )}
      <Field label={t("documents.kinds.purchase.invoice")} hint={hints.filter(Boolean).join(" ")}>
        <Segmented
          label={t("documents.kinds.purchase.invoice")}
          options={BILLING.map((value) => ({ value, label: t(`stock.entry.billings.${value}`) }))}
          value={billing}
          onChange={(chosen) => set({ billing: chosen })}
        />
      </Field>
      {billing === "paid" && (
        <AccountPicker
          currency={currency}
          value={content.accountId}
          onChange={({ id }) => set({ accountId: id })}
          onPreselect={(accountId) => set({ accountId })}
        />
      )}
      {billing !== "none" && (
        <Field label={t("documents.theirNumber")}>
          <Input
            aria-label={t("documents.theirNumber")}
            autoCorrect={false}
            maxLength={LONGEST_NAME}
            value={content.reference}
            onChangeText={(reference) => set({ reference })}
          />
        </Field>
      )}
      {billing !== "none" && <ReferenceWarning contactId={supplier.id} reference={content.reference} />}
      {isDocument && (hasVat || content.withoutVat) && (
        <Rows>
          <SwitchRow
            title={t("stock.entry.withoutVat")}
            checked={content.withoutVat}
            onChange={(withoutVat) => set({ withoutVat })}
          />
        </Rows>
      )}
      {(hasVat || !!priced.totals?.amountOff) && <LineTotals priced={priced} />}
    </>
  );
}
