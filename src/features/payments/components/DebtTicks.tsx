import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OpenDebt } from "@/ledger/debts/open";
import type { Money } from "@/ledger/money/units";
import { Amount, Banner, Button, CheckboxRow, Rows, Section, type PillProps } from "@/shared/components";
import { duePill, entryTitle } from "@/shared/business/debts";
import { useFormat } from "@/shared/format/useFormat";

interface DebtTicksProps {
  debts: readonly OpenDebt[];
  /** What the payment leaves on each, by its id. */
  left: ReadonlyMap<number, Money>;
  ticked: ReadonlySet<number>;
  /** What is left on the ticked ones is closed too. */
  closes: boolean;
  onChange: (ticks: Set<number>) => void;
  /** Debts that show even when they are far down the list. */
  alwaysShown: readonly number[];
}

const AT_A_TIME = 20;

/** The open debts, each with what this payment would leave owing on it. */
export function DebtTicks({
  debts,
  left,
  ticked,
  closes,
  onChange,
  alwaysShown,
}: DebtTicksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(AT_A_TIME);
  if (debts.length === 0) return <Banner message={t("payments.depositHint")} />;

  const spillsOver = debts.some(({ id, open }) => !ticked.has(id) && left.get(id) !== open);
  const pinned = new Set(alwaysShown.slice(0, count));
  const shown = debts.filter(({ id }, at) => at < count || pinned.has(id));

  function toggle(id: number): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  function outcomeOf(debt: OpenDebt): PillProps[] {
    const rest = left.get(debt.id) ?? debt.open;
    if (rest > 0 && closes && ticked.has(debt.id))
      return [{ label: t("payments.rest.closed"), tone: "success" }];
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
      title={t("contacts.parts.unpaid")}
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
      {spillsOver && <Banner message={t("payments.spillsOver")} />}
      {shown.length < debts.length && (
        <Button
          compact
          variant="plain"
          label={t("common.showMore")}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
