import { addProduct } from "@/ledger/products/operations";
import { expect, expectAccessible, openApp, test } from "./support";
import { launchOptions } from "./support/browser";
import { cameraShowing } from "./support/camera";
import { figure } from "./support/steps";

const CODE = "5901234123457";
const TEA = { name: "Green tea", barcode: CODE, salePrice: "450", openingStock: { qty: 10_000 } };

const answering = (answer: "allow" | "deny") =>
  test.extend({
    launchOptions: launchOptions(...cameraShowing(CODE), `--use-fake-ui-for-media-stream=${answer}`),
  });
const [withCamera, withoutCamera] = [answering("allow"), answering("deny")];

withCamera(
  "an EAN-13 picture is scanned into a sale, and counts once while it is held in view",
  async ({ page }) => {
    const decoders = [];
    page.on("request", (request) => /zxing/.test(request.url()) && decoders.push(request.url()));
    const id = await openApp(page, { route: "/sale", prepare: (book) => addProduct(book, TEA) });
    expect(decoders).toEqual([]);

    await page.getByRole("button", { name: "Scan" }).click();
    const scanner = page.getByRole("dialog", { name: "Scan a code" });
    await expect(scanner.getByText("Green tea")).toBeVisible({ timeout: 30_000 });
    await scanner.getByRole("button", { name: "Turn the torch on" }).click();
    await expect(scanner.getByRole("button", { name: "Turn the torch off" })).toBeVisible();
    // The label stays in view for several more frames.
    await page.waitForTimeout(2500);
    await scanner.getByRole("button", { name: "Done" }).click();
    expect(decoders).toHaveLength(1);

    await page.getByRole("button", { name: /Save sale/ }).click();
    await expect(page.getByRole("status")).toContainText("$4.50");
    await page.goto(`/products/${id}`);
    await expect(figure(page, "In stock")).toHaveText("In stock9");
  },
);

withCamera(
  "an unknown code creates its product, and a scan fills a barcode that must be unique",
  async ({ page }) => {
    await openApp(page, { route: "/products" });
    await page.getByRole("button", { name: "Scan" }).click();
    await page.getByRole("button", { name: "Create product with this code" }).click({ timeout: 30_000 });
    await expect(page.getByRole("textbox", { name: "Barcode", exact: true })).toHaveValue(CODE);
    await page.getByRole("textbox", { name: "Name", exact: true }).fill("Green tea");
    await page.getByRole("button", { name: "Save and add another" }).click();
    await expect(page.getByRole("textbox", { name: "Barcode", exact: true })).toHaveValue("");

    await page.getByRole("textbox", { name: "Name", exact: true }).fill("Black tea");
    await page.getByRole("button", { name: "Scan" }).click();
    await expect(page.getByRole("textbox", { name: "Barcode", exact: true })).toHaveValue(CODE);
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await expect(page.getByText("This barcode already belongs to Green tea.")).toBeVisible();
  },
);

withoutCamera(
  "acceptance check 9: with the camera denied, the scanner explains and takes the code by hand",
  async ({ page }) => {
    await openApp(page, { route: "/products", prepare: (book) => addProduct(book, TEA) });
    await page.getByRole("button", { name: "Scan" }).click();
    await expect(page.getByText("The camera is not allowed")).toBeVisible();
    await expectAccessible(page);
    await page.getByRole("textbox", { name: "Type the code" }).fill(CODE);
    await page.getByRole("button", { name: "Use this code" }).click();
    await expect(page.getByRole("heading", { name: "Green tea" })).toBeVisible();
  },
);
