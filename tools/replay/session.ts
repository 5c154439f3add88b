import { randomUUID } from "node:crypto";
import { allAccounts } from "@/ledger/accounts/queries";
import type { Book, Operation } from "@/ledger/book";
import { businessDetails } from "@/ledger/business/queries";
import { currencyDigits, type Currency } from "@/ledger/money/currency";
import { fromDecimal } from "@/ledger/money/decimal";
import { priceFromDecimal, type UnitPrice } from "@/ledger/money/unitPrice";
import { PERCENT_DIGITS, QUANTITY_DIGITS } from "@/ledger/money/units";
import { productDetail } from "@/ledger/products/detail";
import type { Pack } from "@/ledger/products/model";
import { refuse } from "@/ledger/refusal";
import { allWarehouses } from "@/ledger/stock/warehouses";

export interface Known {
  id: number;
  currency: Currency;
}

/** The records that a scenario has named. */
export class Keys<Value> extends Map<string, Value> {
  /** A key whose operation was refused names nothing. */
  of(key: string): Value {
    return this.get(key) ?? refuse("notFound");
  }

  optional(key: string | undefined): Value | undefined {
    return key === undefined ? undefined : this.of(key);
  }
}

export class Session {
  baseCurrency: Currency = "";
  readonly contacts = new Keys<Known>();
  readonly accounts = new Keys<Known>();
  readonly products = new Keys<number>();
  readonly warehouses = new Keys<number>();
  readonly documents = new Keys<Known>();
  readonly payments = new Keys<number>();
  readonly openings = new Keys<number>();
  readonly writeOffs = new Keys<number>();
  readonly priceLists = new Keys<Known>();

  constructor(
    public book: Book,
    /** Where the book is, unless it is in memory. */
    readonly databasePath?: string,
  ) {}

  /** Saves as a screen does, with a token. A scenario says that nothing happened before a count. */
  save<Input, Result>(operation: Operation<Input, Result>, input: Input): Promise<Result> {
    return operation({ ...this.book, countOrder: "afterAll" }, input, randomUUID());
  }

  /** Learns the base currency, and knows accounts and warehouses by their names. */
  async meetBook(): Promise<void> {
    this.baseCurrency = ((await businessDetails(this.book)) ?? refuse("notSetUp")).baseCurrency;
    for (const { name, id } of await allWarehouses(this.book)) this.warehouses.set(name, id);
    for (const account of await allAccounts(this.book)) this.accounts.set(account.name, account);
  }

  currencyOf(contact: string | undefined): Currency {
    return this.contacts.optional(contact)?.currency ?? this.baseCurrency;
  }

  async packOf({ product = "", pack }: { product?: string; pack?: string }): Promise<Pack | undefined> {
    if (pack === undefined) return undefined;
    const { packs } = await productDetail(this.book, this.products.of(product));
    return packs.find(({ name }) => name === pack) ?? refuse("notFound");
  }
}

interface Reader<Value> {
  (text: string): Value;
  (text: string | undefined): Value | undefined;
}

const reader = <Value>(read: (text: string) => Value): Reader<Value> =>
  ((text?: string) => (text === undefined ? undefined : read(text))) as Reader<Value>;

export const qty = reader((text) => fromDecimal(text, QUANTITY_DIGITS));
export const percent = reader((text) => fromDecimal(text, PERCENT_DIGITS));
export const moneyIn = (currency: Currency): Reader<number> =>
  reader((text) => fromDecimal(text, currencyDigits(currency)));
export const priceIn = (currency: Currency): Reader<UnitPrice> =>
  reader((text) => priceFromDecimal(text, currency));
