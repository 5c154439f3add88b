import type { Href } from "expo-router";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { contactById } from "@/ledger/contacts/search";
import { NO_PRICE } from "@/ledger/money/unitPrice";
import { enterStock } from "@/ledger/stock/receive";
import { AccountField, ContactField, WarehouseField } from "@/shared/business/pickers";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { PriceField, SegmentedField, SwitchField, TextField, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { EntryTotals } from "./components/EntryTotals";
import { MovementForm } from "./components/MovementForm";
import { StockChange } from "./components/StockChange";
import { WithStart, type Start } from "./components/WithStart";
import { useStockLevels } from "./hooks/useStockLevels";
import { blankMovement, entrySchema, lineOf, type ValidEntry } from "./validation";

export function StockEntryScreen(): ReactElement {
  const { t } = useTranslation();
  return <WithStart title={t("stock.kinds.entry")}>{(start) => <Receiving {...start} />}</WithStart>;
}

function Receiving({ product, warehouse, warehouses }: Start): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const { baseCurrency } = useShop();
  const enter = useLedgerOperation(enterStock);
  const form = useAppForm(entrySchema, {
    ...blankMovement(warehouse.id, today, product),
    supplierId: null,
    invoice: "none",
    accountId: null,
    reference: "",
  });
  const [lines, warehouseId, supplierId, invoice] = useWatch({
    control: form.control,
    name: ["lines", "warehouseId", "supplierId", "invoice"],
  });
  const levelOf = useStockLevels(lines);
  const { data: supplier } = useLedgerQuery(contactById, supplierId ?? 0, { enabled: supplierId !== null });
  const invoiced = invoice !== "none";
  const currency = invoiced && supplier ? supplier.currency : baseCurrency;
  const inBase = currency === baseCurrency;

  // A purchase price is in the base currency, so it is no cost in another. Typed costs stay.
  // They are told apart here, before each field has read its text again in the new currency.
  const untyped = lines.map((line) => line.unitCost === (inBase ? null : lineOf(line.product).unitCost));
  const followCurrency = useEffectEvent(() => {
    for (const [at, line] of lines.entries()) {
      if (untyped[at]) form.setValue(`lines.${at}.unitCost`, inBase ? lineOf(line.product).unitCost : null);
    }
  });
  useEffect(() => followCurrency(), [inBase]);

  const dropInvoice = useEffectEvent(() => form.setValue("invoice", "none"));
  useEffect(() => {
    if (supplierId === null) dropInvoice();
  }, [supplierId]);

  async function save({ invoice: terms, accountId, reference, ...entry }: ValidEntry): Promise<Href> {
    const saved = await enter.run({
      ...entry,
      lines: entry.lines.map(({ productId, qty, unitCost, setsPurchasePrice }) => ({
        productId,
        qty,
        unitCost: unitCost ?? undefined,
        setsPurchasePrice,
      })),
      invoice: terms === "none" ? undefined : { reference, accountId: terms === "paid" ? accountId : null },
    });
    return "batchId" in saved ? `/stock/${saved.batchId}` : `/documents/${saved.invoice.id}`;
  }

  return (
    <MovementForm
      form={form}
      title={t("stock.kinds.entry")}
      onSave={save}
      savedMessage={t("stock.entry.saved")}
      newLine={(picked) => ({ ...lineOf(picked), ...(!inBase && { unitCost: null }) })}
      above={<WarehouseField form={form} name="warehouseId" />}
      besideQuantity={(at) => (
        <PriceField
          form={form}
          name={`lines.${at}.unitCost`}
          label={t("stock.entry.unitCost")}
          currency={currency}
        />
      )}
      beneathLine={({ productId, qty, unitCost, product: { purchasePrice } }, at) => (
        <>
          <StockChange
            warehouseName={warehouses.find(({ id }) => id === warehouseId)?.name}
            before={levelOf(productId, warehouseId)}
            change={qty ?? 0}
          />
          {inBase && unitCost !== null && unitCost !== purchasePrice && (
            <SwitchField
              form={form}
              name={`lines.${at}.setsPurchasePrice`}
              label={t("stock.entry.setPrice")}
              hint={
                purchasePrice !== NO_PRICE
                  ? t("stock.entry.priceNow", { price: format.money(purchasePrice, currency) })
                  : undefined
              }
            />
          )}
        </>
      )}
    >
      <ContactField
        form={form}
        name="supplierId"
        side="purchase"
        label={t("stock.entry.supplier")}
        optional
      />
      {supplierId !== null && (
        <SegmentedField
          form={form}
          name="invoice"
          label={t("stock.entry.invoice")}
          hint={t(`stock.entry.invoiceHints.${invoice}`)}
          options={(["none", "owed", "paid"] as const).map((value) => ({
            value,
            label: t(`stock.entry.invoices.${value}`),
          }))}
        />
      )}
      {invoice === "paid" && <AccountField form={form} name="accountId" currency={currency} />}
      {invoiced && <TextField form={form} name="reference" label={t("stock.entry.reference")} />}
      <EntryTotals lines={lines} currency={currency} invoiced={invoiced} />
    </MovementForm>
  );
}
