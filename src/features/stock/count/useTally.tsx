import { useState, type ReactNode } from "react";
import type { Quantity } from "@/ledger/money/units";
import { unitsIn, type Portion } from "@/ledger/picking/portion";
import { noteCounted, type Counting } from "@/ledger/stock/counting";
import type { CountedProduct } from "@/ledger/stock/openCounts";
import { haptics } from "@/services/haptics";
import { toast } from "@/shared/components";
import { useBook, useRefreshLedger } from "@/shared/data";
import { QuantityInput } from "@/shared/form";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";

interface Tally {
  add: (product: CountedProduct, portion: Portion) => void;
  /** The last product's number, for beneath the camera, so that 24 of a kind take one scan and a number. */
  field: ReactNode;
}

/** Counting by scans. They are saved without a token, since a second scan of one code is a second item. */
export function useTally(warehouseId: number): Tally {
  const book = useBook();
  const refresh = useRefreshLedger();
  const messageOf = useErrorMessage();
  const [last, setLast] = useState<{ product: CountedProduct; warehouseId: number; qty: Quantity | null }>();

  async function note(product: CountedProduct, qty: Quantity, is: Counting["is"]): Promise<void> {
    const counted = await noteCounted(book, { productId: product.id, warehouseId, qty, is });
    if (is === "more") setLast({ product, warehouseId, qty: counted });
    await refresh();
  }

  function complain(error: unknown): void {
    haptics.failure();
    toast(messageOf(error), { tone: "error" });
  }

  return {
    add: (product, portion) => void note(product, unitsIn(portion), "more").catch(complain),
    field: last?.warehouseId === warehouseId && (
      <QuantityInput
        key={last.product.id}
        label={last.product.name}
        unit={last.product.unit}
        value={last.qty}
        onChange={(qty) => {
          setLast({ ...last, qty });
          if (qty !== null) note(last.product, qty, "soFar").catch(complain);
        }}
      />
    ),
  };
}
