import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Money } from "@/ledger/money/units";
import { agreedTotal, fullTotal } from "@/shared/business/lines";
import { Amount, Button, Chip, ChipBar, Detail, Inline, Sheet } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { Keypad, useKeyedAmount } from "@/shared/keypad";
import { useSale } from "../hooks/useSale";
import { likelyTenders, splitInto } from "../settlement";
import type { Till } from "../till";

/** The cash handed over, and its change or what to do about the rest. It writes straight into the cart. */
export function TenderedSheet({ till, onClose }: { till: Till; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart, priced, total, currency, account, tendered, change } = useSale();
  const { counter, set, open, setStage } = till;
  const { amount, offer, keypad } = useKeyedAmount(currency, tendered);
  const short = amount !== null && amount < total ? total - amount : 0;
  const canSave = cart.lines.length > 0 && !keypad.error;

  const keep = useEffectEvent((given: Money | null) => {
    if (given !== tendered) set({ tendered: given === null ? null : { amount: given, currency } });
  });
  useEffect(() => keep(amount), [amount]);

  function putOnCredit(given: Money): void {
    set(
      account && given > 0
        ? splitInto([{ accountId: account.id, amount: given }], currency)
        : { method: "credit", tendered: null },
    );
    open(counter.customer ? null : { is: "customer" });
  }

  const save = (): void => void (canSave && setStage("asked"));
  return (
    <Sheet
      visible
      title={t("sale.tenderedFor", { amount: format.money(total, currency) })}
      onClose={onClose}
      footer={
        amount !== null && short > 0 ? (
          <Inline>
            <Button
              variant="secondary"
              label={t("payments.rest.letGo")}
              onPress={() => set({ bill: agreedTotal(priced, Math.min(amount, fullTotal(priced))) })}
            />
            <Button variant="secondary" label={t("sale.restOnCredit")} onPress={() => putOnCredit(amount)} />
          </Inline>
        ) : (
          <Inline>
            <Button variant="secondary" label={t("common.done")} onPress={onClose} />
            <Button label={t("sale.save")} disabled={!canSave} onPress={save} />
          </Inline>
        )
      }
    >
      <Keypad {...keypad} label={t("sale.tendered")} onSubmit={save}>
        <ChipBar>
          {likelyTenders(total, currency).map((likely) => (
            <Chip
              key={likely}
              label={format.money(likely, currency)}
              selected={likely === amount}
              onPress={() => offer(likely)}
            />
          ))}
        </ChipBar>
        <Detail
          strong
          label={t(short > 0 ? "sale.stillToPay" : "sale.change")}
          value={
            <Amount
              variant="title"
              color={short > 0 ? "warning" : "accent"}
              value={short || change}
              currency={currency}
            />
          }
        />
      </Keypad>
    </Sheet>
  );
}
