import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OneSide } from "@/ledger/debts/entries";
import { openDebts, type OpenDebt } from "@/ledger/debts/open";
import { duePill, entryTitle, recordRoute } from "@/shared/business/debts";
import { Amount, EmptyState, IconButton, Row } from "@/shared/components";
import { useLedgerPages } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { FirstRows } from "./FirstRows";

type OnActions = (debt: OpenDebt) => void;

export function UnpaidBills({ of, onActions }: { of: OneSide; onActions: OnActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstRows
      query={useLedgerPages(openDebts, of)}
      renderRow={(debt) => <UnpaidRow debt={debt} onActions={onActions} />}
      empty={<EmptyState icon="check-circle-outline" tone="success" title={t("contacts.noOpenItems")} />}
    />
  );
}

function UnpaidRow({ debt, onActions }: { debt: OpenDebt; onActions: OnActions }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, amount, currency } = debt;
  const title = entryTitle({ t, format }, debt);
  const route = recordRoute(debt);
  return (
    <Row
      title={title}
      meta={t("collections.dueOn", { date: format.date(debt.dueDate) })}
      pill={duePill(t, debt.daysLate)}
      value={<Amount value={open} currency={currency} />}
      valueMeta={
        open < amount ? t("collections.ofTotal", { amount: format.money(amount, currency) }) : undefined
      }
      onPress={() => (route ? router.navigate(route) : onActions(debt))}
      action={
        <IconButton
          icon="dots-vertical"
          label={t("contacts.actionsFor", { name: title })}
          onPress={() => onActions(debt)}
        />
      }
    />
  );
}
