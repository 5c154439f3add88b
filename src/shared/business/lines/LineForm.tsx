import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { amountOf } from "@/ledger/documents/totals";
import { scaledPrice } from "@/ledger/money/unitPrice";
import { checkSigned, ONE_UNIT } from "@/ledger/money/units";
import { unitsIn } from "@/ledger/picking/portion";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { Chips, Inline } from "@/shared/components";
import { useTrade } from "@/shared/data";
import {
  FormSheet,
  MoneyField,
  PercentField,
  PriceField,
  QuantityField,
  rules,
  TextField,
  useAppForm,
} from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import {
  exactTerms,
  fromTotal,
  totalOf,
  type Figures,
  type LineValues,
  type Measure,
  type SavedLine,
  type TotalSets,
} from "./lineValues";
import type { LineSetting } from "./preview";

const schema = z.object({
  description: rules.text(LONGEST_NOTE),
  unit: rules.optionalText(),
  measure: z.int(),
  qty: rules.quantity(),
  unitPrice: rules.price(),
  total: rules.money().nullable(),
  discount: rules
    .percent()
    .nullable()
    .transform((discount) => discount ?? 0),
  vatRate: rules.percent(),
});

interface LineFormProps {
  title: string;
  saveLabel: string;
  pricing: LineSetting;
  start: LineValues;
  /** Of a product. Free text has none, and its unit can be typed. */
  measures: readonly Measure[];
  totalSets?: TotalSets;
  focus?: "description" | "qty" | "unitPrice";
  beside?: ReactNode;
  onSave: (line: SavedLine) => void;
  onClose: () => void;
}

const EDITED = { shouldDirty: true, shouldValidate: true };

export function LineForm(props: LineFormProps): ReactElement {
  const { pricing, start, measures, totalSets = "unitPrice", focus, onSave, ...sheet } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { usesVat } = useTrade();
  const { currency, pricesIncludeVat, shows } = pricing;
  const form = useAppForm(schema, {
    ...start,
    discount: (!shows && start.discount) || null,
    total: start.total ?? totalOf(start),
  });
  const values = { ...start, ...useWatch({ control: form.control }) };
  // A cost has a discount only to make a typed total exact.
  const [byTotal, setByTotal] = useState(start.total !== null || (!!shows && !!start.discount));
  const saved = useRef(false);

  function set(figures: Partial<Figures>): void {
    for (const [name, value] of Object.entries(figures)) form.setValue(name as keyof Figures, value, EDITED);
  }

  /** A typed total stays while the figure that it sets is left alone. Otherwise it follows the others. */
  function follow(typed: keyof Figures | "measure"): void {
    const holds = typed === "total" || (byTotal && typed !== totalSets && typed !== "measure");
    setByTotal(holds);
    set(holds ? fromTotal(form.getValues(), totalSets) : { total: totalOf(form.getValues()) });
  }

  /** A usual price becomes the new measure's, and a typed one keeps its price for a stock unit. */
  function changeMeasure(at: number): void {
    const { measure, unitPrice } = form.getValues();
    const [from, to] = [measures[measure], measures[at]];
    const sizeOf = (each: Measure | undefined): number => each?.pack?.size ?? ONE_UNIT;
    form.setValue("measure", at, EDITED);
    if (to?.usual && (unitPrice === null || unitPrice === from?.usual?.unitPrice)) {
      const isUsual = (values.discount ?? 0) === (from?.usual?.discount ?? 0);
      set({ unitPrice: to.usual.unitPrice, ...(isUsual && { discount: to.usual.discount || null }) });
    } else if (unitPrice !== null) set({ unitPrice: scaledPrice(unitPrice, sizeOf(to), sizeOf(from)) });
    follow("measure");
  }

  const { pack, label } = measures[values.measure] ?? {};
  const isWorth = byTotal && totalSets === "qty" && fromTotal(values, "qty").qty !== undefined;
  const exact = byTotal && !isWorth ? exactTerms(values) : null;

  function totalHint(): string | undefined {
    if (exact) return shows ? undefined : t("lines.exactBy", { percent: format.percent(exact.discount) });
    if (totalSets === "qty") return t("lines.worthHint");
    const reached = totalOf(values);
    if (!byTotal || reached === null || values.total === null || reached === values.total) return undefined;
    return t("lines.nearest", { amount: format.money(reached, currency) });
  }

  function save({ total, ...line }: z.output<typeof schema>): void {
    unitsIn({ pack, qty: line.qty });
    checkSigned(amountOf(line), "unitPrice");
    // A second tap may come before the sheet has gone.
    if (!saved.current) onSave({ ...line, ...exact, worth: isWorth ? total : null });
    saved.current = true;
    sheet.onClose();
  }

  const field = { form, onSubmitEditing: () => void form.submit(save)() };
  const description = !shows && (
    <TextField
      {...field}
      name="description"
      label={t("lines.description")}
      autoFocus={focus === "description"}
    />
  );
  const isFree = measures.length === 0;
  return (
    <FormSheet {...sheet} form={form} onSave={save}>
      {isFree && description}
      {measures.length > 1 && (
        <Chips
          label={t("products.unit")}
          options={measures.map((measure, value) => ({ value, label: measure.label || t("lines.single") }))}
          value={values.measure}
          onChange={changeMeasure}
        />
      )}
      <Inline>
        <QuantityField
          {...field}
          name="qty"
          onTyped={() => follow("qty")}
          label={t("common.quantity")}
          unit={measures.length === 1 ? label : undefined}
          autoFocus={focus === "qty"}
        />
        {shows !== "quantities" && (
          <PriceField
            {...field}
            name="unitPrice"
            onTyped={() => follow("unitPrice")}
            label={t(
              shows ? "lines.cost" : pricesIncludeVat && usesVat ? "lines.priceWithVat" : "common.price",
            )}
            currency={currency}
            autoFocus={focus === "unitPrice"}
          />
        )}
      </Inline>
      {shows !== "quantities" && (
        <Inline>
          {!shows && (
            <PercentField
              {...field}
              name="discount"
              onTyped={() => follow("discount")}
              label={t("lines.discount")}
              placeholder="0"
            />
          )}
          <MoneyField
            {...field}
            name="total"
            onTyped={() => follow("total")}
            label={t("lines.lineTotal")}
            currency={currency}
            hint={totalHint()}
          />
        </Inline>
      )}
      {!shows && (isFree || usesVat || !!start.vatRate) && (
        <Inline>
          {isFree && <TextField {...field} name="unit" label={t("products.unit")} autoCapitalize="none" />}
          {(usesVat || !!start.vatRate) && <PercentField {...field} name="vatRate" label={t("common.vat")} />}
        </Inline>
      )}
      {!isFree && description}
    </FormSheet>
  );
}
