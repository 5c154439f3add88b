import { Platform } from "react-native";
import { printer } from "@/services/print";
import type { Translator } from "../i18n/translator";
import type { PrintedPage, RollWidth } from "./model";
import { renderPage } from "./renderPage";
import { renderStrip } from "./renderStrip";

const LETTER_COUNTRIES = "US CA MX PH CL CO VE CR GT DO PA SV NI PR BZ".split(" ");

interface Stationery {
  country: string;
  logo: string | null;
  /** Without one, the page is shared as a PDF. */
  roll?: RollWidth;
}

export function sharePage(page: PrintedPage, translator: Translator, stationery: Stationery): Promise<void> {
  const { country, logo, roll } = stationery;
  const title = [page.title, page.subtitle, page.to?.name].filter(Boolean).join(" ");
  if (roll) {
    const { html, strip } = renderStrip(page, translator, { width: roll, logo });
    return printer.printStrip({ html, title }, strip);
  }
  return printer.sharePdf({
    html: renderPage(page, translator, { logo, splitTables: Platform.OS === "ios" }),
    title,
    paper: LETTER_COUNTRIES.includes(country) ? "letter" : "a4",
  });
}
