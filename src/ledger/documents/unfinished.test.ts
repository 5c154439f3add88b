import { expect, test } from "vitest";
import { linesFor, newBook } from "../../../tests/support/book";
import { addContact } from "../contacts/operations";
import { keepWork, keptWork } from "../work/unfinished";
import { createDocument, deleteDocument } from "./operations";
import { editedDocumentWork, newDocumentWork, unfinishedDocuments } from "./unfinished";

const KIND = { type: "order", side: "purchase" };

test("typed work is listed until it is saved", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const content = { ...KIND, contactId, lines: linesFor(1_00) };
  await keepWork(book, { kind: "cart", token: "a", content });
  await keepWork(book, { ...newDocumentWork("purchase order"), token: "b", content });
  expect(await unfinishedDocuments(book)).toMatchObject([
    { ...KIND, key: "purchase order", contactName: "Mill", lineCount: 1 },
  ]);
  await createDocument(book, content, "b");
  expect(await unfinishedDocuments(book)).toEqual([]);
});

test("a deleted draft's unsaved changes do not pass to the next document", async () => {
  const book = await newBook();
  const contactId = await addContact(book, { name: "Mill", type: "supplier" });
  const id = await createDocument(book, { ...KIND, contactId, lines: linesFor(1_00), draft: true });
  await keepWork(book, { ...editedDocumentWork(id), token: "a", content: {} });
  await deleteDocument(book, id);
  expect(await keptWork(book, editedDocumentWork(id))).toBeNull();
});
