import { packed } from "@/database/packed";
import type { Flag } from "@/database/sql";
import { operation, query } from "../book";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import type { ReminderTone } from "./model";

export const PLACEHOLDERS = ["name", "amount", "date", "balance", "business"] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];
export type TemplateValues = Record<Placeholder, string>;

export const markOf = (placeholder: Placeholder): string => `{${placeholder}}`;

const MARK = /\{([^{}\s]+)\}/g;

const isPlaceholder = (word: string | undefined): word is Placeholder =>
  PLACEHOLDERS.includes(word as Placeholder);

/** One pass, so a customer named "{amount}" stays so. */
export const fillTemplate = (template: string, values: TemplateValues): string =>
  template.replace(MARK, (mark: string, word: string) => (isPlaceholder(word) ? values[word] : mark));

/** Turns a message back into a template, by putting its placeholder where each value stands. */
export function templateFrom(message: string, values: TemplateValues): string {
  const longestFirst = [...PLACEHOLDERS].sort((a, b) => values[b].length - values[a].length);
  const anyValue = longestFirst.map((each) => `(${values[each].replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")})`);
  // Only ASCII marks a word's edge: "Al" is not found in "Also", yet a name is found in unspaced Chinese.
  return message.replace(new RegExp(`(?<!\\w)(?:${anyValue.join("|")})(?!\\w)`, "g"), (value: string) => {
    const placeholder = longestFirst.find((each) => values[each] === value);
    return placeholder ? markOf(placeholder) : value;
  });
}

/** Without `{amount}`, a figure typed into a template would be asked of every customer. */
export function checkTemplate(typed: string, field: string): string {
  const text = optionalText(typed, field, LONGEST_NOTE) ?? "";
  for (const [mark, word] of text.matchAll(MARK)) {
    if (!isPlaceholder(word)) refuse("placeholderUnknown", { field, placeholder: mark });
  }
  const placeholder = markOf("amount");
  return text.includes(placeholder) ? text : refuse("placeholderRequired", { field, placeholder });
}

interface TemplateKey {
  language: string;
  tone: ReminderTone;
}

export const saveTemplate = operation(
  async ({ sql }, { language, tone, text }: TemplateKey & { text: string }): Promise<void> =>
    sql.run("INSERT OR REPLACE INTO reminder_templates VALUES (?, ?, ?, 1)", [
      language,
      tone,
      checkTemplate(text, "text"),
    ]),
);

export const resetTemplate = operation(({ sql }, { language, tone }: TemplateKey): Promise<void> =>
  sql.run("DELETE FROM reminder_templates WHERE language = ? AND tone = ?", [language, tone]),
);

export interface OwnTemplates {
  templates: { tone: ReminderTone; text: string; checked: Flag }[];
  /** Whose names an unchecked one may hold. Empty when there is none. */
  customerNames: string[];
}

export const ownTemplates = query(async ({ sql }, language: string): Promise<OwnTemplates> => {
  const templates = await sql.all<OwnTemplates["templates"][number]>(
    "SELECT tone, text, checked FROM reminder_templates WHERE language = ?",
    [language],
  );
  const customers = templates.every(({ checked }) => checked)
    ? []
    : await packed<{ name: string }>(sql, ["name"], "SELECT name FROM contacts WHERE type <> 'supplier'");
  return { templates, customerNames: customers.map(({ name }) => name) };
});
