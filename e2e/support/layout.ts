import { expect, type Page } from "@playwright/test";
import { screenIsReady } from "../../tools/browser/ready";

/** Opens a route as the browser's history would, which is much quicker than starting the app again. */
export async function visit(page: Page, route: string): Promise<void> {
  await page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, route);
  await settle(page);
  await expect(page.getByRole("dialog", { name: "Leave without saving?" }), route).toBeHidden();
}

/** Waits until the page has stopped changing. */
export async function settle(page: Page): Promise<void> {
  await page.evaluate(
    () =>
      new Promise<void>((still) => {
        const changes = new MutationObserver(wait);
        const patience = setTimeout(done, 1500);
        let quiet: ReturnType<typeof setTimeout>;
        function wait() {
          clearTimeout(quiet);
          quiet = setTimeout(done, 60);
        }
        function done() {
          changes.disconnect();
          clearTimeout(patience);
          still();
        }
        changes.observe(document.body, { subtree: true, childList: true, characterData: true });
        requestAnimationFrame(wait);
      }),
  );
  await screenIsReady(page);
}

/** A text longer than `long` may end in an ellipsis, where its first `readable` characters show. */
const NAMES = { long: 40, readable: 14 };

/**
 * Describes each text on screen that leaves its box or the screen, is cut short, or has shrunk past reading.
 */
export function findOverflow(page: Page): Promise<string[]> {
  return page.evaluate(({ long, readable }) => {
    const SLACK = 1.5;
    const SMALLEST_TYPE = 9;
    const faults: string[] = [];
    const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
    if (document.documentElement.scrollWidth > innerWidth) faults.push("The page scrolls sideways");

    // Word by word, since the space at the end of a line hangs outside its box.
    function boxOf(node: Text, characters: number) {
      const words = [...node.data.slice(0, characters).matchAll(/\S+/g)].map(({ index, 0: word }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getBoundingClientRect();
      });
      return {
        left: Math.min(...words.map(({ left }) => left)),
        right: Math.max(...words.map(({ right }) => right)),
        bottom: Math.max(...words.map(({ bottom }) => bottom)),
      };
    }

    function faultOf(node: Text, holder: HTMLElement) {
      const style = getComputedStyle(holder);
      if (parseFloat(style.fontSize) * Number(style.zoom) < SMALLEST_TYPE) return "too small";
      const isName = style.textOverflow === "ellipsis" && node.length > long;
      const text = boxOf(node, isName ? readable : node.length);
      for (let box: HTMLElement | null = holder; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        if (display === "inline" || display === "contents") continue;
        if (/auto|scroll/.test(overflowX)) return;
        const { left, right, bottom } = box.getBoundingClientRect();
        if (text.left < left - SLACK || text.right > right + SLACK) return "too wide";
        if (/auto|scroll/.test(overflowY)) return;
        const middleOfLastLine = text.bottom - parseFloat(style.fontSize) / 2;
        if (overflowY !== "visible" && middleOfLastLine > bottom) return "cut off";
      }
    }

    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode as Text;
      const holder = node.parentElement!;
      if (!node.data.trim() || !holder.checkVisibility() || holder.closest("[aria-hidden=true]")) continue;
      const fault = faultOf(node, holder);
      if (fault) faults.push(`${fault}: ${node.data}`);
    }
    for (const field of root.querySelectorAll<HTMLInputElement>("input[inputmode=decimal]")) {
      if (field.scrollWidth > field.clientWidth + SLACK)
        faults.push(`too wide for its field: ${field.value}`);
    }
    return faults;
  }, NAMES);
}

/** Goes on after a fault, so that one run names them all. */
export async function expectNothingCutOff(page: Page): Promise<void> {
  expect.soft(await findOverflow(page), page.url()).toEqual([]);
}
