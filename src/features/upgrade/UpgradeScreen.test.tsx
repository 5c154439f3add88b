import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { billing } from "@/services/billing";
import { BillingError } from "@/services/billing/types";
import { renderApp, settle } from "../../../tests/support/renderApp";

jest.mock("@/services/billing", () => ({ billing: require("@/services/billing/fake").createFakeBilling() }));

const UNAVAILABLE = "Store unavailable, try later.";
const isPro = () => screen.queryByRole("heading", { name: "Pro is active" }) !== null;

async function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await settle();
}

beforeEach(() => Object.assign(billing, { outcome: "succeed", owned: false }));

test("a purchase that outlasts the time limit is started once, and still unlocks", async () => {
  const answers = [];
  jest.spyOn(billing, "purchase").mockImplementationOnce(() => new Promise((answer) => answers.push(answer)));
  await renderApp("/upgrade");
  await press(/Get Pro/);
  await press(/Get Pro/);
  expect(billing.purchase).toHaveBeenCalledTimes(1);

  await settle(14_000);
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  await settle(1_000);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

  answers[0]({ ok: true });
  await settle();
  expect(isPro()).toBe(true);
});

test("a pending purchase unlocks when the app comes forward", async () => {
  jest.spyOn(billing, "purchase").mockRejectedValueOnce(new BillingError("pending"));
  jest.mocked(AppState.addEventListener).mockClear();
  await renderApp("/upgrade");
  await press(/Get Pro/);
  expect(screen.getByText(/Your payment is pending/)).toBeOnTheScreen();

  billing.owned = true;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")));
  await settle();
  expect(isPro()).toBe(true);
});

test("a price that never comes can be asked for again, and an earlier purchase restored", async () => {
  billing.outcome = "hang";
  await renderApp("/upgrade");
  await settle(15_000);
  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();

  billing.outcome = "succeed";
  await press("Try again");
  expect(screen.getByText("Get Pro for 9.99 (fake store)")).toBeOnTheScreen();

  await press(/Restore purchase/);
  expect(screen.getByText("This store account has not bought Pro.")).toBeOnTheScreen();
  billing.owned = true;
  await press(/Restore purchase/);
  expect(isPro()).toBe(true);
});
