import { useLanguage } from "../i18n";
import { phoneRegion } from "../i18n/phone";
import { createFormat, type Format } from "./createFormat";

const REGION = phoneRegion();

/** Numbers and dates in the app's language, as the phone's region writes them. */
export const useFormat = (): Format => createFormat(useLanguage(), REGION);
