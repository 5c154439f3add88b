import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { sumOf, type Quantity } from "@/ledger/money/units";
import { unitsIn } from "@/ledger/picking/portion";
import { bulkPacks } from "@/ledger/products/packSizes";
import { attempted, Refusal } from "@/ledger/refusal";
import { likelyNumbers, noteCounted, forgetCounted, shelfState } from "@/ledger/stock/counting";
import type { CountedProduct } from "@/ledger/stock/openCounts";
import type { Warehouse } from "@/ledger/stock/warehouses";
import { useQuantityText } from "@/shared/business/stock";
import { Banner, Button, Detail, Inline, Text } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { FormSheet, QuantityField, rules, SegmentedField, useAppForm } from "@/shared/form";
import { i18n } from "@/shared/i18n";

const optionalQty = rules.quantity("notNegative").nullable();

const schema = z
  .object({ is: z.enum(["all", "more"]), packs: z.array(optionalQty), counted: optionalQty })
  .refine(({ packs, counted }) => [...packs, counted].some((qty) => qty !== null), {
    path: ["counted"],
    error: () => i18n.t("form.required"),
  });

interface CountSheetProps {
  warehouse: Warehouse;
  product: CountedProduct;
  onCounted?: () => void;
  onClose: () => void;
  /** Above the number, such as a choice of warehouse. */
  children?: ReactNode;
}

/** Takes the number of one product on the shelf, in its packs and loose. Any number typed is a count of that moment. */
export function CountSheet({
  warehouse,
  product,
  onCounted,
  onClose,
  children,
}: CountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { plain, inPacks } = useQuantityText();
  const shelf = { productId: product.id, warehouseId: warehouse.id };
  const { data: state } = useLedgerQuery(shelfState, shelf, { keepPrevious: false });
  const note = useLedgerOperation(noteCounted);
  const forget = useLedgerOperation(forgetCounted);
  const packs = bulkPacks(product.packs);
  const form = useAppForm(schema, { is: "all", packs: packs.map(() => null), counted: null });
  const typed = useWatch({ control: form.control });
  const likely = state ? likelyNumbers(state) : [];
  const earlier = state?.line;

  const unitsOf = (values: typeof typed): Quantity =>
    (values.counted ?? 0) +
    sumOf(
      packs.map((pack, at) => ({ pack, qty: values.packs?.[at] ?? 0 })),
      unitsIn,
    );
  const total = attempted(() => unitsOf(typed));

  function done(): void {
    onClose();
    onCounted?.();
  }

  const save = ({ is, ...values }: z.output<typeof schema>): Promise<void> =>
    note.run({ ...shelf, qty: unitsOf(values), is }).then(done);

  const field = { form, onSubmitEditing: () => void form.submit(save)() };
  return (
    <FormSheet
      form={form}
      title={product.name}
      saveLabel={t("common.done")}
      onSave={save}
      onClose={onClose}
      beside={
        earlier && (
          <Button
            variant="danger"
            label={t("common.remove")}
            onPress={() => forget.attempt(shelf, onClose)}
          />
        )
      }
    >
      {children}
      {earlier && earlier.moved !== null ? (
        <>
          <Banner
            kind="warning"
            message={t("stock.count.unsureQuestion", { qty: inPacks(earlier.counted, product) })}
          />
          <Inline minWidth={100}>
            {likely.map((qty) => (
              <Button
                key={qty}
                variant="secondary"
                label={inPacks(qty, product)}
                onPress={() => note.attempt({ ...shelf, qty, is: "all" }, done)}
              />
            ))}
          </Inline>
        </>
      ) : (
        earlier && (
          <SegmentedField
            form={form}
            name="is"
            label={t("stock.count.earlier", { qty: inPacks(earlier.counted, product) })}
            options={(["all", "more"] as const).map((value) => ({
              value,
              label: t(`stock.count.is.${value}`),
            }))}
          />
        )
      )}
      <Inline minWidth={110}>
        {packs.map(({ id, name, size }, at) => (
          <QuantityField
            key={id}
            {...field}
            name={`packs.${at}`}
            label={t("stock.packs.ofSize", { name, size: plain(size, product.unit) })}
            autoFocus={at === 0}
          />
        ))}
        <QuantityField
          {...field}
          name="counted"
          label={t(
            packs.length > 0
              ? "stock.count.loose"
              : typed.is === "more"
                ? "stock.count.alsoFound"
                : "stock.count.onShelf",
          )}
          unit={product.unit}
          autoFocus={packs.length === 0}
        />
      </Inline>
      {packs.length > 0 && !(total instanceof Refusal) && (
        <Detail strong label={t("common.total")} value={plain(total, product.unit)} />
      )}
      {state && (
        <Text variant="meta">
          {t("stock.count.inBook", { warehouse: warehouse.name, qty: inPacks(state.inBook, product) })}
        </Text>
      )}
    </FormSheet>
  );
}
