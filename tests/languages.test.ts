import { describe, expect, test } from "vitest";
import { documentPage } from "@/shared/business/papers/documentPage";
import { documentText } from "@/shared/business/papers/documentText";
import { businessDetails } from "@/ledger/business/queries";
import { documentView } from "@/ledger/documents/view";
import { addProduct } from "@/ledger/products/operations";
import { dailyAlertOf } from "@/shared/business/alerts/dailyAlert";
import { errorMessage } from "@/shared/i18n/errorMessage";
import { LANGUAGES } from "@/shared/i18n/languages";
import { i18n, setLanguage, translatorFor } from "@/shared/i18n/translator";
import { renderPage } from "@/shared/print/renderPage";
import { newBook } from "./support/book";
import { addDebtor } from "./support/debtors";

describe.each(LANGUAGES)("in %s", (language) => {
  const written = (key) => i18n.getResource(language, "translation", key);

  test("the sample shop has no name twice, which the ledger would refuse", async () => {
    await translatorFor(language);
    const names = [
      written("onboarding.firstWarehouse"),
      written("accounts.kinds.cash"),
      ...Object.values(written("sample.names")),
    ];
    expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(names.length);
  });

  test("a refusal follows the screens", async () => {
    const book = await newBook();
    await addProduct(book, { name: "Tea", barcode: "1" });
    const refusal = await addProduct(book, { name: "Oil", barcode: "1" }).catch((error) => error);
    await setLanguage(language);
    expect(errorMessage(i18n.t, refusal)).toContain(
      written("refusals.barcodeTaken").replace("{{name}}", "Tea"),
    );
  });

  test("the daily alert and a shared invoice do not depend on the screens", async () => {
    await setLanguage("en");
    const book = await newBook("2026-01-15", { language });
    await addDebtor(book, { name: "Ann" }, 100_00, 5);
    expect(await dailyAlertOf(book)).toMatchObject({
      title: written("alerts.titles.overdue"),
      channelName: written("alerts.channel"),
    });

    const translator = await translatorFor(language);
    const invoice = [await documentView(book, 1), await businessDetails(book), translator];
    const html = renderPage(documentPage(...invoice), translator);
    expect(html).toContain(`lang="${language}" dir="${translator.textFlow}"`);
    for (const shared of [html, documentText(...invoice)]) {
      expect(shared).toContain(written("documents.kinds.sale.invoice"));
      expect(shared).not.toContain("{{");
    }
  });
});
