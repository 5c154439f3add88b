import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { preferenceOf, setPreference } from "@/ledger/business/preferences";
import { barcodeOf } from "@/ledger/codes/gtin";
import { labelDigits, SCALE_LABELS } from "@/ledger/codes/scale";
import { currencyDigits } from "@/ledger/money/currency";
import { roundedTo } from "@/ledger/documents/bill";
import { unlessRefused } from "@/ledger/refusal";
import { ROUNDING } from "@/ledger/till/settings";
import { ScaleLabelSheet } from "@/shared/business/pickers";
import { Button, IconButton, Row, Rows, Section, Text, toast } from "@/shared/components";
import { useLedgerOperation, useShop, useTrade } from "@/shared/data";
import { FormScreen, MoneyField, rules, SegmentedField, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { Scanner } from "@/shared/scanner";

const SALES = ["off", "cash", "all"] as const;

const schema = z.discriminatedUnion("of", [
  z.object({ of: z.literal("off"), step: z.number().nullable() }),
  z.object({ of: z.enum(["cash", "all"]), step: rules.money("positive") }),
]);

export function SaleSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { keepsStock } = useTrade();
  const { run } = useLedgerOperation(setPreference);
  const currency = shop.baseCurrency;
  const form = useAppForm(
    schema,
    preferenceOf(shop, ROUNDING) ?? { of: "off", step: currencyDigits(currency) === 0 ? 10 : 5 },
  );
  const [of, step] = useWatch({ control: form.control, name: ["of", "step"] });

  function example(): string | undefined {
    const from = (step ?? 0) * 58 + Math.ceil((step ?? 0) / 5);
    const to = step && unlessRefused(() => roundedTo(from, step));
    return to
      ? t("sale.settings.example", { from: format.money(from, currency), to: format.money(to, currency) })
      : undefined;
  }

  return (
    <FormScreen
      form={form}
      title={t("sale.settings.title")}
      icon="cart-outline"
      onSave={(rounding) => run({ name: ROUNDING.name, value: rounding.of === "off" ? null : rounding })}
    >
      <SegmentedField
        form={form}
        name="of"
        label={t("sale.settings.rounding")}
        options={SALES.map((value) => ({ value, label: t(`sale.settings.${value}`) }))}
      />
      {of !== "off" && (
        <MoneyField
          form={form}
          name="step"
          label={t("sale.settings.step")}
          currency={currency}
          hint={example()}
        />
      )}
      {keepsStock && <ScaleLabels />}
    </FormScreen>
  );
}

/** Each is saved at once, apart from the form. */
function ScaleLabels(): ReactElement {
  const { t } = useTranslation();
  const known = preferenceOf(useShop(), SCALE_LABELS);
  const { attempt } = useLedgerOperation(setPreference, { repeatable: true });
  const [scanning, setScanning] = useState(false);
  const [code, setCode] = useState<string>();

  function take(scanned: string): void {
    const digits = labelDigits(barcodeOf(scanned));
    if (digits) setCode(digits);
    else toast(t("sale.settings.notALabel"), { tone: "error" });
  }

  return (
    <Section title={t("sale.settings.labels")}>
      <Text color="secondary">{t("sale.settings.labelsHint")}</Text>
      {known.length > 0 && (
        <Rows>
          {known.map(({ prefix, carries }) => {
            const name = t("sale.settings.startsWith", { prefix: Number(prefix) });
            const others = known.filter((rule) => rule.prefix !== prefix);
            return (
              <Row
                key={prefix}
                icon="scale"
                title={name}
                meta={t(`scanner.scale.${carries}`)}
                action={
                  <IconButton
                    icon="trash-can-outline"
                    label={t("lines.remove", { name })}
                    onPress={() => attempt({ name: SCALE_LABELS.name, value: others })}
                  />
                }
              />
            );
          })}
        </Rows>
      )}
      <Button
        variant="secondary"
        icon="barcode-scan"
        label={t("sale.settings.scanLabel")}
        onPress={() => setScanning(true)}
      />
      {scanning && <Scanner visible onClose={() => setScanning(false)} onCode={take} />}
      {!!code && <ScaleLabelSheet code={code} onClose={() => setCode(undefined)} />}
    </Section>
  );
}
