import type { Haptics } from "./types";

// A browser can only buzz the whole phone, which is too much for a tap.
export const haptics: Haptics = { tick() {}, success() {}, failure() {} };
