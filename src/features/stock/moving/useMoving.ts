import { useEffect, useEffectEvent, useState } from "react";
import type { OfferedProduct } from "@/ledger/picking/offered";
import type { Portion } from "@/ledger/picking/portion";
import { withProduct, type ChangeLines } from "@/shared/business/lines";
import { useKeptWork } from "@/shared/data";
import type { WorkKind, WorkState } from "@/shared/data/workStore";
import type { Moving } from "./work";

export interface MovingWork<Content> extends Omit<WorkState<Content>, "change"> {
  set: (changes: Partial<Content>) => void;
  changeLines: ChangeLines;
  /** Nothing has been typed. */
  isBlank: boolean;
  /** The product that the screen was opened for. */
  opener: { productId: number; portion: Portion } | undefined;
}

/** Goods that are being entered or moved, kept through a restart. The product that the screen opens for joins them. */
export function useMoving<Content extends Moving>(
  kind: WorkKind<Content>,
  product?: OfferedProduct,
  portion: Portion = {},
): MovingWork<Content> {
  const [{ blank }] = useState(kind);
  const { change, ...work } = useKeptWork({
    ...kind,
    blank,
    isWorthKeeping: ({ lines }) => lines.length > 0,
  });
  const changeLines: ChangeLines = (update) =>
    change((content) => ({ ...content, lines: update(content.lines) }));

  const join = useEffectEvent(() => {
    if (product && !work.content.lines.some(({ productId }) => productId === product.id))
      changeLines((lines) => withProduct(lines, product, "purchase", portion));
  });
  useEffect(() => {
    if (work.ready) join();
  }, [work.ready]);

  return {
    ...work,
    set: (changes) => change((content) => ({ ...content, ...changes })),
    changeLines,
    isBlank: work.content === blank,
    opener: product && { productId: product.id, portion },
  };
}
