import { refuse } from "../refusal";
import { fold } from "./search";

export const LONGEST_NAME = 200;
export const LONGEST_NOTE = 4000;

/** Trims what was typed. Empty text is stored as null. */
export function optionalText(
  text: string | null | undefined,
  field: string,
  limit: number = LONGEST_NAME,
): string | null {
  const trimmed = text?.trim() || null;
  return trimmed && trimmed.length > limit ? refuse("textTooLong", { field, limit }) : trimmed;
}

export function requiredName(text: string, field: string = "name"): string {
  return optionalText(text, field) ?? refuse("nameRequired", { field });
}

/** A name that differs from the others in more than case and accents. */
export function freeName(typed: string, others: readonly { name: string }[], field: string = "name"): string {
  const name = requiredName(typed, field);
  return others.some((other) => fold(other.name.trim()) === fold(name))
    ? refuse("nameTaken", { field, name })
    : name;
}
