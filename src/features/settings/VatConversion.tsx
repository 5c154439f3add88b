import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import type { Money } from "@/ledger/money/units";
import { vatExample } from "@/ledger/till/vatExample";
import { Field, Icon, Row, Rows } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

interface VatConversionProps {
  converts: boolean;
  onChange: (converts: boolean) => void;
}

/** The two things that switching "my prices include VAT" can mean, each shown on one of the owner's products. */
export function VatConversion({ converts, onChange }: VatConversionProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const { data: example } = useLedgerQuery(vatExample);
  if (!example) return null;
  const money = (amount: Money | UnitPrice): string => format.money(amount, baseCurrency);

  const option = (way: "convert" | "keep", { price, pays }: typeof example.now): ReactElement => {
    const checked = converts === (way === "convert");
    const words = {
      name: example.name,
      price: money(price),
      pays: money(pays),
      paid: money(example.now.pays),
    };
    return (
      <Row
        title={t(`sale.settings.vat.${way}`)}
        meta={t(`sale.settings.vat.${way}Example`, words)}
        control={{ role: "radio", "aria-checked": checked }}
        leading={
          <Icon
            name={checked ? "radiobox-marked" : "radiobox-blank"}
            size={26}
            color={checked ? "accent" : "muted"}
          />
        }
        onPress={() => onChange(way === "convert")}
      />
    );
  };

  return (
    <Field label={t("sale.settings.vat.question")} hint={t("sale.settings.vat.documents")}>
      <View role="radiogroup" aria-label={t("sale.settings.vat.question")}>
        <Rows>
          {option("convert", example.converted)}
          {option("keep", example.kept)}
        </Rows>
      </View>
    </Field>
  );
}
