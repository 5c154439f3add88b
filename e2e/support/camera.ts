import bwip from "bwip-js";
import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE = 4;
const BLACK = 16;
const WHITE = 235;

/** Chromium's arguments for a camera that shows this EAN-13 label and nothing else. */
export function cameraShowing(ean13: string): string[] {
  const [{ sbs: widths }] = bwip.raw("ean13", ean13) as { sbs: number[] }[];
  const bars = widths.flatMap((width, at) => Array(width * MODULE).fill(at % 2 ? WHITE : BLACK));
  const light = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let row = 160; row < 320; row++) light.set(bars, row * WIDTH + (WIDTH - bars.length) / 2);
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

  mkdirSync(".cache", { recursive: true });
  const file = resolve(`.cache/${ean13}.y4m`);
  const head = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(head), light, noColour]));
  return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${file}`];
}
