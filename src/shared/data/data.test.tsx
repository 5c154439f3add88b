import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Text } from "react-native";
import { create } from "zustand";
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

test("a read that drops its data for a new input keeps it over midnight", async () => {
  const database = await openDatabase(nodeDriver());
  const echo = query(async ({ today }, input) => `${input} ${today}`);
  const client = new QueryClient();
  const useSetting = create(() => ({ today: "2026-03-16", input: "Ann" }));
  const seen = new Set();
  renderRouter({
    _layout: function Layout() {
      return (
        <QueryClientProvider client={client}>
          <BookContext value={{ database, today: useSetting().today }}>
            <Stack />
          </BookContext>
        </QueryClientProvider>
      );
    },
    index: function Read() {
      const { data } = useLedgerQuery(echo, useSetting().input, { keepPrevious: false });
      seen.add(data);
      return <Text testID="read">{data}</Text>;
    },
  });
  await shows("read", "Ann 2026-03-16");
  seen.clear();
  act(() => useSetting.setState({ today: "2026-03-17" }));
  await shows("read", "Ann 2026-03-17");
  expect(seen).not.toContain(undefined);
  act(() => useSetting.setState({ input: "Bob" }));
  await shows("read", "Bob 2026-03-17");
  expect(seen).toContain(undefined);
});
