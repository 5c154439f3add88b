import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OpenDebt } from "@/ledger/debts/open";
import type { Money } from "@/ledger/money/units";
import { previewPayment } from "@/ledger/payments/preview";
import { Amount, Banner, Button, CheckboxRow, Rows, Section, type PillProps } from "@/shared/components";
import { duePill, entryTitle } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

interface DebtTicksProps {
  open: readonly OpenDebt[];
  amount: Money;
  /** While null, the debts that the amount reaches show as ticked. */
  ticks: ReadonlySet<number> | null;
  onChange: (ticks: Set<number> | null) => void;
  /** Debts that show even when they are far down the list. */
  alwaysShown: readonly number[];
}

const AT_A_TIME = 20;

/** The open debts, each with what this payment would leave owing on it. */
export function DebtTicks({ open, amount, ticks, onChange, alwaysShown }: DebtTicksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(AT_A_TIME);
  const debts = open.filter((entry) => entry.open > 0);
  if (debts.length === 0) return <Banner message={t("payments.depositHint")} />;

  const left = previewPayment(open, amount, [...(ticks ?? [])]);
  const reached = debts.filter((debt) => left.get(debt.id) !== debt.open).map(({ id }) => id);
  const ticked = ticks ?? new Set(reached);
  const pinned = new Set(alwaysShown.slice(0, count));
  const shown = debts.filter(({ id }, at) => at < count || pinned.has(id));

  function toggle(id: number): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  function outcomeOf(debt: OpenDebt): PillProps[] {
    const rest = left.get(debt.id) ?? debt.open;
    if (rest === debt.open) return [];
    if (rest === 0) return [{ label: t("payments.paidInFull"), tone: "success", icon: "check" }];
    return [
      { label: t("payments.leftOwing", { amount: format.money(rest, debt.currency) }), tone: "warning" },
    ];
  }

  const clear = { label: t("common.clear"), onPress: () => onChange(new Set()) };
  const tickAll = { label: t("common.all"), onPress: () => onChange(new Set(debts.map(({ id }) => id))) };
  return (
    <Section
      title={t("contacts.openItems")}
      action={debts.length > 1 ? (ticked.size > 0 ? clear : tickAll) : undefined}
    >
      <Rows>
        {shown.map((debt) => (
          <CheckboxRow
            key={debt.id}
            checked={ticked.has(debt.id)}
            onChange={() => toggle(debt.id)}
            title={entryTitle({ t, format }, debt)}
            meta={`${format.date(debt.date)} · ${duePill(t, debt.daysLate).label}`}
            pill={outcomeOf(debt)}
            value={<Amount value={debt.open} currency={debt.currency} />}
          />
        ))}
      </Rows>
      {reached.some((id) => !ticked.has(id)) && <Banner message={t("payments.spillsOver")} />}
      {shown.length < debts.length && (
        <Button
          compact
          variant="plain"
          label={t("payments.showMore")}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
