import { useSyncExternalStore } from "react";
import { setI18n } from "react-i18next";
import { textFlowOf, firstSpoken, type TextFlow, type Language } from "./languages";
import { i18n } from "./translator";

setI18n(i18n);

export { LANGUAGES, LANGUAGE_NAMES, type TextFlow, type Language } from "./languages";
export { phoneLanguage } from "./phone";
export { i18n, setLanguage, setTaxName, translatorFor, type Translator } from "./translator";

function watchLanguage(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

const languageTag = (): string => i18n.language;

/** Every icon and amount asks, so this does without `useTranslation`, which builds a translator for each. */
export const useLanguage = (): Language => firstSpoken([useSyncExternalStore(watchLanguage, languageTag)]);

export const useTextFlow = (): TextFlow => textFlowOf(useLanguage());
