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

  /** The book, with or without an answer to whether this happened before a count of the same day. */
  answering = (): Book => ({
    ...this.book,
    countOrder: this.dice.pick([undefined, "before", "before", "after", "afterAll"] as const),
  });

  rows = <Row = Record<string, number & string>>(select: string): Promise<Row[]> =>
    this.book.database.read((sql) => sql.all<Row>(select));

  async row<Row = Record<string, number & string>>(select: string): Promise<Row | undefined> {
    return this.dice.pick(await this.rows<Row>(select));
  }

  /** An id from `table`, usually of a row for which `where` holds. */
  async id(table: string, where = "1"): Promise<number> {
    const found = await this.row(`SELECT id FROM ${table} WHERE ${this.dice.chance(0.93) ? where : "1"}`);
    return found?.id ?? NO_SUCH_ID;
  }

  name = (kind: string) => `${kind} ${++this.names}`;
  money = () => this.dice.pick([1, 99, 250, 1000, 3333, 12_345, 100_000]);
  price = () =>
    this.dice.pick(["0.035", "1", "99", "250", "815.972", "1000", "3333", "12345", "100000"] as const);
  qty = () => this.dice.pick([1, 250, 1000, 1000, 2000, 3333, 12_000]);
  currency = () => this.dice.pick(["EUR", "EUR", "JPY"]);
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

  /** Half the time, one of the product's packs if it has any. */
  pack = async (productId: number) =>
    this.dice.maybe(0.5, await this.row(`SELECT id, name, size FROM packs WHERE product_id = ${productId}`));

  lines = () =>
    this.several(async () => {
      const productId = this.dice.maybe(0.8, await this.id("products", "NOT archived"));
      return {
        ...(productId ? { productId, pack: await this.pack(productId) } : { description: "Labour" }),
        qty: this.qty(),
        unitPrice: this.dice.maybe(productId ? 0.8 : 0.97, this.dice.chance(0.05) ? "0" : this.price()),
        vatRate: this.dice.pick([undefined, 0, 7700]),
        discount: this.dice.pick([undefined, 5000, 33_333]),
      };
    });

  bill = () =>
    this.dice.maybe(
      0.5,
      this.dice.pick([
        { off: 7 },
        { off: 50, roundTo: 100 },
        { offPercent: 12_500 },
        { offPercent: 100_000 },
        { roundTo: 5 },
        { total: this.dice.pick([0, 90, 1000]) },
      ]),
    );

  /** Usually only where one is taken: on a purchase in another currency. */
  async rate(side: string, contactId: number | null) {
    const isForeign = await this.row(`SELECT 1 FROM contacts WHERE id = ${contactId} AND currency <> 'EUR'`);
    return this.dice.maybe(
      side === "purchase" && isForeign ? 0.8 : 0.02,
      this.dice.pick(["0.006153846", "1.5"] as const),
    );
  }

  stockLines = () => this.several(async () => ({ productId: await this.goods(), qty: this.qty() }));
}
