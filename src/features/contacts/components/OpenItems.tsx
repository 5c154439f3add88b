import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OneSide } from "@/ledger/debts/entries";
import { openDebts, type OpenDebt } from "@/ledger/debts/open";
import { duePill, entryTitle, recordRoute } from "@/shared/business/debts";
import { Amount, IconButton, QueryView, Row, Rows, Section } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

type OnActions = (debt: OpenDebt) => void;

const SHOWN = 4;

export function FirstOpenItems({
  of,
  count,
  onActions,
}: {
  of: OneSide;
  count: number;
  onActions: OnActions;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const debts = useLedgerQuery(openDebts, of);
  const seeAll = {
    label: t("contacts.seeAll", { number: format.count(count) }),
    onPress: () => router.navigate(`/contacts/${of.contactId}/open?side=${of.side}`),
  };
  return (
    <Section title={t("contacts.openItems")} action={count > SHOWN ? seeAll : undefined}>
      <QueryView query={debts}>
        {({ rows }) => (
          <Rows testID="open-items">
            {rows.slice(0, SHOWN).map((debt) => (
              <OpenItemRow key={debt.id} debt={debt} onActions={onActions} />
            ))}
          </Rows>
        )}
      </QueryView>
    </Section>
  );
}

export function OpenItemRow({ debt, onActions }: { debt: OpenDebt; onActions: OnActions }): ReactElement {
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
