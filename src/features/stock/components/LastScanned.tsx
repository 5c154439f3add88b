import type { ReactElement } from "react";
import type { Quantity } from "@/ledger/money/units";
import { QuantityInput } from "@/shared/form";

interface LastScannedProps {
  product: { name: string; unit: string | null };
  qty: Quantity | null;
  onChange: (qty: Quantity | null) => void;
}

/** Beneath the camera, so that a case of 24 takes one scan and a number. */
export function LastScanned({ product, qty, onChange }: LastScannedProps): ReactElement {
  return <QuantityInput label={product.name} unit={product.unit} value={qty} onChange={onChange} />;
}
