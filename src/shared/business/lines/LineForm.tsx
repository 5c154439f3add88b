import { useRef, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { amountOf } from "@/ledger/documents/totals";
import { checkSigned, type Money } from "@/ledger/money/units";
import { attempted } from "@/ledger/refusal";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { Amount, Detail, Inline } from "@/shared/components";
import {
  FormSheet,
  PriceField,
  PercentField,
  QuantityField,
  rules,
  TextField,
  useAppForm,
} from "@/shared/form";
import type { LineSetting } from "./preview";

const schema = z.object({
  description: rules.text(LONGEST_NOTE),
  qty: rules.quantity(),
  unitPrice: rules.price(),
  discount: rules
    .percent()
    .nullable()
    .transform((discount) => discount ?? 0),
  vatRate: rules.percent(),
});

const checkedAmount = (terms: z.output<typeof schema>): Money => checkSigned(amountOf(terms), "unitPrice");

interface LineFormProps {
  title: string;
  saveLabel: string;
  pricing: LineSetting;
  start: z.input<typeof schema>;
  unit?: string | null;
  focus?: keyof z.input<typeof schema>;
  beside?: ReactNode;
  onSave: (values: z.output<typeof schema>) => void;
  onClose: () => void;
}

export function LineForm({ pricing, start, unit, focus, onSave, ...sheet }: LineFormProps): ReactElement {
  const { t } = useTranslation();
  const { currency, pricesIncludeVat } = pricing;
  const form = useAppForm(schema, { ...start, discount: start.discount || null });
  const typed = schema.safeParse({ ...useWatch({ control: form.control }), description: sheet.title });
  const amount = typed.success && attempted(() => checkedAmount(typed.data));
  const saved = useRef(false);

  function save(values: z.output<typeof schema>): void {
    checkedAmount(values);
    // A second tap may come before the sheet has gone.
    if (!saved.current) onSave(values);
    saved.current = true;
    sheet.onClose();
  }

  const field = { form, onSubmitEditing: () => void form.submit(save)() };
  return (
    <FormSheet {...sheet} form={form} onSave={save}>
      <TextField
        {...field}
        name="description"
        label={t("lines.description")}
        autoFocus={focus === "description"}
      />
      <Inline>
        <QuantityField
          {...field}
          name="qty"
          label={t("common.quantity")}
          unit={unit}
          autoFocus={focus === "qty"}
        />
        <PriceField
          {...field}
          name="unitPrice"
          label={t(pricesIncludeVat ? "lines.priceWithVat" : "common.price")}
          currency={currency}
          autoFocus={focus === "unitPrice"}
        />
      </Inline>
      <Inline>
        <PercentField {...field} name="discount" label={t("lines.discount")} placeholder="0" />
        <PercentField {...field} name="vatRate" label={t("common.vat")} />
      </Inline>
      <Detail
        strong
        label={t("lines.lineTotal")}
        value={
          typeof amount === "number" ? <Amount variant="figure" value={amount} currency={currency} /> : "–"
        }
      />
    </FormSheet>
  );
}
