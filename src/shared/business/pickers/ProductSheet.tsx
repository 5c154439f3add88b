import { useState, type ReactElement } from "react";
import type { ProductChoice } from "./productChoice";
import { ProductResults } from "./ProductResults";
import { ProductSearchBar } from "./ProductSearchBar";
import { SearchSheet } from "./SearchSheet";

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
    onPick: (...picked) => {
      onPick(...picked);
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
