import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { placeInOutbox, shareFile } from "../files/outbox";
import { MARGIN_POINTS, PAPER_SIZES, withPageRule } from "./page";
import type { Printer } from "./types";

export type * from "./types";

const IOS_MARGINS = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };

export const printer: Printer = {
  async sharePdf({ html, title, paper }) {
    const page =
      Platform.OS === "ios"
        ? { html, margins: IOS_MARGINS }
        : // Without a zoom of its own, the page's type follows the phone's text size.
          { html: withPageRule(html, paper), textZoom: 100 };
    const { uri } = await printToFileAsync({ ...page, ...PAPER_SIZES[paper] });
    // expo-print names its file at random, and the customer sees the name.
    const named = placeInOutbox(title, "pdf");
    await new File(uri).move(named);
    await shareFile(named, "pdf");
  },
};
