import { router, type Href } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ONE_UNIT } from "@/ledger/money/units";
import type { Product } from "@/ledger/products/model";
import { ProductResults, ProductSearchBar, ProductSheet } from "@/shared/business/pickers";
import { Banner, Button, Card, IconButton, Inline, Text, toast } from "@/shared/components";
import { useBook } from "@/shared/data";
import {
  DateField,
  FormScreen,
  QuantityField,
  TextField,
  useDateFollowsToday,
  type AppForm,
} from "@/shared/form";
import { useGoBack } from "@/shared/navigation";
import { space } from "@/shared/theme";
import { lineOf, type MovementLine, type MovementValues } from "../validation";
import { LastScanned } from "./LastScanned";

interface MovementFormProps<Values extends MovementValues, Valid> {
  form: AppForm<Values, Valid>;
  title: string;
  /** Gives where the saved record is shown. */
  onSave: (values: Valid) => Promise<Href>;
  savedMessage: string;
  /** How many products would go below zero. */
  short?: number;
  withArchived?: boolean;
  newLine?: (product: Product) => MovementLine;
  /** Fields above and beneath the products. */
  above: ReactNode;
  children?: ReactNode;
  besideQuantity?: (at: number) => ReactNode;
  beneathLine: (line: MovementLine, at: number) => ReactNode;
}

/** What an entry, a transfer and an adjustment share: products by search or scan, a date and a note. */
export function MovementForm<Values extends MovementValues, Valid>(
  props: MovementFormProps<Values, Valid>,
): ReactElement {
  const { title, savedMessage, short = 0, withArchived, newLine = lineOf } = props;
  // react-hook-form cannot see that a form with more fields has these too.
  const form = props.form as unknown as AppForm<MovementValues>;
  const { t } = useTranslation();
  const { today } = useBook();
  const goBack = useGoBack("/stock");
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "lines" });
  useDateFollowsToday(form);
  const lines = useWatch({ control: form.control, name: "lines" });
  const [text, setText] = useState("");
  const [browsing, setBrowsing] = useState(false);
  const [latest, setLatest] = useState({ productId: lines[0]?.productId, byHand: true });
  const latestAt = lines.findIndex(({ productId }) => productId === latest.productId);
  const latestLine = lines[latestAt];
  const searching = text.trim() !== "";
  const choice = { side: "purchase", goodsOnly: true, withArchived } as const;

  const setQty = (at: number, qty: number | null): void =>
    form.setValue(`lines.${at}.qty`, qty, { shouldDirty: true, shouldValidate: true });

  function add(product: Product, byHand: boolean): void {
    const current = form.getValues("lines");
    const at = current.findIndex(({ productId }) => productId === product.id);
    if (at === -1) append(newLine(product), { shouldFocus: false });
    else setQty(at, (current[at]?.qty ?? 0) + ONE_UNIT);
    // Takes away "Add at least one line".
    if (current.length === 0) form.setError("root", { message: undefined });
    setLatest({ productId: product.id, byHand });
    // After a code, a handheld scanner may already be typing the next one.
    if (byHand) setText("");
  }

  return (
    <FormScreen
      form={props.form}
      title={title}
      icon="package-variant-closed"
      onSave={props.onSave}
      onSaved={(href) => {
        toast(savedMessage, { action: { label: t("stock.view"), onPress: () => router.navigate(href) } });
        goBack();
      }}
      saveLabel={short > 0 ? t("stock.saveAnyway") : undefined}
      scroll={!searching}
      toolbar={
        <ProductSearchBar
          {...choice}
          continuous
          text={text}
          onChangeText={setText}
          onPick={(product) => add(product, false)}
          scanned={
            latestLine && (
              <LastScanned
                key={latestLine.productId}
                {...latestLine}
                onChange={(qty) => setQty(latestAt, qty)}
              />
            )
          }
        />
      }
      footer={short > 0 && <Banner kind="warning" message={t("stock.goesNegative", { count: short })} />}
    >
      {searching ? (
        <ProductResults {...choice} text={text} onPick={(product) => add(product, true)} />
      ) : (
        <>
          {props.above}
          {fields.map(({ id, product }, at) => (
            <Card key={id} testID="stock-line" style={styles.line}>
              <View style={styles.heading}>
                <Text variant="row" style={styles.name}>
                  {product.name}
                </Text>
                <IconButton
                  icon="close"
                  label={t("lines.remove", { name: product.name })}
                  onPress={() => remove(at)}
                />
              </View>
              <Inline minWidth={110}>
                <QuantityField
                  form={form}
                  name={`lines.${at}.qty`}
                  label={t("common.quantity")}
                  unit={product.unit}
                  autoFocus={latest.byHand && product.id === latest.productId}
                />
                {props.besideQuantity?.(at)}
              </Inline>
              {lines[at] && props.beneathLine(lines[at], at)}
            </Card>
          ))}
          <Button
            variant="secondary"
            icon="plus"
            label={t(fields.length > 0 ? "stock.anotherProduct" : "stock.chooseProduct")}
            onPress={() => setBrowsing(true)}
          />
          {props.children}
          <DateField form={form} name="date" label={t("common.date")} max={today} />
          <TextField form={form} name="note" label={t("common.note")} />
        </>
      )}
      <ProductSheet
        {...choice}
        visible={browsing}
        title={t("stock.chooseProduct")}
        onClose={() => setBrowsing(false)}
        onPick={(product) => add(product, true)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingTop: space.xs },
  heading: { flexDirection: "row", alignItems: "center", marginEnd: -space.md },
  name: { flex: 1 },
});
