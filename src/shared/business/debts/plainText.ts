import type { TFunction } from "i18next";

export const labelled = (t: TFunction, label: string, value: string): string =>
  t("form.labelled", { label, value });

/** Groups of lines with an empty line between them. A false line or an empty group is left out. */
export function paragraphs(...groups: (readonly (string | false | null | undefined)[] | false)[]): string {
  return groups
    .map((lines) => (lines || []).filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
