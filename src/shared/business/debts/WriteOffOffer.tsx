import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { voidEntry } from "@/ledger/debts/operations";
import type { Standing } from "@/ledger/debts/standing";
import type { Currency } from "@/ledger/money/currency";
import { Banner, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface WriteOffOfferProps {
  writeOff: NonNullable<Standing["writeOff"]>;
  currency: Currency;
}

/** Money from someone whose debt was given up is most likely for that debt, and no credit. */
export function WriteOffOffer({
  writeOff: { id, date, ...writeOff },
  currency,
}: WriteOffOfferProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const undo = useLedgerOperation(voidEntry);
  const amount = format.money(writeOff.amount, currency);
  return (
    <Banner
      kind="warning"
      message={t("contacts.writeOff.offer", { amount, date: format.date(date) })}
      action={{
        label: t("contacts.writeOff.undo"),
        onPress: () => undo.attempt(id, () => toast(t("contacts.writeOff.undone", { amount }))),
      }}
    />
  );
}
