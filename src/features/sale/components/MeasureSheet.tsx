import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { startingPrice } from "@/ledger/documents/lineFacts";
import { amountAt, netPrice, type PriceTerms } from "@/ledger/documents/pricing";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { ONE_UNIT, QUANTITY_DIGITS } from "@/ledger/money/units";
import type { OfferedProduct } from "@/ledger/picking/offered";
import { portionWorth, type Portion } from "@/ledger/picking/portion";
import { unlessRefused } from "@/ledger/refusal";
import { useQuantityText } from "@/shared/business/stock";
import { Sheet } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { Keypad, Meanings, useKeyedAmount } from "@/shared/keypad";

interface MeasureSheetProps {
  product: OfferedProduct;
  /** It has the price, where that had to be asked for. */
  portion: Portion;
  terms: PriceTerms;
  hint: string | undefined;
  onMeasured: (portion: Portion) => void;
  onClose: () => void;
}

/** For goods that are weighed: one number, then whether it is a weight or a sum of money. */
export function MeasureSheet({
  product,
  portion,
  terms,
  hint,
  onMeasured,
  onClose,
}: MeasureSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = useQuantityText();
  const { currency } = terms;
  const { amount, keypad } = useKeyedAmount(currency);
  const typed = keypad.keyed.read(QUANTITY_DIGITS);
  const { own } = portion;
  const price = (own ? null : startingPrice(product, undefined, terms)) ?? {
    unitPrice: own?.price ?? NO_PRICE,
    discount: 0,
  };
  const each = netPrice(price);

  const qty = keypad.keyed.text === "" ? ONE_UNIT : (typed.value ?? 0);
  const cost = qty > 0 ? unlessRefused(() => amountAt(qty, price)) : null;
  const worth =
    amount && amount > 0 && each !== NO_PRICE
      ? unlessRefused(() => portionWorth(amount, each, currency))
      : null;

  function choose(measured: Portion): void {
    onClose();
    onMeasured(measured);
  }
  const byWeight = (): void => void (cost !== null && choose({ qty, own }));

  return (
    <Sheet
      visible
      title={`${product.name} · ${t("lines.perUnit", { price: format.money(each, currency), unit: product.unit })}`}
      onClose={onClose}
      footer={
        <Meanings
          meanings={[
            {
              label: quantity.plain(qty, product.unit),
              outcome: cost === null ? null : format.money(cost, currency),
              disabled: cost === null,
              onPress: byWeight,
            },
            {
              label: t("sale.worth", { amount: format.money(amount ?? 0, currency) }),
              outcome: worth && quantity.plain(worth.qty, product.unit),
              disabled: !worth,
              // A price that was asked for has no usual one to fall back on.
              onPress: () =>
                worth && choose(own ? { ...worth, own: { ...worth.own, forQty: undefined } } : worth),
            },
          ]}
        />
      }
    >
      <Keypad
        keyed={keypad.keyed}
        label={t("sale.weightOrSum")}
        hint={[t("sale.measureHint"), hint].filter(Boolean).join(" ")}
        error={typed.problem}
        onSubmit={byWeight}
      />
    </Sheet>
  );
}
