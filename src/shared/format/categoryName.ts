import { isBuiltInCategory } from "@/ledger/accounts/categories";
import type { Translator } from "../i18n/translator";

/** A payment's category as it reads: a built-in one is translated, and the owner's own stays as typed. */
export const categoryName = (t: Translator["t"], category: string): string =>
  isBuiltInCategory(category) ? t(`accounts.categories.${category}`) : category;
