import { expect, test } from "vitest";
import { colorsOf, toneColors } from "./palette";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const AREAS = ["today", "money", "contacts", "stock", "documents", "more"];
const TONES = ["accent", "neutral", "success", "warning", "danger"];

test.each(
  AREAS.flatMap((area) => [
    [area, "light"],
    [area, "dark"],
  ]),
)("text in %s, %s, passes WCAG AA on its grounds", (area, scheme) => {
  const colors = colorsOf(area, scheme);
  const tones = TONES.map((tone) => toneColors(colors, tone));
  const inks = [colors.text, colors.muted, ...tones.map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => [
      [ink, colors.card],
      [ink, colors.page],
    ]),
    ...tones.flatMap(({ ink, tile }) => [
      [ink, tile],
      [colors.text, tile],
    ]),
    ...[...colors.gradient, ...colors.header].map((end) => [colors.onGradient, end]),
    [colors.secondary, colors.line],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
