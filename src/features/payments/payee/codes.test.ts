import { readFileSync } from "node:fs";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { drawingOf } from "@/shared/business/paymentCode/drawing";
import { emvPayload, field } from "@/shared/business/paymentCode/emv";
import { codeOf, currencyOf } from "@/shared/business/paymentCode/payloads";
import { paymentPicture, paymentText } from "@/shared/business/paymentCode/writing";
import { translatorFor } from "@/shared/i18n/translator";
import { payeeIn } from "./reading";
import { payeeSchema, valuesOf } from "./validation";

const shop = { name: "Corner Shop", baseCurrency: "USD" };
const typed = (scheme, id, more = {}) =>
  payeeSchema.safeParse({ ...valuesOf(null, shop), scheme, id, ...more });
const textOf = (payee, amount = null, reference = null) =>
  codeOf(payee, { amount, reference, currency: currencyOf(payee) ?? "USD" }).text;

const UPI = { scheme: "upi", id: "nadeem@npci", name: "nadeem chinna", merchant: "" };
const EPC = { scheme: "epc", id: "FR1420041010050500013M02606", name: "François D'Alsace S.A.", bic: "" };
const PIX = {
  scheme: "pix",
  id: "123e4567-e12b-12d1-a456-426655440000",
  name: "Fulano de Tal",
  city: "BRASILIA",
};
const PROMPTPAY = { scheme: "promptPay", id: "0801234567" };
const LINK = { scheme: "other", id: "https://pay.example/corner" };

describe("the payloads", () => {
  test("UPI has the parameters of NPCI's example", () => {
    expect(textOf({ ...UPI, merchant: "mc=0000" }, 10_00, "Pay to mystar store")).toBe(
      "upi://pay?pa=nadeem@npci&pn=nadeem%20chinna&mc=0000&tn=Pay%20to%20mystar%20store&am=10.00&cu=INR",
    );
    expect(textOf({ ...UPI, name: "A&am=1" })).toBe("upi://pay?pa=nadeem@npci&pn=A%26am%3D1&cu=INR");
  });

  test("EPC is example V2 of EPC069-12, in UTF-8 and with both decimals", () => {
    expect(textOf(EPC, 12_30, "Client:Marie Louise La Lune")).toBe(
      "BCD\n002\n1\nSCT\n\nFrançois D'Alsace S.A.\nFR1420041010050500013M02606\nEUR12.30\n\n\nClient:Marie Louise La Lune",
    );
    expect(textOf(EPC).endsWith(EPC.id)).toBe(true);
    expect(
      Buffer.byteLength(textOf({ ...EPC, name: "Ж".repeat(99) }, 1, "Ж".repeat(200))),
    ).toBeLessThanOrEqual(331);
  });

  test("Pix is the static example of the Banco Central's manual", () => {
    expect(textOf(PIX)).toBe(
      "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-4266554400005204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D",
    );
    expect(
      textOf(
        { ...PIX, name: "Açougue São João do Ávila Ltda", city: "São José dos Campos" },
        1234_50,
        "INV-2026-0007",
      ),
    ).toContain("54071234.505802BR5925Acougue Sao Joao do Avila6015Sao Jose dos Ca62150511INV202600076304");
  });

  test.each([
    ["0801234567", null, "00020101021129370016A000000677010111011300668012345675802TH530376463046197"],
    ["1111111111111", null, "00020101021129370016A000000677010111021311111111111115802TH530376463047B5A"],
    ["012345678901234", null, "00020101021129390016A00000067701011103150123456789012345802TH530376463049781"],
    [
      "0000000000",
      4_22,
      "00020101021229370016A000000677010111011300660000000005802TH530376454044.226304E469",
    ],
  ])("PromptPay to %s is what promptpay-qr publishes", (id, amount, payload) => {
    expect(textOf({ scheme: "promptPay", id }, amount)).toBe(payload);
  });

  test("there is no code in another currency, and no amount that a scheme cannot hold", () => {
    for (const payee of [UPI, EPC, PIX, PROMPTPAY])
      expect(codeOf(payee, { amount: 5_00, currency: "USD" })).toBeNull();
    for (const amount of [0, -5_00, 1_000_000_000_00]) expect(textOf(EPC, amount)).toBe(textOf(EPC));
    expect(codeOf(LINK, { amount: 5_00, currency: "JPY" })).toMatchObject({
      text: LINK.id,
      holdsAmount: false,
    });
  });
});

describe("the drawing", () => {
  beforeAll(() =>
    prepareZXingModule({
      overrides: { wasmBinary: readFileSync("node_modules/zxing-wasm/dist/reader/zxing_reader.wasm") },
      fireImmediately: true,
    }),
  );

  async function scan({ size, path }) {
    const scale = 4;
    const width = size * scale;
    const data = new Uint8ClampedArray(width * width * 4).fill(255);
    for (const run of path.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
      const [x, y, length] = run.slice(1).map((modules) => modules * scale);
      for (let row = y; row < y + scale; row++)
        data.fill(0, (row * width + x) * 4, (row * width + x + length) * 4);
    }
    const [{ text, ecLevel }] = await readBarcodes({ data, width, height: width }, { formats: ["QRCode"] });
    expect(ecLevel).toBe("M");
    return text;
  }

  test("of any code scans as its payload, which names its payee again", () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(UPI, EPC, PIX, PROMPTPAY, LINK),
        fc.option(fc.integer({ min: 1, max: 999_999_999_99 })),
        fc.string({ unit: fc.constantFrom(..."INV-2026 &#+%\né🙂") }),
        async (payee, amount, reference) => {
          const text = textOf(payee, amount, reference);
          const scanned = await scan(drawingOf(text));
          expect(scanned).toBe(text);
          expect(payeeIn(scanned)).toEqual(payee);
        },
      ),
      { seed: 20, numRuns: 40 },
    ));

  test("is the same on paper, and a message has what can be tapped, pasted or typed", async () => {
    const english = await translatorFor("en", "US");
    const asked = (payee) => [
      english,
      { preferences: { payee } },
      { amount: 5_00, currency: currencyOf(payee) },
    ];
    const { source, caption } = await paymentPicture(...asked(EPC));
    const [, size, path] = /viewBox="0 0 (\d+).*<path d="(.*?)"/.exec(atob(source.split(",")[1]));
    expect(await scan({ size, path })).toBe(textOf(EPC, 5_00));
    expect(caption).toBe("Scan to pay\nIBAN: FR14 2004 1010 0505 0001 3M02 606");
    expect([UPI, PIX, PROMPTPAY].map((payee) => paymentText(...asked(payee)))).toEqual([
      `Pay with this link:\n${textOf(UPI, 5_00)}\nUPI ID: nadeem@npci`,
      `Pix copy and paste:\n${textOf(PIX, 5_00)}`,
      "PromptPay ID: 0801234567",
    ]);
  });
});

test.each([
  ["upi", " shop.1@okbank ", "shop.1@okbank"],
  ["upi", "shop@bank&am=1", null],
  ["epc", "de89 3704 0044 0532 0130 00", "DE89370400440532013000"],
  ["epc", "DE89 3704 0044 0532 0130 01", null],
  ["epc", "SA03 8000 0000 6080 1016 7519", null],
  ["pix", "529.982.247-25", "52998224725"],
  ["pix", "529.982.247-26", null],
  ["pix", "11.222.333/0001-81", "11222333000181"],
  ["pix", "12.ABC.345/01DE-35", "12ABC34501DE35"],
  ["pix", "(11) 98765-4321", "+5511987654321"],
  ["pix", "11987654321", null],
  ["pix", "Loja@Example.com", "loja@example.com"],
  ["promptPay", "+66 80 123 4567", "0801234567"],
  ["promptPay", "๐๘๐-๑๒๓-๔๕๖๗", "0801234567"],
  ["promptPay", "1-2345-67890-12-1", "1234567890121"],
  ["promptPay", "1-2345-67890-12-3", null],
  ["other", "pay.example/corner", "https://pay.example/corner"],
  ["other", "upi://pay?pa=shop@bank&pn=Shop", "shop@bank"],
  ["other", "5000159407236", null],
  ["other", "", null],
])("as a %s id, %s is %s", (scheme, text, id) => {
  expect(typed(scheme, text, { city: "Recife" }).data?.id ?? null).toBe(id);
});

test("an IBAN outside the EEA needs its BIC, and a Pix key a city", () => {
  const swiss = "CH93 0076 2011 6238 5295 7";
  expect(typed("epc", swiss).error.issues).toMatchObject([{ path: ["bic"] }]);
  expect(typed("epc", swiss, { bic: "ubsw ch zh" }).data.bic).toBe("UBSWCHZH");
  expect(typed("pix", PIX.id).error.issues).toMatchObject([{ path: ["city"] }]);
});

test("a scanned code keeps what makes it a merchant's, and one that cannot be used again is refused", () => {
  const merchant = payeeIn("upi://pay?pa=shop%40bank&pn=My+Shop&mc=5411&tr=BCR2&cu=INR");
  expect(textOf(merchant, 5_00)).toBe("upi://pay?pa=shop@bank&pn=My%20Shop&mc=5411&tr=BCR2&am=5.00&cu=INR");
  expect(payeeSchema.parse({ ...valuesOf(merchant, shop), id: "me@bank" }).merchant).toBe("");
  const signed = "upi://pay?pa=shop@bank&pn=Shop&sign=MEUC";
  expect(textOf(payeeIn(signed), 5_00)).toBe(signed);

  const indonesian = (amount) =>
    emvPayload(field("51", field("00", "ID.CO.QRIS.WWW")), field("53", "360"), field("54", amount));
  expect(payeeIn(indonesian())).toEqual({ scheme: "other", id: indonesian(), currency: "IDR" });
  const pixOfOneCharge = emvPayload(
    field("26", field("00", "br.gov.bcb.pix") + field("25", "pix.example/1")),
  );
  for (const code of [indonesian("15000"), `${signed}&am=5`, pixOfOneCharge])
    expect(payeeIn(code)).toBe("onePayment");
  expect(payeeIn(textOf(PIX).replace("Fulano", "Fulana"))).toBe("notACode");
});
