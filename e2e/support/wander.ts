import { errors, expect, type Page } from "@playwright/test";
import { Dice } from "../../tools/ledger/dice";
import { everyRoute } from "../../tests/support/routes";
import { booksOf, doubleTap, watchDatabase } from "./doubleTap";
import { settle } from "./layout";

const WORDS = [
  "Ann",
  "Rice",
  "Tea",
  "Zoë 😀",
  "متجر",
  " ",
  "",
  "' OR 1=1 --",
  '<b>"x"</b>',
  "%_\\",
  "{{count}}",
];
const ODD_NUMBERS = [
  "0",
  "-5",
  "1,234.5",
  "0.0001",
  "1e9",
  "٣٫٥",
  "999999999999",
  "9".repeat(30),
  ".",
  "abc",
];
const FAILURES = /This screen ran into a problem|could not be (loaded|reloaded|saved|opened)|leads nowhere/;
/** Marks of a value or a string that never arrived. */
const LEAKS = /\bNaN\b|\bundefined\b|\[object |Invalid Date|\{\{(?!count\}\})/;
/** The walk reads English, and cannot answer the browser's own dialogs for printing and calling. */
const AVOIDED = /^Language|^Print|^Call$|^SMS$/;

interface Control {
  name: string;
  kind: "tap" | "words" | "number" | "date";
  /** The last button of a screen or a sheet is the one that saves. */
  isLast: boolean;
}

const CONTROLS =
  ":is([role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea)" +
  ":not([aria-disabled=true], [type=file], [aria-hidden=true] *)";

async function controlsOf(page: Page) {
  const dialogs = page.getByRole("dialog");
  const top = (await dialogs.count()) > 0 ? dialogs.last() : page.locator("body");
  const all = top.locator(CONTROLS).filter({ visible: true });
  const controls = await all.evaluateAll((elements) =>
    elements.map((element, at): Control => {
      const { type, inputMode } = element as HTMLInputElement;
      const typed = type === "date" ? "date" : /decimal|numeric/.test(inputMode) ? "number" : "words";
      return {
        name: (element.ariaLabel ?? element.textContent).replace(/[\p{Co}]/gu, "").slice(0, 60),
        kind: element.matches("textarea, input:not([type=checkbox])") ? typed : "tap",
        isLast: at === elements.length - 1,
      };
    }),
  );
  return controls.map((control, at) => ({ ...control, locator: all.nth(at) }));
}

/** The screen has not failed, shows no broken value, and offers a way out. */
export async function expectHealthy(page: Page, context: string): Promise<void> {
  const text = await page.locator("body").innerText();
  expect(text.match(FAILURES)?.input, context).toBeUndefined();
  expect(text.match(LEAKS)?.input, context).toBeUndefined();
  const exits = page.locator("[role=tab], [aria-label=Back], [role=dialog] [role=button]");
  await expect(exits.filter({ visible: true }).first(), `a way out. ${context}`).toBeVisible();
}

function textFor(dice: Dice, kind: Control["kind"]): string {
  if (kind === "date") return dice.pick(["2026-03-01", "2026-03-16", "2026-04-30", "1999-12-31", ""]);
  if (kind === "number") return dice.chance(0.75) ? String(dice.between(1, 60)) : dice.pick(ODD_NUMBERS);
  return dice.chance(0.05) ? "W".repeat(300) : dice.pick(WORDS);
}

/** Does one thing that a hurried person might, and says what it was. */
async function act(page: Page, dice: Dice, used: Map<string, number>): Promise<string> {
  const roll = dice.fraction();
  if (roll < 0.015) return page.reload().then(() => "reload");
  if (roll < 0.04) return page.goto(dice.pick(everyRoute())).then(() => "open a link");
  if (roll < 0.06) return page.keyboard.press("Escape").then(() => "Escape");
  if (roll < 0.1) {
    // Only within this start of the app: further back lie other pages.
    await page.evaluate(() => {
      const before = navigation.entries()[navigation.currentEntry!.index - 1];
      if (before?.sameDocument) history.back();
    });
    return "browser's Back";
  }

  const controls = (await controlsOf(page)).filter(({ name }) => !AVOIDED.test(name));
  // The least used of a few, which draws the walk to what it has not tried.
  const usesOf = ({ name }: Control) => used.get(name) ?? 0;
  const [fresh] = [1, 2, 3].map(() => dice.pick(controls)).sort((a, b) => usesOf(a) - usesOf(b));
  const control = (dice.chance(0.2) && controls.find(({ isLast }) => isLast)) || fresh;
  const { name, kind, locator } = control;
  used.set(name, usesOf(control) + 1);

  // A control can go between being chosen and being touched, as a toast does.
  if (kind !== "tap") {
    const text = textFor(dice, kind);
    const did = `type "${text.slice(0, 30)}" in "${name}"`;
    return locator.fill(text, { timeout: 1_000, force: true }).then(
      () => did,
      () => `missed: ${did}`,
    );
  }

  const from = page.url();
  const afterOne = await doubleTap(page, locator, { between: () => booksOf(page), timeout: 2_000 }).catch(
    missed,
  );
  if (!afterOne) return `missed: tap "${name}"`;
  await settle(page);
  expect(await booksOf(page), `the books after a second tap on "${name}" at ${from}`).toEqual(afterOne);
  return `double tap "${name}"`;
}

function missed(error: unknown): undefined {
  if (!(error instanceof errors.TimeoutError)) throw error;
}

/** Walks over the screens, and checks each. A failure lists the steps that led to it. */
export async function wander(page: Page, seed: number, steps: number): Promise<void> {
  const dice = new Dice(seed);
  const used = new Map<string, number>();
  const trail: string[] = [];
  page.on("dialog", (question) => void question.accept());
  page.on("filechooser", (chooser) => void chooser.setFiles("package.json"));
  // WhatsApp is another app.
  await page.addInitScript(() => (window.open = () => null));
  await watchDatabase(page);
  await page.reload();
  await settle(page);

  for (let step = 1; step <= steps; step++) {
    const from = page.url().replace(/^.*?\/\/[^/]*/, "");
    trail.push(`${step} ${from}: ${await act(page, dice, used)}`);
    if (process.env.WALK_LOG) console.log(trail.at(-1));
    await settle(page);
    await expectHealthy(page, `After:\n${trail.slice(-15).join("\n")}`);
  }
  expect(trail.filter((step) => step.includes(": missed: ")).length, "misses").toBeLessThan(steps / 10);
}
