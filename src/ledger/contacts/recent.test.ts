import { expect, test } from "vitest";
import { linesFor, newBook } from "../../../tests/support/book";
import { recordSale } from "../documents/sale";
import { addContact, archiveContact } from "./operations";
import { recentContacts } from "./recent";

test("recent contacts come latest first, once each, on their own side and not archived", async () => {
  const book = await newBook();
  const ann = await addContact(book, { name: "Ann" });
  const bob = await addContact(book, { name: "Bob" });
  const cy = await addContact(book, { name: "Cy" });
  await addContact(book, { name: "Never bought" });
  for (const contactId of [ann, bob, cy, ann]) await recordSale(book, { contactId, lines: linesFor(10_00) });
  await archiveContact(book, { id: cy, archived: true });

  expect(await recentContacts(book, "sale")).toMatchObject([
    { name: "Ann", receivable: 20_00 },
    { name: "Bob", receivable: 10_00 },
  ]);
  expect(await recentContacts(book, "purchase")).toEqual([]);
  expect(await recentContacts(book, null)).toHaveLength(2);
});
