import { housekeeping, operation, type Reading } from "../book";
import { refuse } from "../refusal";
import type { Business } from "./model";

/** A choice of the owner's that no figure depends on. All of them are read with the business, so each is small. */
export interface Preference<Value> {
  name: string;
  unset: Value;
}

const LONGEST_PREFERENCE = 50_000;

export const preferenceOf = <Value>(
  { preferences }: Pick<Business, "preferences">,
  { name, unset }: Preference<Value>,
): Value => (Object.hasOwn(preferences, name) ? (preferences[name] as Value) : unset);

export interface Choice {
  name: string;
  value: unknown;
}

function storePreference({ sql }: Reading, { name, value }: Choice): Promise<void> {
  const text = JSON.stringify(value);
  if (text.length > LONGEST_PREFERENCE) refuse("textTooLong", { limit: LONGEST_PREFERENCE });
  return sql.run("REPLACE INTO preferences VALUES (?, ?)", [name, text]);
}

/** For a setting, which the next backup should hold. */
export const setPreference = operation(storePreference);

/** For how the owner last left a screen, which is no reason for a backup. */
export const notePreference = housekeeping(storePreference);
