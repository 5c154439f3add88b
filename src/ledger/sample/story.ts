import { addAccount } from "../accounts/operations";
import { transferMoney } from "../accounts/transfer";
import type { Book } from "../book";
import { setUpBusiness, type NewBusiness } from "../business/setUp";
import { addContact } from "../contacts/operations";
import { addDays } from "../dates/calendar";
import { convertDocument } from "../documents/convert";
import { createDocument } from "../documents/operations";
import { repeatInvoice } from "../documents/repeats";
import { recordSale } from "../documents/sale";
import { priceOf } from "../money/unitPrice";
import { ONE_UNIT, type Money, type Quantity } from "../money/units";
import { recordPayment } from "../payments/operations";
import { savePriceList } from "../prices/lists";
import { addProduct } from "../products/operations";
import { enterStock } from "../stock/receive";
import { transferStock } from "../stock/transfer";
import { addWarehouse } from "../stock/warehouses";
import { priceScale } from "./prices";

/** Cost and price in cents, then the stock on the first day and the minimum. */
const GOODS = {
  rice: [140, 220, 260, 30],
  flour: [80, 130, 260, 40],
  sugar: [90, 150, 170, 25],
  oil: [320, 480, 100, 20],
  tea: [240, 390, 85, 10],
  coffee: [600, 950, 100, 15],
  soap: [110, 200, 70, 10],
  candles: [150, 300, 24, 5],
} as const;

type Good = keyof typeof GOODS;
type Basket = Partial<Record<Good | "delivery", number>>;

const BY_WEIGHT: readonly string[] = ["rice", "flour", "sugar"];
/** Days to pay. None has a phone number, so no reminder can reach a stranger. */
const CUSTOMERS = { cafe: 14, bakery: 14, hotel: 30, canteen: 7, kiosk: 7 } as const;

type Customer = keyof typeof CUSTOMERS;

type SampleName = Good | Customer | "shop" | "storeroom" | "bank" | "wholesaler" | "delivery" | "kilo";

export interface SampleSetting extends Omit<NewBusiness, "name" | "defaultVat" | "pricesIncludeVat"> {
  /** Gives a name in the chosen language. */
  nameOf: (name: SampleName) => string;
  packName: string;
  listName: string;
}

/** The ids of the warehouse and the account that every new book has. */
const MAIN = 1;
const CASH = 1;

/** Past 90 days, so that the candles, which never sell, are dead stock that is plainly old. */
const OPENED_DAYS_AGO = 95;

const COUNTER_BASKETS: readonly Basket[] = [
  { rice: 12.5, oil: 4, tea: 3, coffee: 3 },
  { flour: 8, sugar: 6.5, coffee: 4, soap: 5 },
  { rice: 10, tea: 5, oil: 3, sugar: 4 },
];

interface Shop {
  pack: { name: string; size: Quantity };
  price: (cents: number) => Money;
  bank: number;
  storeroom: number;
  supplier: number;
  ids: Record<Good | Customer | "delivery", number>;
}

/** Writes a small grocer's last weeks into an empty book, through the operations that the screens use. */
export async function writeSampleShop(book: Book, setting: SampleSetting): Promise<void> {
  const daysAgo = (days: number): Book => ({ ...book, today: addDays(book.today, -days) });
  const shop = await openShop(daysAgo(OPENED_DAYS_AGO), setting);
  // In order of date, so that the document numbers are too.
  for (const [days, happen] of eventsOf(shop).sort(([a], [b]) => b - a)) await happen(daysAgo(days));
}

async function openShop(
  book: Book,
  { nameOf, packName, listName, ...business }: SampleSetting,
): Promise<Shop> {
  const price = priceScale(business.baseCurrency);
  await setUpBusiness(book, {
    ...business,
    name: nameOf("shop"),
    defaultVat: 10_000,
    pricesIncludeVat: true,
  });
  const pack = { name: packName, size: 12 * ONE_UNIT };
  const ids: Record<string, number> = {};
  for (const [good, [cost, sale, stock, minimum]] of Object.entries(GOODS)) {
    ids[good] = await addProduct(book, {
      name: nameOf(good as Good),
      unit: BY_WEIGHT.includes(good) ? nameOf("kilo") : null,
      purchasePrice: priceOf(price(cost)),
      salePrice: priceOf(price(sale)),
      minStock: minimum * ONE_UNIT,
      openingStock: { qty: stock * ONE_UNIT },
      packs: good === "oil" ? [{ ...pack, salePrice: priceOf(price(54_00)) }] : [],
    });
  }
  ids.delivery = await addProduct(book, {
    name: nameOf("delivery"),
    kind: "service",
    salePrice: priceOf(price(500)),
  });
  const wholesale = await savePriceList(book, { name: listName, percent: 5_000 });
  for (const [customer, paymentTermDays] of Object.entries(CUSTOMERS)) {
    const priceListId = customer === "hotel" ? wholesale : null;
    ids[customer] = await addContact(book, {
      name: nameOf(customer as Customer),
      paymentTermDays,
      priceListId,
    });
  }
  return {
    price,
    pack,
    ids,
    bank: await addAccount(book, { name: nameOf("bank"), kind: "bank", openingBalance: price(1200_00) }),
    storeroom: await addWarehouse(book, nameOf("storeroom")),
    supplier: await addContact(book, { name: nameOf("wholesaler"), type: "supplier", paymentTermDays: 30 }),
  };
}

type Happening = (book: Book) => Promise<unknown>;

function eventsOf({ price, pack, ids, bank, storeroom, supplier }: Shop): [daysAgo: number, Happening][] {
  const linesOf = (basket: Basket): { productId: number; qty: number }[] =>
    Object.entries(basket).map(([good, qty]) => ({ productId: ids[good as Good], qty: qty * ONE_UNIT }));
  const sellForCash =
    (basket: Basket): Happening =>
    (book) =>
      recordSale(book, { accountId: CASH, lines: linesOf(basket) });
  const sellOnCredit =
    (customer: Customer, basket: Basket): Happening =>
    (book) =>
      recordSale(book, { contactId: ids[customer], lines: linesOf(basket) });
  const collect =
    (customer: Customer, cents: number): Happening =>
    (book) =>
      recordPayment(book, {
        contactId: ids[customer],
        accountId: bank,
        direction: "in",
        amount: price(cents),
      });
  const payRent: Happening = (book) =>
    recordPayment(book, {
      accountId: bank,
      direction: "out",
      amount: price(132_00),
      vat: price(12_00),
      category: "rent",
    });
  const quote = (book: Book, customer: Customer, basket: Basket): Promise<number> =>
    createDocument(book, { type: "quote", side: "sale", contactId: ids[customer], lines: linesOf(basket) });
  const restock: Happening = (book) =>
    enterStock(book, {
      supplierId: supplier,
      warehouseId: storeroom,
      invoice: {},
      lines: [
        { productId: ids.rice, qty: 120 * ONE_UNIT, unitCost: priceOf(price(GOODS.rice[0])) },
        { productId: ids.flour, qty: 100 * ONE_UNIT, unitCost: priceOf(price(GOODS.flour[0])) },
      ],
    });

  // 57.50 in all.
  const sellForCashAndCard: Happening = (book) =>
    recordSale(book, {
      lines: linesOf({ coffee: 4, tea: 5 }),
      tenders: [
        { accountId: CASH, amount: price(20_00) },
        { accountId: bank, amount: price(37_50) },
      ],
    });
  const startWeeklyFlour: Happening = async (book) => {
    const { id } = await recordSale(book, { contactId: ids.bakery, lines: linesOf({ flour: 80, oil: 6 }) });
    await repeatInvoice(book, {
      invoiceId: id,
      every: "week",
      nextDate: addDays(book.today, 7),
      lastDate: null,
    });
  };

  let order = 0;
  const takeOrderWithDeposit: Happening = async (book) => {
    const lines = [...linesOf({ rice: 50 }), { productId: ids.oil, qty: 2 * ONE_UNIT, pack }];
    order = await createDocument(book, { type: "order", side: "sale", contactId: ids.hotel, lines });
    await recordPayment(book, {
      contactId: ids.hotel,
      accountId: bank,
      direction: "in",
      amount: price(100_00),
      depositFor: order,
    });
  };
  const invoiceSomeRice: Happening = (book) =>
    convertDocument(book, { id: order, lines: [{ position: 0, qty: 30 * ONE_UNIT }] });

  let chain = 0;
  const startChain: Happening = async (book) => {
    chain = await quote(book, "hotel", { coffee: 12, tea: 10, soap: 20, delivery: 1 });
  };
  const continueChain: Happening = async (book) => {
    chain = (await convertDocument(book, { id: chain })).id;
  };

  return [
    ...[58, 51, 45, 38, 32, 27, 22, 17, 13, 9, 6, 3, 1, 0].map((days, index): [number, Happening] => [
      days,
      sellForCash(COUNTER_BASKETS[index % COUNTER_BASKETS.length] ?? {}),
    ]),
    [74, sellOnCredit("kiosk", { tea: 12, soap: 15, sugar: 20 })],
    [56, sellOnCredit("cafe", { coffee: 18, sugar: 25 })],
    [49, sellOnCredit("canteen", { rice: 60, oil: 15, delivery: 1 })],
    [40, collect("cafe", 208_50)],
    [35, payRent],
    [28, sellOnCredit("bakery", { flour: 120, sugar: 40, oil: 12 })],
    [24, restock],
    [20, sellOnCredit("cafe", { coffee: 24, tea: 8 })],
    [16, collect("canteen", 80_00)],
    [15, startChain],
    [12, continueChain],
    [11, continueChain],
    [10, continueChain],
    [
      8,
      (book) =>
        transferStock(book, {
          fromWarehouseId: storeroom,
          toWarehouseId: MAIN,
          lines: linesOf({ flour: 40 }),
        }),
    ],
    [7, collect("bakery", 100_00)],
    [5, payRent],
    [4, (book) => transferMoney(book, { fromAccountId: CASH, toAccountId: bank, amount: price(600_00) })],
    [4, startWeeklyFlour],
    [3, takeOrderWithDeposit],
    [2, invoiceSomeRice],
    [1, (book) => quote(book, "cafe", { coffee: 10, sugar: 15 })],
    [0, sellForCashAndCard],
  ];
}
