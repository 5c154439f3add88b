import type { Page } from "@playwright/test";

/**
 * Counts the components that React renders, through the hook that it offers its own tools. Call it before the app
 * opens. It gives a function that runs an action, and says how many rendered until the page was quiet again.
 */
export async function watchRenders(page: Page): Promise<(action: () => Promise<void>) => Promise<number>> {
  await page.addInitScript(() => {
    const watched = { rendered: 0, at: 0 };
    // React marks a fiber that did work with its lowest flag, and shares the children of one that it skipped.
    function count(fiber): void {
      for (let each = fiber; each; each = each.sibling) {
        if (typeof each.type !== "string" && each.type !== null && each.flags & 1) watched.rendered++;
        if (each.child !== each.alternate?.child) count(each.child);
      }
    }
    Object.assign(window, {
      watched,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot(_, root) {
          watched.at = performance.now();
          count(root.current);
        },
      },
    });
  });
  const quiet = () => page.waitForFunction("performance.now() - watched.at > 300", null, { polling: 50 });
  return async (action) => {
    await quiet();
    await page.evaluate("watched.rendered = 0");
    await action();
    await quiet();
    return page.evaluate("watched.rendered");
  };
}
