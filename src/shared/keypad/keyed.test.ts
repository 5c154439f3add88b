import { expect, test } from "vitest";
import { afterKey, readKeyed } from "./keyed";

const press = (keys: string, sign = ".") =>
  keys.split(" ").reduce((text, key) => afterKey(text, key, sign), "");

test.each([
  ["1 2 0 + 8 5 + 4 5", "120+85+45", 250_00],
  ["3 × 1 2 point 5 + 2", "3×12.5+2", 39_50],
  ["1 2 0 +", "120+", 120_00],
  ["+ × 5 + × 2", "5×2", 10_00],
  ["00 0 7 + 00 5", "7+5", 12_00],
  ["point 5 point 0 + point 0 5", "0.50+0.05", 55],
  ["1 00 point 00 erase erase erase erase", "10", 10_00],
  ["1 2 clear", "", null],
])("the keys %s show %s", (keys, text, amount) => {
  expect(press(keys)).toBe(text);
  expect(readKeyed(text, 2, ".")).toBe(amount);
});

test("the point is the app's own sign, so three decimals are never read as thousands", () => {
  expect(press("1 point 2 5 0", ",")).toBe("1,250");
  expect(readKeyed("1,250", 3, ",")).toBe(1250);
  expect(readKeyed("1,255", 2, ",")).toMatchObject({ code: "tooManyDecimals" });
});
