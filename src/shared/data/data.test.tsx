import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Text } from "react-native";
import { openDatabase } from "@/database/open";
import { operation, query } from "@/ledger/book";
import { setUpBusiness } from "@/ledger/business/setUp";
import { refuse } from "@/ledger/refusal";
import { nodeDriver } from "../../../tools/sqlite/nodeDriver";
import { useLedgerOperation, useLedgerQuery } from ".";
import { BookContext } from "./useBook";

jest.mock("expo-crypto", () => require("node:crypto"));

const shopName = query(async ({ sql }) => (await sql.all("SELECT name FROM business"))[0].name);
const extendName = operation(async ({ sql }, suffix) => {
  await sql.run("UPDATE business SET name = name || ?", [suffix]);
  if (suffix === "!") refuse("nameTaken");
});

async function start(options) {
  const book = { database: await openDatabase(nodeDriver()), today: "2026-03-16" };
  await setUpBusiness(book, {
    name: "Shop",
    baseCurrency: "USD",
    country: "US",
    defaultVat: 0,
    pricesIncludeVat: false,
    language: "en",
    warehouseName: "Main",
    accountName: "Cash",
  });
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  const readList = jest.fn(shopName);
  const form = { save: null };

  renderRouter({
    _layout: () => (
      <QueryClientProvider client={client}>
        <BookContext value={book}>
          <Stack />
        </BookContext>
      </QueryClientProvider>
    ),
    index: function List() {
      return <Text testID="list">{useLedgerQuery(readList).data}</Text>;
    },
    form: function Form() {
      Object.assign(form, { save: useLedgerOperation(extendName, options) });
      return <Text testID="form">{useLedgerQuery(shopName).data}</Text>;
    },
  });
  await shows("list", "Shop");
  act(() => router.push("/form"));
  await shows("form", "Shop");
  return { book, form, readList };
}

const shows = (id, text) => waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text));

test("a double tap saves once, and a changed input or a renewal saves again", async () => {
  const { form } = await start();
  await act(() => Promise.all([form.save.run("a"), form.save.run("a")]));
  await act(() => form.save.run("a"));
  await act(() => form.save.run("b"));
  form.save.renew();
  await act(() => form.save.run("b"));
  await shows("form", "Shopabb");
});

test("a repeatable action saves each time, but once for taps that overlap", async () => {
  const { form } = await start({ repeatable: true });
  await act(() => Promise.all([form.save.run("a"), form.save.run("a")]));
  await act(() => form.save.run("a"));
  await shows("form", "Shopaa");
});

test("a refusal reaches the caller and saves nothing", async () => {
  const { book, form } = await start();
  await act(() => expect(form.save.run("!")).rejects.toMatchObject({ code: "nameTaken" }));
  await waitFor(() => expect(form.save.error).toMatchObject({ code: "nameTaken" }));
  expect(await shopName(book)).toBe("Shop");
});

test("a covered screen reads nothing after a save, and shows it on coming back", async () => {
  const { form, readList } = await start();
  await act(() => form.save.run("a"));
  await shows("form", "Shopa");
  expect(readList).toHaveBeenCalledTimes(1);
  act(() => router.back());
  await shows("list", "Shopa");
});
