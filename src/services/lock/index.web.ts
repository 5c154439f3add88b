import type { ScreenLock } from "./types";

export const screenLock: ScreenLock | null = null;
