import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Tender } from "@/ledger/documents/posting";
import { sumOf, type Money } from "@/ledger/money/units";
import { Amount, Button, Detail, Inline, Sheet, Text, Touchable } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { Keypad, useKeyedAmount } from "@/shared/keypad";
import { makeStyles, radius, space } from "@/shared/theme";
import { useSale } from "../hooks/useSale";
import { paidInto, partsOf, splitInto, splitSettlement } from "../settlement";
import type { Till } from "../till";
import { CreditNotice } from "./SaleWarnings";

/** Any mix of accounts. A tap on another account gives it the rest, and what none takes goes on credit. */
export function SplitSheet({ till, onClose }: { till: Till; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const sale = useSale();
  const { cart, priced, total, currency, accounts, account } = sale;
  const { counter, set, setStage } = till;
  const { customer } = counter;
  const [kept, setKept] = useState(() => partsOf(cart, sale));
  const [activeId, setActiveId] = useState(account?.id);
  const [submitted, setSubmitted] = useState(false);
  const amountIn = (all: Tender[], id: number | undefined): Money | undefined =>
    all.find(({ accountId }) => accountId === id)?.amount;
  const { amount, offer, keypad } = useKeyedAmount(currency, amountIn(kept, activeId));

  const parts = accounts.flatMap(({ id }) => {
    const part = id === activeId ? amount : amountIn(kept, id);
    return part && part > 0 ? [{ accountId: id, amount: part }] : [];
  });
  const { unpaid, change, problem } = splitSettlement(parts, total, sale);

  function activate(id: number): void {
    const rest = total - sumOf(parts, (part) => part.amount);
    setKept(parts);
    setActiveId(id);
    offer(amountIn(parts, id) ?? (rest > 0 && parts.length > 0 ? rest : null));
  }

  function close(): void {
    set(parts.length > 0 ? splitInto(parts, currency) : paidInto(cart.accountId));
    onClose();
  }

  function save(): void {
    setSubmitted(true);
    if (problem || keypad.error) return;
    close();
    setStage("asked");
  }

  const shownProblem =
    problem === "paidAboveTotal" || (problem === "paidMissing" && submitted)
      ? t(`sale.problems.${problem}`)
      : undefined;
  return (
    <Sheet
      visible
      title={t("sale.splitOf", { amount: format.money(total, currency) })}
      onClose={close}
      footer={
        <Inline>
          <Button variant="secondary" label={t("common.done")} onPress={close} />
          <Button label={t("sale.save")} disabled={priced.rows.length === 0} onPress={save} />
        </Inline>
      }
    >
      <View style={styles.parts}>
        <View role="radiogroup" aria-label={t("common.account")} style={styles.accounts}>
          {accounts.map(({ id, name }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === activeId}
              onPress={() => activate(id)}
              style={[styles.account, id === activeId && styles.active]}
            >
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {name}
              </Text>
              <Amount value={amountIn(parts, id) ?? 0} currency={currency} />
            </Touchable>
          ))}
        </View>
        <Keypad {...keypad} label={t("common.amount")} error={keypad.error ?? shownProblem} onSubmit={save}>
          <Detail
            strong
            label={change > 0 ? t("sale.change") : t("sale.restOnCreditLine")}
            value={<Amount variant="figure" color="accent" value={change || unpaid} currency={currency} />}
          />
        </Keypad>
        {customer && !problem && <CreditNotice customer={customer} unpaid={unpaid} />}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  parts: { gap: space.sm },
  accounts: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  account: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  active: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTile },
}));
