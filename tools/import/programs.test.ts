// Made-up rows under the headings that other programs export.
import { expect, test } from "vitest";
import { contacts, products, suppliers, withoutRows } from "../../tests/support/importing";

const listed = (cause) => ({ problem: expect.stringContaining(cause) });
const TOTALS = listed("row of totals");

test.each([
  [
    "Zoho Inventory",
    `Item ID,Item Name,Selling Price,Tax Name,Tax Percentage,Product Type,Status,SKU,UPC,EAN,Opening Stock,Opening Stock Value,Stock On Hand,Item Type,Product Name
1,Plug white,EUR 2.00,VAT,21.000000,goods,Active,P1,4006381333931,0,90,EUR 90.00,7.0000,Inventory,Plug
2,Fitting,EUR 30.00,,,service,Active,,,,,,3,Sales,Fitting
3,Old plug,EUR 1.00,,,goods,Inactive,,,0,5,,0,Sales and Purchases,Plug`,
    [
      { name: "Plug white", sku: "P1", barcode: "4006381333931", salePrice: "2.00", vat: "21", stock: "7" },
      { name: "Fitting", kind: "service", salePrice: "30.00" },
      { name: "Old plug", salePrice: "1.00", stock: "0", archived: true },
    ],
  ],
  [
    "Shopify",
    `Handle,Title,Product Category,Type,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Status
cap,Cap,Apparel > Hats,,Size,Regular,C1,2,9.00,12.00,a.jpg,archived
cap,,,,,Large,C2,1,10.00,,,
cap,,,,,,,,,,b.jpg,
pin,Pin,Apparel > Pins,Gifts,Title,Default Title,,0,1.00,,,active
lost,,,,,Red,,1,1.00,,,`,
    [
      { name: "Cap Regular", sku: "C1", category: "Hats", salePrice: "9.00", stock: "2", archived: true },
      { name: "Cap Large", sku: "C2", category: "Hats", salePrice: "10.00", stock: "1", archived: true },
      { name: "Pin", category: "Gifts", salePrice: "1.00", stock: "0" },
      listed("name is missing"),
    ],
  ],
  [
    "WooCommerce",
    `Type,SKU,Name,In stock?,Stock,Low stock amount,Sale price,Regular price,Categories,Attribute 1 value(s)
variable,tee,Tee,1,,,,,Clothing > Tops,"Red, Blue"
variation,tee-r,Tee - Red,1,4,1,8,10,,Red
variation,tee-b,Tee,1,,,,11,,Blue
"simple, virtual",card,Card,1,,,,5,Gifts,Paper`,
    [
      listed("variants come in"),
      { name: "Tee - Red", sku: "tee-r", category: "Tops", salePrice: "10.00", stock: "4", minStock: "1" },
      { name: "Tee Blue", sku: "tee-b", category: "Tops", salePrice: "11.00" },
      { name: "Card", sku: "card", category: "Gifts", salePrice: "5.00" },
    ],
  ],
  [
    "Loyverse in Spanish",
    `Handle,REF,Nombre,Opción 1 nombre,Opción 1 valor,Coste,Precio [Horno],En inventario [Horno],"impuesto - ""IVA 4%"" (4%)","impuesto - ""IVA 10%"" (10%)"
pan,1,Pan,Peso,1 kg,0.50,2.00,3.000,Y,N
pan,2,,,2 kg,0.90,variable,,N,Y
bolsa,3,Bolsa,,,,0.10,,N,N`,
    [
      { name: "Pan 1 kg", sku: "1", purchasePrice: "0.50", salePrice: "2.00", vat: "4", stock: "3" },
      { name: "Pan 2 kg", sku: "2", purchasePrice: "0.90", vat: "10" },
      { name: "Bolsa", sku: "3", salePrice: "0.10", vat: "0" },
    ],
  ],
  [
    "Square",
    `Item Name,Variation Name,Option Value 1,Item Type,Price,Archived,Current Quantity Main St,New Quantity Main St,Stock Alert Count Main St
Latte,"Small, Oat",Small,Prepared food and beverage,3.00,N,4,9,2
Repair,Regular,,Service,variable,Y,,,`,
    [
      { name: "Latte Small, Oat", salePrice: "3.00", stock: "4", minStock: "2" },
      { name: "Repair", kind: "service", archived: true },
    ],
  ],
  [
    "Vyapar",
    `Item name*,Default Mrp,Sale price,Current stock quantity,Minimum stock quantity,Tax Rate,Inclusive Of Tax
Pen,12,10,30,5,IGST@12%,Y
Salt,,20,,,Exempt,`,
    [
      { name: "Pen", salePrice: "10.00", vat: "12", stock: "30", minStock: "5" },
      { name: "Salt", salePrice: "20.00", vat: "0" },
    ],
  ],
  [
    "QuickBooks",
    `Product/Service Name,Sales Description,Type,Sales Price / Rate,Purchase Cost,Quantity On Hand,Reorder Point
Hose,Green,Inventory,8,5,12,2
Mowing,,Service,35,,,`,
    [
      { name: "Hose", purchasePrice: "5.00", salePrice: "8.00", stock: "12", minStock: "2" },
      { name: "Mowing", kind: "service", salePrice: "35.00" },
    ],
  ],
  [
    "Tally",
    `Stock Summary,,,,,,
Particulars,1-Apr-26 to 30-Apr-26,,,,,
,Opening Balance,,,Closing Balance,,
,Quantity,Rate,Value,Quantity,Rate,Value
Bolt,9 Nos,1.00,9.00,4 Nos,1.50,6.00
Grand Total,9 Nos,,9.00,4 Nos,,6.00`,
    [{ name: "Bolt", purchasePrice: "1.50", stock: "4" }, TOTALS],
  ],
  [
    "a German sheet",
    "Artikel;MwSt.;Anfangsbestand;Bestand\nTee;0,19;9;2\nBrot;0,07;;\nSaft;19;;\nEis;7 %;;",
    [
      { name: "Tee", vat: "19", stock: "2" },
      { name: "Brot", vat: "7" },
      listed("“19” is not from 0 to 100"),
      { name: "Eis", vat: "7" },
    ],
  ],
  [
    "a sheet with slips",
    "Name,SKU,Unit,VAT,Stock\nA,1,kg,19,2 KG\nB,2,kg,0.19,\nC,3,kg,7,2 bags\nD,1,,7,",
    [
      { name: "A", sku: "1", vat: "19", stock: "2" },
      listed("“0.19” is not written like"),
      listed("“2 bags” is not in this product’s unit"),
      listed("SKU: “1” is also in row 2"),
    ],
  ],
])("products from %s", async (_, file, read) => expect(withoutRows(await products(file))).toEqual(read));

test.each([
  [
    "Google Contacts",
    `First Name,Middle Name,Last Name,Organization Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Value
Eva,M,Roth,Mill Ltd,Mobile,0170 111222 ::: 030 333444,
,,,Mill Ltd,,,030 555666`,
    [
      { name: "Eva M Roth", phone: "0170 111222" },
      { name: "Mill Ltd", phone: "030 555666" },
    ],
  ],
  [
    "an older Google Contacts",
    "Name,Given Name,Family Name\nDr Eva Roth,Eva,Roth",
    [{ name: "Dr Eva Roth" }],
  ],
  ["a German sheet", "Name;Vorname\nRoth;Eva", [{ name: "Eva Roth" }]],
  ["a Spanish sheet", "Nombre;Apellidos\nEva;Ruiz Gil", [{ name: "Eva Ruiz Gil" }]],
  ["a Japanese sheet", "姓,名\n山田,花子", [{ name: "山田 花子" }]],
  [
    "QuickBooks' aging",
    `A/R Aging Summary\n\n,Current,1 - 30,91 and over,Total\nEva,5.00,,1.00,$6.00\nTOTAL,5.00,,1.00,$6.00\n\n"Monday, March 16, 2026"`,
    [{ name: "Eva", balance: "6.00" }, TOTALS, listed("note beneath")],
  ],
  ["QuickBooks' balances", ",Total\nEva,6.00", [{ name: "Eva", balance: "6.00" }]],
  [
    "Tally",
    "Particulars,Sundry Debtors,\n,Closing Balance,\n,Debit,Credit\nAsha,100.00,\nBala,,30.00\nGrand Total,100.00,30.00",
    [{ name: "Asha", balance: "100.00" }, { name: "Bala", balance: "-30.00" }, TOTALS],
  ],
  [
    "Vyapar",
    "Name,Receivable Balance,Payable Balance,Credit Limit\nAsha,5,0,900",
    [{ name: "Asha", balance: "5.00" }],
  ],
  ["a ledger", "Name,Opening balance,Debit,Credit\nAsha,5,20,10", [{ name: "Asha", balance: "15.00" }]],
  [
    "a full ledger",
    "Name,Opening balance,Debit,Credit,Closing balance\nAsha,5,20,10,15",
    [{ name: "Asha", balance: "15.00" }],
  ],
  [
    "a book of dues",
    "Name,Due\nAsha,45000\nBala,120",
    [
      { name: "Asha", balance: "45000.00" },
      { name: "Bala", balance: "120.00" },
    ],
  ],
  [
    "a mixed list",
    "Name,Type,Balance\nEva,Customer,1\nMill,Supplier,2",
    [{ name: "Eva", balance: "1.00" }, listed("other list")],
  ],
])("customers from %s", async (_, file, read) =>
  expect(withoutRows(await contacts(file, { currency: "USD" }))).toEqual(read),
);

test("a supplier's credit is what the business owes", async () => {
  const lines = await suppliers("Name,Balance\nMill,300.00 Cr\nFarm,20 Dr\nPress,15");
  expect(lines.map(({ balance }) => balance)).toEqual(["300.00", "-20.00", "15.00"]);
});
