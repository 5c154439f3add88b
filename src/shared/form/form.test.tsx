import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { z } from "zod";
import { Refusal } from "@/ledger/refusal";
import { Button } from "../components";
import { setLanguage } from "../i18n";
import { DateField, FormError, MoneyField, QuantityInput, rules, useAppForm } from ".";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props) => require("react").createElement("View", { ...props, testID: "calendar" }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const schema = z.object({
  amount: rules.money("positive"),
  fee: rules.money("signed").nullable(),
  date: rules.date(),
});

function Payment({ save, currency = "EUR" }) {
  const form = useAppForm(schema, { amount: null, fee: null, date: "2026-01-05" });
  return (
    <SafeAreaProvider
      initialMetrics={{
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 0, bottom: 0, left: 0, right: 0 },
      }}
    >
      <MoneyField form={form} name="amount" label="Amount" currency={currency} />
      <MoneyField form={form} name="fee" label="Fee" currency={currency} signed />
      <DateField form={form} name="date" label="Date" max="2026-01-31" />
      <FormError form={form} />
      <Button label="All" onPress={() => form.setValue("amount", 5000)} />
      <Button label="Save" onPress={form.submit(save)} />
    </SafeAreaProvider>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
const shown = (label) => screen.getByLabelText(label).props.value;
async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await act(async () => fireEvent(screen.getByLabelText(label), "blur"));
}

afterEach(() => jest.restoreAllMocks());

test("a field shows what it understood, and the form gives whole units", async () => {
  const save = jest.fn();
  render(<Payment save={save} />);
  await type("Amount", "€ 1.234,5");
  await type("Fee", "2");
  await press("Switch between plus and minus");
  await press("Save");
  expect(shown("Amount")).toBe("1234.50");
  expect(save).toHaveBeenCalledWith({ amount: 123450, fee: -200, date: "2026-01-05" });
});

test("unreadable text in an optional field stops the save, and is not taken for empty", async () => {
  const save = jest.fn();
  render(<Payment save={save} />);
  await type("Fee", "1.255");
  await press("Save");
  expect(screen.getByText("Fill this in.")).toBeTruthy();
  await type("Amount", "12abc");
  await press("All");
  await press("Save");
  expect([shown("Amount"), shown("Fee")]).toEqual(["50.00", "1.255"]);
  expect(screen.getByText("Too many decimals. The most allowed is 2.")).toBeTruthy();
  expect(save).not.toHaveBeenCalled();
});

test("a sum shows its result while it is typed, and gives way to it", async () => {
  const save = jest.fn();
  render(<Payment save={save} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Amount"), "3×12.50+4"));
  expect(screen.getByText("= 41.50")).toBeTruthy();
  await act(async () => fireEvent.changeText(screen.getByLabelText("Fee"), "120+85"));
  await press("Switch between plus and minus");
  await act(async () => fireEvent(screen.getByLabelText("Amount"), "blur"));
  await press("Save");
  expect([shown("Amount"), shown("Fee")]).toEqual(["41.50", "-205.00"]);
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ amount: 4150, fee: -20_500 }));
});

test("a barcode is no quantity", async () => {
  const onChange = jest.fn();
  render(<QuantityInput label="Stock" value={null} onChange={onChange} />);
  await type("Stock", "042563008123");
  expect(screen.getByText(/looks like a barcode/)).toBeTruthy();
  expect(onChange).toHaveBeenLastCalledWith(null);
});

describe("in German on an English phone", () => {
  beforeAll(() => setLanguage("de"));
  afterAll(() => act(() => setLanguage("en")));

  test("1.250 is not saved until the owner says which number it is", async () => {
    const save = jest.fn();
    render(<Payment save={save} />);
    await type("Amount", "9.99");
    await type("Fee", "1.250");
    await press("Save");
    expect(save).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "1,25" })).toBeTruthy();
    await press("1250,00");
    await press("Save");
    expect([shown("Amount"), shown("Fee")]).toEqual(["9,99", "1250,00"]);
    expect(save).toHaveBeenCalledWith(expect.objectContaining({ amount: 999, fee: 125_000 }));
  });

  test("what the field wrote itself is not asked about", async () => {
    const save = jest.fn();
    render(<Payment save={save} currency="KWD" />);
    await type("Amount", "1.25");
    await type("Fee", "1.25");
    await press(/Plus und Minus/);
    expect(shown("Fee")).toBe("-1,250");
    await act(async () => screen.rerender(<Payment save={save} currency="EUR" />));
    await press("Save");
    expect(save).toHaveBeenCalledWith(expect.objectContaining({ amount: 125, fee: -125 }));
  });
});

test("a typed amount keeps its meaning when the currency changes", async () => {
  const save = jest.fn();
  render(<Payment save={save} />);
  await type("Amount", "12");
  screen.rerender(<Payment save={save} currency="JPY" />);
  await press("Save");
  expect(save).toHaveBeenCalledWith(expect.objectContaining({ amount: 12 }));
});

test.each([
  [new Refusal("paidAboveTotal", { field: "amount" }), /cannot be more than the total/, true],
  [new Refusal("accountRequired", { field: "accountId" }), /Choose an account/, false],
  [new Error("disk I/O error"), /Nothing was lost/, false],
])("%s is shown, and the save can be tried again", async (failure, message, besideField) => {
  const save = jest.fn().mockRejectedValueOnce(failure);
  render(<Payment save={save} />);
  await type("Amount", "5");
  await press("Save");
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.getByLabelText("Amount").props["aria-invalid"]).toBe(besideField);
  await press("Save");
  expect(screen.queryByText(message)).toBeNull();
  expect(save).toHaveBeenNthCalledWith(2, expect.objectContaining({ amount: 500 }));
});

test("Android's date dialog gives the local day", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  render(<Payment save={jest.fn()} />);
  await press("Date: Jan 5, 2026");
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect([dialog.value.getDate(), dialog.maximumDate.getDate()]).toEqual([5, 31]);
  await act(async () => dialog.onValueChange({}, new Date(2026, 0, 9, 23, 59)));
  expect(screen.getByText("Jan 9, 2026")).toBeTruthy();
});

test("iOS's calendar sets the date on Done", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  render(<Payment save={jest.fn()} />);
  await press("Date: Jan 5, 2026");
  expect(screen.getByTestId("calendar").props.locale).toContain("calendar=gregorian");
  fireEvent(screen.getByTestId("calendar"), "valueChange", {}, new Date(2026, 0, 9, 0, 1));
  await press("Done");
  expect(screen.getByText("Jan 9, 2026")).toBeTruthy();
});

test("an amount that was filled in keeps its meaning when the currency changes", async () => {
  const save = jest.fn();
  render(<Payment save={save} />);
  await press("All");
  for (const [currency, text, amount] of [
    ["JPY", "50", 50],
    ["KWD", "50.000", 50_000],
    ["EUR", "50.00", 5000],
  ]) {
    await act(async () => screen.rerender(<Payment save={save} currency={currency} />));
    await press("Save");
    expect([shown("Amount"), save.mock.lastCall[0].amount]).toEqual([text, amount]);
  }
});
