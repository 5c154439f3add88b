import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { files } from ".";
import { fileName } from "./naming";

// expo-file-system runs its own JavaScript over the in-memory disk that it ships for tests.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const text = (bytes) => Buffer.from(bytes).toString();
const cached = (folder = Paths.cache) =>
  folder
    .list()
    .flatMap((entry) => (entry instanceof Directory ? cached(entry) : decodeURIComponent(entry.name)));

function leaveInCache(folder, name, content) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  files.clearLeftovers();
});

describe("a file for sharing", () => {
  test("is written and read back in pieces", async () => {
    const file = await files.create("Sales", "csv");
    await file.write("\uFEFFPagès,");
    await file.write(Uint8Array.of(49, 50));

    expect(file.size).toBe(12);
    expect([...(await file.read(0, 3))]).toEqual([0xef, 0xbb, 0xbf]);
    expect(text(await file.read(3, 100))).toBe("Pagès,12");
    expect(await file.read(12, 100)).toHaveLength(0);
  });

  test("is offered with its name and type, and stays for the receiving app", async () => {
    const file = await files.create("Shop 2026-01-05", "json");
    await file.offer();
    file.discard();

    const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
    expect(decodeURIComponent(uri)).toMatch(/\/Outbox\/1\/Shop 2026-01-05\.json$/);
    expect(options).toEqual({ mimeType: "application/json", UTI: "public.json" });
    expect(cached()).toEqual(["Shop 2026-01-05.json"]);
  });

  test("reports a share sheet that fails, and can then be discarded", async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error("Another share is in progress"));
    const file = await files.create("Shop", "json");
    await expect(file.offer()).rejects.toThrow("Another share");
    file.discard();
    file.discard();
    expect(cached()).toEqual([]);
  });

  test("reports a full disk", async () => {
    const file = await files.create("Shop", "json");
    const close = jest.fn();
    jest.spyOn(File.prototype, "open").mockReturnValueOnce({
      writeBytes() {
        throw new Error("No space left on device");
      },
      close,
    });
    await expect(file.write("x")).rejects.toThrow("No space");
    expect(close).toHaveBeenCalled();
  });

  test("leaves only the last two in the cache, and none after a restart", async () => {
    for (let n = 1; n <= 12; n++) await (await files.create(`Report ${n}`, "csv")).offer();
    expect(cached().sort()).toEqual(["Report 11.csv", "Report 12.csv"]);

    leaveInCache("DocumentPicker", "picked.json", "{}");
    leaveInCache("Print", "printed.pdf", "%PDF");
    files.clearLeftovers();
    expect(cached()).toEqual([]);
  });

  test.each([
    ["O'Neil & <Sons> 50% #1", "O'Neil & Sons 50 1.pdf"],
    ["../A/B\\C\n", "A B C.pdf"],
    ["متجر 🛒", "متجر 🛒.pdf"],
    ["🛒".repeat(200), `${"🛒".repeat(60)}.pdf`],
    ["???", "pdf.pdf"],
  ])("gets a name that every system accepts (%#)", (title, name) => {
    expect(fileName(title, "pdf")).toBe(name);
  });
});

describe("a picked file", () => {
  test("may be of any type, is read in pieces, and its copy is discarded", async () => {
    const uri = leaveInCache("DocumentPicker", "f3a1.bin", "0123456789");
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, name: "Shop.json" }] });

    const file = await files.pick();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
    expect(file).toMatchObject({ name: "Shop.json", size: 10 });
    expect(text(await file.read(4, 3))).toBe("456");
    file.discard();
    expect(cached()).toEqual([]);
  });

  test("is null when the user backs out", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });
});
