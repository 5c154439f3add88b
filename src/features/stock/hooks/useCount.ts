import { checkSigned, ONE_UNIT, type Quantity } from "@/ledger/money/units";
import { productsByIds } from "@/ledger/products/search";
import { countStock } from "@/ledger/stock/count";
import { stockLevelsOf } from "@/ledger/stock/levels";
import { toast } from "@/shared/components";
import { useBook, useKeptWork, useLedgerOperation } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { COUNT_WORK, differenceValue, type Counted, type CountedProduct } from "../countWork";

export interface Place {
  id: number;
  name: string;
}

export interface CountInProgress {
  ready: boolean;
  resumed: boolean;
  warehouse: Place;
  lines: Counted[];
  /** Only while nothing has been counted. */
  chooseWarehouse: (warehouse: Place) => void;
  /** What is on the shelf now. It rejects a number that the ledger would refuse. */
  record: (product: CountedProduct, counted: Quantity) => Promise<void>;
  /** One more, as by a scan. */
  tally: (product: CountedProduct) => void;
  /** Corrects a tally, which is still measured against the book as it was at the first scan. */
  retally: (line: Counted, counted: Quantity) => void;
  remove: (productId: number) => void;
  discard: () => void;
  /** `onApplied` is given the batch's id, or null when nothing differed. */
  apply: (onApplied: (batchId: number | null) => void) => void;
  busy: boolean;
}

export function useCount(suggested: Place): CountInProgress {
  const book = useBook();
  const messageOf = useErrorMessage();
  const { ready, resumed, content, token, change, discard } = useKeptWork(COUNT_WORK);
  const save = useLedgerOperation(countStock, { token });
  const { id: warehouseId, name: warehouseName } = content.warehouse ?? suggested;
  const warehouse = { id: warehouseId, name: warehouseName };
  const complain = (error: unknown): void => toast(messageOf(error), { tone: "error" });

  async function inBook(productId: number): Promise<Quantity> {
    return (
      (await stockLevelsOf(book, [productId])).find((level) => level.warehouseId === warehouseId)?.qty ?? 0
    );
  }

  function put(
    product: CountedProduct,
    figures: (before?: Counted) => Pick<Counted, "counted" | "expected">,
  ): void {
    const { id, name, unit, purchasePrice } = product;
    change(({ lines }) => {
      const line = { id, name, unit, purchasePrice, ...figures(lines.find((each) => each.id === id)) };
      checkSigned(line.counted, "counted");
      checkSigned(differenceValue(line), "counted");
      return { warehouse, lines: [line, ...lines.filter((each) => each.id !== id)] };
    });
  }

  async function tally(product: CountedProduct): Promise<void> {
    const now = await inBook(product.id);
    put(product, (before) => ({
      counted: (before?.counted ?? 0) + ONE_UNIT,
      expected: before?.expected ?? now,
    }));
  }

  async function retally(line: Counted, counted: Quantity): Promise<void> {
    put(line, () => ({ counted, expected: line.expected }));
  }

  async function apply(): Promise<number | null> {
    const ids = content.lines.map(({ id }) => id);
    const existing = new Set((await productsByIds(book, ids)).map(({ id }) => id));
    const lines = content.lines
      .filter(({ id }) => existing.has(id))
      .map(({ id, counted, expected }) => ({ productId: id, counted, expected }));
    return save.run({ warehouseId, lines: lines.reverse() });
  }

  return {
    ready,
    resumed,
    warehouse,
    lines: content.lines,
    chooseWarehouse: ({ id, name }) => change(({ lines }) => ({ warehouse: { id, name }, lines })),
    async record(product, counted) {
      const expected = await inBook(product.id);
      put(product, () => ({ counted, expected }));
    },
    tally: (product) => void tally(product).catch(complain),
    retally: (line, counted) => void retally(line, counted).catch(complain),
    remove: (productId) =>
      change(({ lines }) => ({ warehouse, lines: lines.filter(({ id }) => id !== productId) })),
    discard,
    apply: (onApplied) => void apply().then(onApplied, complain),
    busy: save.busy,
  };
}
