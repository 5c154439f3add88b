import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { placeInOutbox, shareFile } from "../files/outbox";
import { MARGIN_POINTS, PAPER_SIZES, withPageRule, withStripRule } from "./page";
import type { Printer } from "./types";

export type * from "./types";

const points = (millimetres: number): number => Math.round((millimetres * 72) / 25.4);

/** iOS takes its margins as an option, and Android from `ruled`, the page with its CSS rule. */
async function pdfOf(
  { html, ruled }: Record<"html" | "ruled", string>,
  { margin, ...size }: Record<"width" | "height" | "margin", number>,
): Promise<string> {
  const page =
    Platform.OS === "ios"
      ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
      : // Without a zoom of its own, the page's type follows the phone's text size.
        { html: ruled, textZoom: 100 };
  return (await printToFileAsync({ ...page, ...size })).uri;
}

export const printer: Printer = {
  async sharePdf({ html, title, paper }) {
    const ruled = withPageRule(html, paper);
    const uri = await pdfOf({ html, ruled }, { ...PAPER_SIZES[paper], margin: MARGIN_POINTS });
    // expo-print names its file at random, and the customer sees the name.
    const named = placeInOutbox(title, "pdf");
    await new File(uri).move(named);
    await shareFile(named, "pdf");
  },

  async printStrip({ html }, strip) {
    const size = { width: points(strip.width), height: points(strip.height), margin: points(strip.margin) };
    const uri = await pdfOf({ html, ruled: withStripRule(html, strip) }, size);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      // That is how iOS says that the dialog was closed.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    });
  },
};
