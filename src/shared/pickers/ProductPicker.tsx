import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { productsByIds, type FoundProduct } from "@/ledger/products/search";
import { useLedgerQuery } from "../data";
import type { ProductChoice } from "./productChoice";
import { ProductResults } from "./ProductResults";
import { ProductSearchBar } from "./ProductSearchBar";
import { RecordButton, type RecordPickerProps } from "./RecordButton";
import { SearchSheet } from "./SearchSheet";
import { useChosenField, type PickerFieldProps } from "./useChosenField";

interface ProductSheetProps extends Omit<ProductChoice, "beforeLeaving"> {
  visible: boolean;
  onClose: () => void;
  title: string;
}

/** Finds one product by search or scan, or creates it. The sheet closes itself after `onPick`. */
export function ProductSheet(props: ProductSheetProps): ReactElement | null {
  return props.visible ? <OpenProductSheet {...props} /> : null;
}

function OpenProductSheet({ title, onClose, onPick, ...filters }: ProductSheetProps): ReactElement {
  const [text, setText] = useState("");
  const choice: ProductChoice = {
    ...filters,
    beforeLeaving: onClose,
    onPick: (product) => {
      onPick(product);
      onClose();
    },
  };
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={<ProductSearchBar {...choice} text={text} onChangeText={setText} />}
    >
      <ProductResults {...choice} text={text} />
    </SearchSheet>
  );
}

type ProductPickerProps = RecordPickerProps<FoundProduct> &
  Pick<ProductChoice, "side" | "goodsOnly" | "withArchived">;

export function ProductPicker(props: ProductPickerProps): ReactElement {
  const { value, onChange, label, side, goodsOnly, withArchived, ...button } = props;
  const { t } = useTranslation();
  const { data } = useLedgerQuery(productsByIds, value === null ? [] : [value], { enabled: value !== null });
  return (
    <RecordButton
      {...button}
      label={label ?? t("common.product")}
      text={data?.[0]?.name}
      sheet={(sheet) => <ProductSheet {...sheet} {...{ side, goodsOnly, withArchived }} onPick={onChange} />}
    />
  );
}

export function ProductField<Values extends FieldValues>(
  props: PickerFieldProps<Values, FoundProduct> & Omit<ProductPickerProps, "value" | "onChange">,
): ReactElement {
  return <ProductPicker {...props} {...useChosenField<Values, FoundProduct>(props)} />;
}
