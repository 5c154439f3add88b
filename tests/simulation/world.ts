import type { Book } from "@/ledger/book";
import { addDays } from "@/ledger/dates/calendar";
import type { Dice } from "../../tools/ledger/dice";

const NO_SUCH_ID = 999_999;

/** Draws inputs from what the book holds: mostly sensible ones, and now and then one to be refused. */
export class World {
  private names = 0;

  constructor(
    readonly dice: Dice,
    public book: Book,
  ) {}

  async row<Row = Record<string, number & string>>(select: string): Promise<Row | undefined> {
    return this.dice.pick(await this.book.database.read((sql) => sql.all<Row>(select)));
  }

  /** An id from `table`, usually of a row for which `where` holds. */
  async id(table: string, where = "1"): Promise<number> {
    const found = await this.row(`SELECT id FROM ${table} WHERE ${this.dice.chance(0.93) ? where : "1"}`);
    return found?.id ?? NO_SUCH_ID;
  }

  name = (kind: string) => `${kind} ${++this.names}`;
  money = () => this.dice.pick([1, 99, 250, 1000, 3333, 12_345, 100_000]);
  qty = () => this.dice.pick([1, 250, 1000, 1000, 2000, 3333, 12_000]);
  currency = () => this.dice.pick(["EUR", "EUR", "EUR", "JPY"]);
  side = () => this.dice.pick(["sale", "sale", "purchase"] as const);
  date = () => this.dice.maybe(0.4, addDays(this.book.today, -this.dice.between(-1, 70)));
  goods = () => this.id("products", "kind = 'product' AND NOT archived");
  warehouse = () => this.id("warehouses", "NOT deleted");

  /** A contact on that side, with an account in their currency. */
  async party(side: string) {
    const contactId = await this.id(
      "contacts",
      `type <> '${side === "sale" ? "supplier" : "customer"}' AND NOT archived`,
    );
    return {
      contactId,
      accountId: await this.accountFor(`SELECT currency FROM contacts WHERE id = ${contactId}`),
    };
  }

  accountFor = (currency: string) => this.id("accounts", `currency = (${currency}) AND NOT archived`);

  async several<Item>(make: () => Promise<Item>): Promise<Item[]> {
    const items: Item[] = [];
    for (let left = this.dice.between(1, 3); left > 0; left--) items.push(await make());
    return items;
  }

  lines = () =>
    this.several(async () => ({
      ...(this.dice.chance(0.8)
        ? { productId: await this.id("products", "NOT archived") }
        : { description: "Labour" }),
      qty: this.qty(),
      unitPrice: this.dice.maybe(0.97, this.dice.chance(0.05) ? 0 : this.money()),
      vatRate: this.dice.pick([undefined, 0, 7700]),
      discount: this.dice.pick([undefined, 5000, 33_333]),
    }));

  stockLines = () => this.several(async () => ({ productId: await this.goods(), qty: this.qty() }));
}
