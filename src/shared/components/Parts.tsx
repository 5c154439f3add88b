import { useTextFlow } from "../i18n";

const DOT = " · ";
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const MARKS = { ltr: "\u200e", rtl: "\u200f" };

/** Whether a line such as "name · date" could have one part's digits drawn into another. */
export const hasMixedParts = (text: unknown): text is string =>
  typeof text === "string" && text.includes(DOT) && RIGHT_TO_LEFT.test(text);

/** The parts in the app's direction, each whole and in its own. */
export function Parts({ text }: { text: string }): string {
  const isolated = text.split(DOT).map((part) => `\u2068${part}\u2069`);
  return MARKS[useTextFlow()] + isolated.join(DOT);
}
