import { screen } from "expo-router/testing-library";
import { i18n } from "@/shared/i18n";
import { renderApp } from "./support/renderApp";
import { everyRoute } from "./support/routes";

const FAILURES = ["crashed", "loadFailed", "reloadFailed", "openFailed", "notFound"];

test.each(everyRoute())("%s renders on a small book", async (url) => {
  const logs = ["error", "warn"].map((level) => jest.spyOn(console, level));
  await renderApp(url, url === "/onboarding" ? async () => {} : undefined);

  expect(screen.queryByTestId("crash")?.props.children).toBeUndefined();
  expect(FAILURES.filter((key) => screen.queryByText(i18n.t(`shell.${key}`)))).toEqual([]);
  expect(screen.getAllByRole("heading").length).toBeGreaterThan(0);
  for (const log of logs) expect(log).not.toHaveBeenCalled();
});

test("an unknown link says so", async () => {
  await renderApp("/nowhere/at/all");
  expect(screen.getByText(i18n.t("shell.notFound"))).toBeOnTheScreen();
});

afterEach(() => [console.error, console.warn].forEach((log) => jest.mocked(log).mockRestore?.()));
