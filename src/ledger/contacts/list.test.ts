import { describe, expect, test } from "vitest";
import { newBook } from "../../../tests/support/book";
import { allRows } from "../../../tests/support/pages";
import { likelyDuplicate } from "./duplicates";
import { CONTACT_SORTS, listContacts, type ContactListing } from "./list";
import { addContact, archiveContact } from "./operations";

const owing = (amount: number, date?: string) => [{ side: "sale" as const, amount, date }];

describe("the contact list", () => {
  test("sorts by name, amount and lateness, and keeps sides and archived contacts apart", async () => {
    const book = await newBook("2026-06-30");
    await addContact(book, { name: "zoe", openingBalances: owing(900, "2026-06-20") });
    await addContact(book, { name: "Émile", type: "both", openingBalances: owing(100, "2026-01-01") });
    await addContact(book, { name: "Ann" });
    await addContact(book, { name: "Bob", openingBalances: owing(-5000) });
    await addContact(book, { name: "Yuki", currency: "JPY", openingBalances: owing(70_000) });
    await addContact(book, { name: "Mill", type: "supplier" });
    await archiveContact(book, { id: await addContact(book, { name: "Gone" }), archived: true });
    const names = async (listing: Partial<ContactListing>) =>
      (await allRows(book, listContacts, { side: "sale", sort: "name", ...listing })).map(({ name }) => name);

    expect(await names({})).toEqual(["Ann", "Bob", "Émile", "Yuki", "zoe"]);
    expect(await names({ sort: "amount" })).toEqual(["zoe", "Émile", "Yuki", "Bob", "Ann"]);
    expect(await names({ sort: "lateness" })).toEqual(["Émile", "zoe", "Yuki", "Ann", "Bob"]);
    expect(await names({ side: "purchase" })).toEqual(["Émile", "Mill"]);
    expect(await names({ archived: true })).toEqual(["Gone"]);
    expect(await names({ text: "emi" })).toEqual(["Émile"]);
  });

  test.each(CONTACT_SORTS)("by %s gives each contact once across pages, with ties", async (sort) => {
    const book = await newBook();
    for (let at = 0; at < 75; at++)
      await addContact(book, { name: `Same ${at % 2}`, openingBalances: at % 3 ? owing(at % 3) : [] });
    const ids = (await allRows(book, listContacts, { side: "sale", sort })).map(({ id }) => id);
    expect(ids.sort((a, b) => a - b)).toEqual(Array.from({ length: 75 }, (_, at) => at + 1));
  });
});

test.each([
  ["lee, ANN", "", true],
  ["Ánn  Lee", "", true],
  ["Someone", "+44 7400-123456", true],
  ["", "٠٧٤٠٠١٢٣٤٥٦", true],
  ["Ann", "", false],
  ["Ann Leeson", "07400 999999", false],
  ["", "", false],
])("a new %j with the phone %j looks like Ann Lee: %s", async (name, phone, alike) => {
  const book = await newBook();
  const id = await addContact(book, { name: "Ann Lee", phone: "07400 123456" });
  expect((await likelyDuplicate(book, { name, phone }))?.id).toBe(alike ? id : undefined);
  expect(await likelyDuplicate(book, { name, phone, exceptId: id })).toBeNull();
});
