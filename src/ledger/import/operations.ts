import { insertRows } from "@/database/rows";
import { one } from "@/database/sql";
import { operation, type Writing } from "../book";
import { keepUndo } from "../bulkChanges";
import { checkRoom } from "../business/plan";
import { typeOf, type Side } from "../contacts/model";
import { insertContacts } from "../contacts/operations";
import { addDays, checkDate, laterOf } from "../dates/calendar";
import { settle } from "../debts/settle";
import { NO_PRICE, worth } from "../money/unitPrice";
import { checkSigned } from "../money/units";
import { insertProducts } from "../products/operations";
import { lookUp } from "../references";
import { refuse } from "../refusal";
import { recordCount } from "../stock/count";
import { moveTogether } from "../stock/movements";
import type { NewMovement } from "../stock/store";
import { LONGEST_NAME } from "../text/fields";
import { applyEdits } from "./edits";
import { loadExisting, type Destination, type Existing } from "./existing";
import { kindOf, type Item } from "./model";
import { planOf, type Aspect, type PlannedItem } from "./plan";
import type { Edit, Trace } from "./trace";
import { finish } from "./work";

export interface Importing {
  items: readonly PlannedItem[];
  /** What is updated of the records that the book has already. By default nothing is. */
  update?: readonly Aspect[];
  /** Only the first so many of the new items are added. */
  addAtMost?: number;
  fileName?: string;
  onProgress?: (done: number, total: number) => void;
}

export interface Imported {
  /** For `undoImport`. Null when nothing changed. */
  id: number | null;
  added: number;
  updated: number;
}

/** An item whose stock or balance is to be brought in. */
interface Placed {
  id: number;
  item: Item;
  /** Unless it is new. */
  record?: Existing;
}

/** What differs between products and contacts. `open` and `adjust` give the ids of their batches or entries. */
interface Steps {
  add(items: Item[]): Promise<number[]>;
  open(added: Placed[]): Promise<number[]>;
  adjust(met: Placed[]): Promise<number[]>;
}

const ROWS_AT_ONCE = 1000;

async function importItems(
  writing: Writing,
  destination: Destination,
  { items, update = [], addAtMost, fileName = "", onProgress }: Importing,
  steps: Steps,
): Promise<Imported> {
  const { sql, business } = writing;
  const { target } = destination;
  const plan = finish(planOf(items, await loadExisting(sql, destination), business.baseCurrency));
  const fresh = items.filter((_, at) => plan[at]?.does === "add").slice(0, addAtMost);
  const met = items.flatMap((item, at) => {
    const step = plan[at];
    if (step?.does !== "meet") return [];
    const changes = step.changes.filter(({ aspect }) => update.includes(aspect));
    return changes.length > 0 ? [{ id: step.record.id, item, record: step.record, changes }] : [];
  });
  const total = fresh.length + met.length;
  if (total === 0) return { id: null, added: 0, updated: 0 };
  if (fresh.length > 0) await checkRoom(writing, kindOf(target), fresh.length);

  const trace: Trace = {
    target,
    fileName: fileName.slice(0, LONGEST_NAME),
    updated: met.length,
    added: [],
    openings: [],
    edits: [],
    adjustments: [],
  };
  for (let done = 0; done < fresh.length; done += ROWS_AT_ONCE) {
    onProgress?.(done, total);
    const piece = fresh.slice(done, done + ROWS_AT_ONCE);
    const ids = await steps.add(piece);
    trace.added.push(...ids);
    trace.openings.push(...(await steps.open(piece.map((item, at) => ({ id: ids[at] as number, item })))));
  }
  const isFigure = ({ aspect }: { aspect: Aspect }): boolean => aspect === "stock" || aspect === "balances";
  for (let done = 0; done < met.length; done += ROWS_AT_ONCE) {
    onProgress?.(fresh.length + done, total);
    const piece = met.slice(done, done + ROWS_AT_ONCE);
    const edits = piece.flatMap(({ id, changes }) =>
      changes
        .filter((change) => !isFigure(change))
        .map(({ field, before, after }): Edit => [id, field, before, after]),
    );
    await applyEdits(writing, target, edits);
    trace.edits.push(...edits);
    trace.adjustments.push(...(await steps.adjust(piece.filter(({ changes }) => changes.some(isFigure)))));
  }
  return { id: await keepUndo(writing, "import", trace), added: fresh.length, updated: met.length };
}

/**
 * A new product's stock comes in as a stock entry at the purchase price, and another's as a count. Stock below zero is
 * an adjustment.
 */
export const importProducts = operation(
  async (asGiven, input: Importing & { warehouseId?: number }): Promise<Imported> => {
    // A file says what is on the shelf now, so no earlier count takes its figures up.
    const writing: Writing = { ...asGiven, countOrder: "afterAll" };
    const { sql, today: date } = writing;
    const { warehouseId } = await lookUp(sql, { warehouseId: input.warehouseId });

    async function move(
      placed: Placed[],
      hold: (movements: NewMovement[]) => Promise<number | null>,
    ): Promise<number[]> {
      const [held, short]: [NewMovement[], NewMovement[]] = [[], []];
      for (const { id: productId, item, record } of placed) {
        const { stock = 0, purchasePrice = NO_PRICE } = item;
        const qty = checkSigned(stock - (record?.stock ?? 0), "stock");
        if (qty !== 0 && (record ?? item).kind === "service")
          refuse("serviceHasNoStock", { name: item.name });
        const usesOwnPrice = record && (purchasePrice === NO_PRICE || !input.update?.includes("prices"));
        const unitCost = usesOwnPrice ? (record.purchasePrice ?? NO_PRICE) : purchasePrice;
        if (qty !== 0) (stock < 0 ? short : held).push({ productId, warehouseId, qty, unitCost });
      }
      return [
        held.length > 0 ? await hold(held) : null,
        short.length > 0 ? await moveTogether(writing, { kind: "correction", date }, short) : null,
      ].filter((id) => id !== null);
    }
    const withWorth = (movement: NewMovement): NewMovement => ({
      ...movement,
      worth: checkSigned(worth(movement.qty, movement.unitCost ?? NO_PRICE), "stock"),
    });

    return importItems(writing, { target: "products", warehouseId }, input, {
      add: (products) => insertProducts(writing, products),
      open: (added) =>
        move(added, (held) => moveTogether(writing, { kind: "entry", date }, held.map(withWorth))),
      adjust: (met) => move(met, (held) => recordCount(writing, held)),
    });
  },
);

/**
 * A balance is an opening balance, and for a contact that has one already the difference is. It opens today, or on
 * its due date where that has passed.
 */
export const importContacts = operation(
  async (writing, input: Importing & { side: Side }): Promise<Imported> => {
    const { sql, today, business } = writing;
    const { side } = input;
    const { days } = await one<{ days: number }>(sql, "SELECT payment_term_days AS days FROM business");
    const paymentTermDays = side === "sale" ? days : 0;

    function open(placed: Placed[]): Promise<number[]> {
      const rows = placed.flatMap(({ id, item, record }) => {
        const amount = checkSigned((item.balance ?? 0) - (record?.balance ?? 0), "balance");
        const currency = record?.currency ?? item.currency ?? business.baseCurrency;
        const due = checkDate(
          item.due ?? addDays(today, amount > 0 ? (record?.paymentTermDays ?? paymentTermDays) : 0),
        );
        // Less than the book has is a correction of today, whenever the rest fell due.
        const date = due < today && (amount > 0 || !record) ? due : today;
        return amount === 0
          ? []
          : [[id, side, "opening", currency, date, laterOf(date, due), amount, amount]];
      });
      return insertRows(
        sql,
        "entries",
        "contact_id, side, kind, currency, date, due_date, amount, open",
        rows,
      );
    }

    return importItems(writing, { target: side }, input, {
      add: (contacts) =>
        insertContacts(
          writing,
          contacts.map((contact) => ({ ...contact, type: typeOf(side), paymentTermDays })),
        ),
      // A new contact has nothing to settle it with.
      open,
      async adjust(met) {
        const entryIds = await open(met);
        for (const { id } of met) await settle(sql, { contactId: id, side });
        return entryIds;
      },
    });
  },
);
