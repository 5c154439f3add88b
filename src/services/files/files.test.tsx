import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import { files } from ".";
import { fileName } from "./naming";

// expo-file-system runs its own JavaScript over the in-memory disk that it ships for tests.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const onAndroid = Platform.OS === "android";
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
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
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

  test("is handed over as sent only where the system says so", async () => {
    const file = await files.create("Shop", "ledger");
    const share = jest.spyOn(Share, "share");
    const fates = [];
    for (const action of [Share.dismissedAction, Share.sharedAction]) {
      share.mockResolvedValueOnce({ action });
      fates.push(await file.handOver());
    }
    expect(fates).toEqual(onAndroid ? ["unknown", "unknown"] : ["dismissed", "sent"]);
    const uri = expect.stringMatching(/\/Shop\.ledger$/);
    if (onAndroid) {
      expect(shareAsync).toHaveBeenCalledWith(uri, {
        mimeType: "application/octet-stream",
        UTI: "public.data",
      });
    } else {
      const excludedActivityTypes = ["com.apple.UIKit.activity.CopyToPasteboard"];
      expect(share).toHaveBeenCalledWith({ url: uri }, { excludedActivityTypes });
    }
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
  /** iOS's picker gives a copy in the cache, and Android's the other app's own file. */
  function willPick(content, size) {
    const file = new File(
      onAndroid ? Paths.document : new Directory(Paths.cache, "DocumentPicker"),
      "f3a1.bin",
    );
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    const assets = [{ uri: file.uri, name: "Shop.json", size }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    return file;
  }

  test.each([10, undefined])("may be of any type, and is read in pieces (stated size: %s)", async (size) => {
    const original = willPick("0123456789", size);
    const file = await files.pick();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: !onAndroid });
    expect(file).toMatchObject({ name: "Shop.json", size: 10 });
    expect(text(await file.read(4, 3))).toBe("456");
    file.discard();
    expect([cached(), original.exists]).toEqual([[], onAndroid]);
  });

  if (onAndroid) {
    test("is copied only when it is wanted, with progress, and a failed copy says why", async () => {
      willPick("0123456789", 10);
      let finish;
      const copy = jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (target) => {
        target.create();
        target.write("0123");
        await new Promise((resolve) => (finish = resolve));
        target.write("0123456789");
      });
      const file = await files.pick();
      expect(copy).not.toHaveBeenCalled();
      const shares = [];
      await file.arrive((share) => shares.push(share) && finish());
      expect(shares).toEqual([0.4, 1]);

      copy.mockRejectedValueOnce(new Error("ENOSPC"));
      await expect((await files.pick()).arrive(() => undefined)).rejects.toThrow("ENOSPC");
    });
  }

  test("is null when the user backs out", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
  });
});
