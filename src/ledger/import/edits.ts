import type { Writing } from "../book";
import { updateContacts } from "../contacts/operations";
import { updateProducts } from "../products/operations";
import type { ImportTarget } from "./model";
import type { Edit } from "./trace";

/** Gives each field its `after`. */
export function applyEdits(writing: Writing, target: ImportTarget, edits: readonly Edit[]): Promise<void> {
  const changes = new Map<number, { id: number }>();
  for (const [id, field, , after] of edits) changes.set(id, { ...changes.get(id), id, [field]: after });
  return (target === "products" ? updateProducts : updateContacts)(writing, [...changes.values()]);
}
