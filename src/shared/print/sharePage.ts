import { Platform } from "react-native";
import { printer } from "@/services/print";
import type { Translator } from "../i18n/translator";
import type { PrintedPage } from "./model";
import { renderPage } from "./renderPage";

const LETTER_COUNTRIES = "US CA MX PH CL CO VE CR GT DO PA SV NI PR BZ".split(" ");

export function sharePage(page: PrintedPage, translator: Translator, country: string): Promise<void> {
  return printer.sharePdf({
    html: renderPage(page, translator, Platform.OS === "ios"),
    title: [page.title, page.subtitle, page.to?.name].filter(Boolean).join(" "),
    paper: LETTER_COUNTRIES.includes(country) ? "letter" : "a4",
  });
}
