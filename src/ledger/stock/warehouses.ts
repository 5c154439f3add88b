import { insertRow } from "@/database/rows";
import { first, type Flag, type Sql } from "@/database/sql";
import { operation, query } from "../book";
import { refuse } from "../refusal";
import { requiredName } from "../text/fields";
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

async function freeName(sql: Sql, typed: string, ownId?: number): Promise<string> {
  const name = requiredName(typed);
  const taken = (await loadWarehouses(sql)).some(
    (other) => other.id !== ownId && fold(other.name) === fold(name),
  );
  return taken ? refuse("nameTaken", { field: "name", name }) : name;
}

/** The default comes first. */
export const allWarehouses = query(({ sql }): Promise<Warehouse[]> => loadWarehouses(sql));

export const addWarehouse = operation(async ({ sql }, name: string): Promise<number> =>
  insertRow(sql, "warehouses", { name: await freeName(sql, name) }),
);

export const renameWarehouse = operation(
  async ({ sql }, { id, name }: { id: number; name: string }): Promise<void> => {
    await loadWarehouse(sql, id);
    await sql.run("UPDATE warehouses SET name = ? WHERE id = ?", [await freeName(sql, name, id), id]);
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
  await sql.run("UPDATE warehouses SET deleted = 1 WHERE id = ?", [id]);
});
