import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { printer } from ".";
import { shareFile } from "../files/outbox";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("../files/outbox", () => ({ ...jest.requireActual("../files/outbox"), shareFile: jest.fn() }));

const invoice = { html: "<p>Invoice</p>", title: "INV-2026-0007", paper: "a4" };

beforeEach(() => jest.clearAllMocks());

test("a PDF has margins and its own type size, and is shared under the document's name", async () => {
  const printed = new File(Paths.cache, "Print", "9c1e.pdf");
  printed.create({ intermediates: true });
  printed.write("%PDF");
  const { uri } = printed;
  jest.mocked(printToFileAsync).mockResolvedValue({ uri });
  await printer.sharePdf(invoice);

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: invoice.html, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { html: "<p>Invoice</p><style>@page { size: a4; margin: 36pt; }</style>", textZoom: 100 },
    }),
  });
  const [shared, kind] = jest.mocked(shareFile).mock.lastCall;
  expect([shared.name, await shared.text(), kind]).toEqual(["INV-2026-0007.pdf", "%PDF", "pdf"]);
  expect(new File(uri).exists).toBe(false);
});

test("a PDF that cannot be made is reported, and nothing is shared", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error("WebView crashed"));
  await expect(printer.sharePdf(invoice)).rejects.toThrow("WebView crashed");
  expect(shareFile).not.toHaveBeenCalled();
});

test("a receipt goes to the print dialog as a narrow PDF, and closing the dialog is no failure", async () => {
  const print = () => printer.printStrip(invoice, { width: 58, height: 127, margin: 5 });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///receipt.pdf" });
  jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await print();
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 164, height: 360 }));
  expect(printAsync).toHaveBeenCalledWith({ uri: "file:///receipt.pdf" });
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("No printing service"));
  await expect(print()).rejects.toThrow("No printing service");
});
