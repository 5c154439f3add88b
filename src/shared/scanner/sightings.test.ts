import { expect, test } from "vitest";
import { watchSightings } from "./sightings";

test("a code held in view counts once, however long it is held", () => {
  const isNew = watchSightings();
  const frames = Array.from({ length: 40 }, (_, frame) => isNew("5901234123457", frame * 500));
  expect(frames.filter(Boolean)).toHaveLength(1);
});

test("a code counts again after it has left the view", () => {
  const isNew = watchSightings();
  expect([isNew("A1", 0), isNew("A1", 300), isNew("A1", 2500)]).toEqual([true, false, true]);
});

test("two codes in view together count once each, and a UPC label read both ways is one code", () => {
  const isNew = watchSightings();
  const seen = ["042563008123", "B2", "0042563008123", "B2"].map((code, at) => isNew(code, at * 100));
  expect(seen).toEqual([true, true, false, false]);
});
