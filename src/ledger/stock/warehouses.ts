import { insertRow } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import { refuse } from "../refusal";
import { freeName } from "../text/fields";
import { fold } from "../text/search";

export interface Warehouse {
  id: number;
  name: string;
  isDefault: Flag;
}

export const loadWarehouses = (sql: Sql): Promise<Warehouse[]> =>
  sql.all(
    "SELECT id, name, is_default AS isDefault FROM warehouses WHERE NOT deleted ORDER BY is_default DESC, id",
  );

async function loadWarehouse(sql: Sql, id: number): Promise<Warehouse> {
  return (await loadWarehouses(sql)).find((warehouse) => warehouse.id === id) ?? refuse("notFound");
}

async function checkName(sql: Sql, typed: string, ownId?: number): Promise<string> {
  const others = (await loadWarehouses(sql)).filter(({ id }) => id !== ownId);
  return freeName(typed, others);
}

/** The default comes first. */
export const allWarehouses = query(({ sql }): Promise<Warehouse[]> => loadWarehouses(sql));

const loadDeleted = (sql: Sql): Promise<Pick<Warehouse, "id" | "name">[]> =>
  sql.all("SELECT id, name FROM warehouses WHERE deleted ORDER BY id DESC");

const revive = (sql: Sql, id: number, name: string): Promise<void> =>
  sql.run("UPDATE warehouses SET deleted = 0, name = ? WHERE id = ?", [name, id]);

/** A deleted one of that name comes back, so that its history and any later movement are of the same warehouse. */
export const addWarehouse = operation(async ({ sql }, typed: string): Promise<number> => {
  const name = await checkName(sql, typed);
  const earlier = (await loadDeleted(sql)).find((each) => fold(each.name) === fold(name));
  if (!earlier) return insertRow(sql, "warehouses", { name });
  await revive(sql, earlier.id, name);
  return earlier.id;
});

/** For deleted ones that a movement touches. One whose name another has taken since gets a number after it. */
export async function bringBackWarehouses(sql: Sql, ids: readonly number[]): Promise<void> {
  const taken = new Set((await loadWarehouses(sql)).map(({ name }) => fold(name)));
  for (const { id, name } of (await loadDeleted(sql)).filter((each) => ids.includes(each.id))) {
    let free = name;
    for (let number = 2; taken.has(fold(free)); number++) free = `${name} (${number})`;
    taken.add(fold(free));
    await revive(sql, id, free);
  }
}

/** Where a correction's goods are. A form cannot offer a deleted warehouse, so there the default stands for its own. */
export async function warehouseOfCopy(sql: Sql, ownId: number, chosenId: number = ownId): Promise<number> {
  const offered = await loadWarehouses(sql);
  if (offered.some(({ id, isDefault }) => id === ownId || (id === chosenId && !isDefault))) return chosenId;
  await bringBackWarehouses(sql, [ownId]);
  return ownId;
}

export const renameWarehouse = operation(
  async ({ sql }, { id, name }: { id: number; name: string }): Promise<void> => {
    await loadWarehouse(sql, id);
    await sql.run("UPDATE warehouses SET name = ? WHERE id = ?", [await checkName(sql, name, id), id]);
  },
);

export const setDefaultWarehouse = operation(async ({ sql }, id: number): Promise<void> => {
  await loadWarehouse(sql, id);
  await sql.run("UPDATE warehouses SET is_default = 0 WHERE is_default");
  await sql.run("UPDATE warehouses SET is_default = 1 WHERE id = ?", [id]);
});

export const deleteWarehouse = operation(async ({ sql }, id: number): Promise<void> => {
  if ((await loadWarehouse(sql, id)).isDefault) refuse("isDefault");
  if (await first(sql, "SELECT 1 FROM stock_levels WHERE warehouse_id = ? AND qty <> 0 LIMIT 1", [id])) {
    refuse("warehouseNotEmpty");
  }
  if (await first(sql, "SELECT 1 FROM open_counts WHERE warehouse_id = ? LIMIT 1", [id]))
    refuse("beingCounted");
  await sql.run("UPDATE warehouses SET deleted = 1 WHERE id = ?", [id]);
});
