import { setI18n, useTranslation } from "react-i18next";
import { directionOf, firstSpoken, type Direction, type Language } from "./languages";
import { i18n } from "./translator";

setI18n(i18n);

export { LANGUAGES, LANGUAGE_NAMES, type Direction, type Language } from "./languages";
export { phoneLanguage } from "./phone";
export { i18n, setLanguage, translatorFor, type Translator } from "./translator";

export const useLanguage = (): Language => firstSpoken([useTranslation().i18n.language]);

export const useDirection = (): Direction => directionOf(useLanguage());
