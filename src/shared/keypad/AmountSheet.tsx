import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Currency } from "@/ledger/money/currency";
import type { Money } from "@/ledger/money/units";
import { Button, Sheet } from "../components";
import { useErrorMessage } from "../i18n/useErrorMessage";
import { Keypad } from "./Keypad";
import { useKeyedAmount } from "./useKeyedAmount";

interface AmountSheetProps {
  title: string;
  currency: Currency;
  start?: Money;
  saveLabel?: string;
  /** By default the amount must be above 0. */
  takesZero?: boolean;
  hint?: (amount: Money | null) => string | undefined;
  /** The sheet closes after it. What it throws is shown, and what was typed stays. */
  onSave: (amount: Money) => unknown;
  onClose: () => void;
  /** Between the amount and the keys: a note, or chips. */
  children?: ReactNode;
}

/** Asks for one amount on the adding keypad. It is open while mounted. */
export function AmountSheet(props: AmountSheetProps): ReactElement {
  const { title, currency, start, saveLabel, takesZero, hint, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const { amount, keypad } = useKeyedAmount(currency, start);
  const [failure, setFailure] = useState<{ amount: Money | null; message: string }>();
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  function fail(message: string): void {
    saving.current = false;
    setBusy(false);
    setFailure({ amount, message });
  }

  function save(): void {
    if (saving.current) return;
    if (amount === null) return fail(t("keypad.empty"));
    if (amount < (takesZero ? 0 : 1)) return fail(t("refusals.mustBePositive"));
    saving.current = true;
    setBusy(true);
    new Promise((resolve) => resolve(onSave(amount))).then(onClose, (error) => fail(messageOf(error)));
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={saveLabel ?? t("common.save")} busy={busy} onPress={save} />}
    >
      <Keypad
        {...keypad}
        label={t("common.amount")}
        hint={hint?.(amount)}
        error={keypad.error ?? (failure?.amount === amount ? failure.message : undefined)}
        onSubmit={save}
      >
        {children}
      </Keypad>
    </Sheet>
  );
}
