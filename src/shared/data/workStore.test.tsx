import { z } from "zod";
import { recordSale } from "@/ledger/documents/sale";
import { CASH, linesFor, newBook } from "../../../tests/support/book";
import { createWorkStore } from "./workStore";

const KIND = { kind: "work", schema: z.object({ amount: z.number() }), blank: { amount: 0 } };

test("a screen that comes back shows what another did with the same work, and its next save counts", async () => {
  const book = await newBook();
  const written = () => new Promise((resolve) => setTimeout(resolve));
  async function open() {
    const store = createWorkStore(book, KIND, { onWritten() {}, onFailed() {} });
    await store.getState().load();
    return store.getState;
  }
  const save = ({ content, token }) =>
    recordSale(book, { accountId: CASH, lines: linesFor(content.amount) }, token);

  const under = await open();
  under().change(() => ({ amount: 100 }));
  await written();
  const over = await open();
  over().change(() => ({ amount: 200 }));
  await written();
  await under().load();
  expect(under().content).toEqual({ amount: 200 });

  await save(over());
  await under().load();
  expect(under().content).toBe(KIND.blank);
  under().change(() => ({ amount: 300 }));
  expect(await save(under())).toMatchObject({ number: "INV-2026-0002", total: 300 });
});
