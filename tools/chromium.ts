import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** `CHROMIUM_PATH`, or a Chromium on the PATH. With neither, Playwright uses its own download. */
export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
}
