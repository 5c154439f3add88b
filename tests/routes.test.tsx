import { readdirSync } from "node:fs";
import { screen } from "expo-router/testing-library";
import { i18n } from "@/shared/i18n";
import { renderApp, ROUTES_FOLDER } from "./support/renderApp";

const FAILURES = ["crashed", "loadFailed", "reloadFailed", "openFailed", "notFound"];

const urls = readdirSync(ROUTES_FOLDER, { recursive: true })
  .map((file) => `/${file.replaceAll("\\", "/")}`)
  .filter((file) => file.endsWith(".tsx") && !/\/[_+]/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "").replace(/\[\w+\]/g, "1") || "/");

test.each(urls)("%s renders on a small book", async (url) => {
  const errors = jest.spyOn(console, "error");
  await renderApp(url, url === "/onboarding" ? async () => {} : undefined);

  expect(screen.queryByTestId("crash")?.props.children).toBeUndefined();
  expect(FAILURES.filter((key) => screen.queryByText(i18n.t(`shell.${key}`)))).toEqual([]);
  expect(screen.getAllByRole("heading").length).toBeGreaterThan(0);
  expect(errors).not.toHaveBeenCalled();
});

test("an unknown link says so", async () => {
  await renderApp("/nowhere/at/all");
  expect(screen.getByText(i18n.t("shell.notFound"))).toBeOnTheScreen();
});

afterEach(() => jest.mocked(console.error).mockRestore?.());
