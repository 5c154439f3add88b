import { findChromium } from "../../tools/chromium";

/** A page lives for seconds, so optimising its JavaScript costs more than it saves. */
const NO_OPTIMISER = "--js-flags=--max-opt=1 --no-flush-bytecode";

export const launchOptions = (...args: string[]) => ({
  executablePath: findChromium(),
  args: [NO_OPTIMISER, "--disable-gpu", ...args],
});
