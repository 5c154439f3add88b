/** Markup that is safe to print. Only `html` makes one, so a user's text cannot become a tag. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
type Part = Markup | string | number | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join("");
  if (part === false || part === null || part === undefined) return "";
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template tag that escapes every value but other markup. False and null leave nothing. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(literals.map((literal, at) => literal + sourceOf(parts[at])).join(""));
}

/** Any text as a CSS string: each character is written as its code, so none can end the string or the sheet. */
export function cssString(text: string): Html {
  return new Markup(
    `"${Array.from(text, (letter) => `\\${letter.codePointAt(0)?.toString(16)} `).join("")}"`,
  );
}
