import type { Sql, SqlValue } from "@/database/sql";

interface Column {
  name: string;
  /** Empty where any value will do. */
  type: string;
  required: boolean;
}

/** How a table's rows lie in the file. */
export interface Shape {
  name: string;
  hasRowids: boolean;
  /** In the order in which they are stored. */
  columns: Column[];
  /** The place of the column that is the rowid, and is stored as null. -1 when there is none. */
  idAt: number;
}

export const SCHEMA_SHAPE: Shape = {
  name: "sqlite_schema",
  hasRowids: true,
  columns: ["TEXT", "TEXT", "TEXT", "INTEGER", "TEXT"].map((type, at) => ({
    name: "",
    type,
    required: at < 4,
  })),
  idAt: -1,
};

export const NUMBERS_SHAPE: Shape = {
  name: "documents_by_number",
  hasRowids: false,
  columns: ["TEXT", "INTEGER"].map((type) => ({ name: "", type, required: true })),
  idAt: -1,
};

/** From a sound database of the same format, since the damaged one's own description may be at fault. */
export async function shapesOf(sql: Sql): Promise<Shape[]> {
  const all = await sql.all<{
    owner: string;
    wr: number;
    name: string;
    type: string;
    required: number;
    pk: number;
  }>(
    `SELECT t.name AS owner, t.wr, c.name, c.type, c."notnull" AS required, c.pk
     FROM sqlite_schema s JOIN pragma_table_list t ON t.name = s.name, pragma_table_info(t.name) c
     WHERE s.type = 'table' ORDER BY s.name = 'sqlite_sequence', s.rowid, iif(t.wr AND c.pk, c.pk, 1000 + c.cid)`,
  );
  return [...new Set(all.map(({ owner }) => owner))].map((name) => {
    const own = all.filter(({ owner }) => owner === name);
    const hasRowids = !own[0]?.wr;
    const hasOneKey = own.filter(({ pk }) => pk > 0).length === 1;
    const idAt = own.findIndex(({ pk, type }) => hasRowids && hasOneKey && pk > 0 && type === "INTEGER");
    const columns = own.map((column, at) => ({ ...column, required: !!column.required && at !== idAt }));
    return { name, hasRowids, columns, idAt };
  });
}

export function fits({ columns, idAt }: Shape, values: readonly SqlValue[] | undefined): boolean {
  return (
    values?.length === columns.length &&
    columns.every(({ type, required }, at) => {
      const value = values[at];
      if (value === null) return !required;
      return at !== idAt && (type === "" || (typeof value === "string") === (type === "TEXT"));
    })
  );
}
