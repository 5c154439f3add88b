import type { Page } from "@playwright/test";
import { expect } from ".";
import { button, field, figure, fill, part, pick, sheet, tap } from "./steps";

const startingWith = (text: string) => new RegExp(`^${text}`);

/** What an owner does, by taps and typing alone. Each errand starts from wherever the last one ended. */
export class Owner {
  constructor(private readonly page: Page) {}

  async setUp(name: string, vat: string, { pricesIncludeVat = false } = {}) {
    const { page } = this;
    await tap(page, "Get started");
    await fill(page, { "Business name": name, "Default VAT": vat });
    if (pricesIncludeVat) await page.getByRole("switch", { name: /My prices include VAT/ }).click();
    await tap(page, "Open my books");
    await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();
  }

  /** Goes back to the tabs, opens one, and follows the rows whose titles are given. */
  async go(tabName: string, ...rows: string[]) {
    const { page } = this;
    const tab = page.getByRole("tab", { name: tabName });
    await expect(async () => {
      if (!(await tab.isVisible())) await button(page, "Back").click({ timeout: 2000 });
      expect(await tab.isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 20_000 });
    await tab.click();
    for (const row of rows) await tap(page, startingWith(row));
  }

  /** Saves a form, and waits until it has closed. */
  async save(label: string | RegExp = "Save") {
    await tap(this.page, label);
    await expect(button(this.page, label)).toHaveCount(0);
  }

  /** Picks an option in the sheet of the field with this label. */
  async choose(label: string, option: string) {
    await tap(this.page, startingWith(`${label}:`));
    await pick(this.page, startingWith(option));
  }

  async chooseCurrency(code: string) {
    await tap(this.page, /^Currency:/);
    await sheet(this.page).getByRole("searchbox").fill(code);
    await pick(this.page, new RegExp(code));
  }

  async chooseContact(label: string, name: string) {
    await tap(this.page, startingWith(label));
    await tap(sheet(this.page), startingWith(name));
  }

  async addBankAccount(fields: Record<string, string>, currency?: string) {
    await this.go("More", "Accounts", "Add account");
    await this.page.getByRole("radio", { name: "Bank" }).click();
    if (currency) await this.chooseCurrency(currency);
    await fill(this.page, fields);
    await this.save();
  }

  /** Fills the cart with products and their quantities, and leaves the sale open. */
  async ringUp(basket: Record<string, string>) {
    const { page } = this;
    await this.go("Today");
    await tap(page, /^(Quick|Next) sale$/);
    for (const [name, qty] of Object.entries(basket)) {
      await tap(page, `Add ${name}`);
      // Goods that are weighed ask at once.
      const weight = field(page, "Weight or sum");
      await expect(weight.or(button(page, startingWith(`Quantity of ${name}:`)))).toBeVisible();
      if (await weight.isVisible()) {
        await weight.fill(qty);
        await tap(sheet(page), startingWith(`${qty} \\D`));
      } else await this.editLine(name, { Quantity: qty });
    }
  }

  async editLine(name: string, fields: Record<string, string>) {
    await tap(this.page, startingWith(`Quantity of ${name}:`));
    await fill(sheet(this.page), fields);
    await this.save("Done");
  }

  async putOnCredit(customer: string) {
    await this.page.getByRole("radio", { name: "Credit" }).click();
    await tap(sheet(this.page), startingWith(customer));
  }

  /** Starts a document with products and their quantities, and leaves the editor open. */
  async write(type: string, customer: string, basket: Record<string, string>) {
    const { page } = this;
    await this.go("Documents", "New document", type);
    await this.chooseContact("Customer:", customer);
    for (const [name, qty] of Object.entries(basket)) {
      await tap(page, "Add products");
      await tap(sheet(page), startingWith(name));
      await tap(page, "Done");
      await this.editLine(name, { Quantity: qty });
    }
  }

  async collect(customer: string, amount: string, account?: string) {
    await this.go("Today", "Collect payment", customer);
    await field(this.page, "Amount").fill(amount);
    if (account) await this.choose("Account", account);
    await this.save(/^Collect \D?\d/);
  }

  async spend(amount: string, category: string, vatRate?: string) {
    await this.go("Today", "Expense");
    await field(this.page, "Amount").fill(amount);
    await this.page.getByRole("checkbox", { name: category }).click();
    if (vatRate) await this.page.getByRole("radio", { name: vatRate }).click();
    await this.save();
  }

  /** Each row, found by its title, shows its text. */
  async seesRows(rows: Record<string, string | RegExp>) {
    for (const [title, text] of Object.entries(rows))
      await expect(button(this.page, startingWith(title))).toContainText(text);
  }

  async seesFigures(figures: Record<string, string>) {
    for (const [caption, value] of Object.entries(figures))
      await expect(figure(this.page, startingWith(caption)).filter({ visible: true })).toHaveText(
        caption + value,
      );
  }

  /** Opens Earnings or VAT, which must show just these results and parts, and just these lines. */
  async seesReport(name: string, figures: string[], lines: string[]) {
    const { page } = this;
    await this.go("More", "Reports", name);
    await expect(page.getByRole("group").filter({ visible: true })).toHaveText(figures);
    await expect(button(page, /\d\.\d\d/)).toContainText(lines);
    await expect(button(page, /\d\.\d\d/)).toHaveCount(lines.length);
  }

  /** On Collections: not due, 0–30, 30–60 and 60+. */
  async seesAging(...amounts: [string, string, string, string]) {
    for (const [at, bucket] of ["Not due", "0–30 days", "30–60 days", "60+ days"].entries())
      await expect(
        this.page.getByRole("radio", { name: `${bucket} ${amounts[at]}`, exact: true }),
      ).toBeVisible();
  }

  async seesDocument(text: string | RegExp) {
    await expect(part(this.page, "overview")).toContainText(text);
  }

  async checksBooks() {
    await this.go("More", "Check my books", "Check now");
    await expect(this.page.getByText("Everything adds up")).toBeVisible();
  }
}
