import type { SqlValue } from "@/database/sql";
import type { Progress } from "../../progress";
import type { Cell, Pages, TreePage } from "./pages";
import { valuesOf } from "./record";
import { fits, SCHEMA_SHAPE, type Shape } from "./shapes";

export interface Tree {
  /** The pages that hold its rows. */
  pages: number[];
  /** Those of them that nothing led to any more. */
  strays: Set<number>;
  /** How many of its pages are gone or unrecognisable. */
  holes: number;
  /** Rows may have gone with them. */
  isWhole: boolean;
}

type Roots = Map<string, { page: number; isTable: boolean }>;

/** Finds which pages hold each table's rows: by its tree where that is sound, and else by the look of the rows. */
export class Survey {
  private readonly reached = new Set<number>();
  private free: Set<number> | undefined;

  constructor(private readonly pages: Pages) {}

  /** The first page of each table and index, by name, as far as the file still tells. */
  async roots(): Promise<Roots> {
    const tree = await this.walk(1, SCHEMA_SHAPE);
    if (tree.holes > 0) await this.adoptStrays(new Map([[SCHEMA_SHAPE, tree]]));
    const roots: Roots = new Map();
    for (const [type, name, , page] of await this.rowsIn(tree)) {
      if (typeof name === "string" && typeof page === "number" && page > 1 && !roots.has(name))
        roots.set(name, { page, isTable: type === "table" });
    }
    return roots;
  }

  async trees(shapes: readonly Shape[], roots: Roots, report: Progress): Promise<Map<Shape, Tree>> {
    const trees = new Map<Shape, Tree>();
    for (const [at, shape] of shapes.entries()) {
      report(at / shapes.length);
      trees.set(shape, await this.walk(roots.get(shape.name)?.page ?? 0, shape));
    }
    // A root that is also another's, or lies below some page, is a damaged number. The true one is then a stray.
    const starts = [...roots.values()].map(({ page }) => page);
    const below = await this.childPages();
    const isInDoubt = (root = 0): boolean =>
      below.has(root) || starts.indexOf(root) !== starts.lastIndexOf(root);
    const torn = new Map(
      [...trees].filter(([{ name }, { holes }]) => holes > 0 || isInDoubt(roots.get(name)?.page)),
    );
    if (torn.size === 0) return trees;

    // An index's pages can look like a table's.
    for (const [name, { page, isTable }] of roots) {
      if (!isTable && !shapes.some((shape) => shape.name === name)) await this.walk(page);
    }
    let emptyStrays = await this.adoptStrays(torn);
    for (const [shape, tree] of torn) {
      if (tree.holes === 0) continue;
      const lostItsName = !roots.has(shape.name);
      // A lost page whose children were found was no leaf, and only in a table without rowids held rows of its own.
      if (tree.strays.size > 0) tree.isWhole = tree.holes === 1 && (shape.hasRowids || lostItsName);
      else tree.isWhole = lostItsName && emptyStrays-- > 0;
    }
    return trees;
  }

  /** All that can be read of a small tree, such as an index. */
  async rowsFrom(root: number, shape: Shape): Promise<SqlValue[][]> {
    return (await this.rowsIn(await this.walk(root, shape))).filter((values) => fits(shape, values));
  }

  /** A row that cannot be told from its neighbours is undefined. */
  async cellsOf(number: number): Promise<(Cell | undefined)[]> {
    const page = await this.pages.tree(number);
    if (!page) return [undefined];
    const cells: (Cell | undefined)[] = [];
    for (const place of page.cells) cells.push(await this.pages.cell(page, place));
    return cells;
  }

  private async childPages(): Promise<Set<number>> {
    const children = new Set<number>();
    for (let number = 1; number <= this.pages.count; number++) {
      for (const child of (await this.pages.tree(number))?.children ?? []) children.add(child);
    }
    return children;
  }

  private async rowsIn({ pages }: Tree): Promise<SqlValue[][]> {
    const rows: SqlValue[][] = [];
    for (const number of pages) {
      for (const cell of await this.cellsOf(number)) rows.push((cell && valuesOf(cell.record)) ?? []);
    }
    return rows;
  }

  /** Without a shape it takes any tree, only to know its pages. */
  private async walk(root: number, shape?: Shape): Promise<Tree> {
    const seen = new Set<number>();
    const tree: Tree = { pages: [], strays: new Set(), holes: 0, isWhole: true };
    for (const waiting = [root]; waiting.length > 0;) {
      const number = waiting.pop() ?? 0;
      const page = seen.has(number) ? undefined : await this.pages.tree(number);
      // Only a root is ever empty.
      const isHollow = number !== root && page?.cells.length === 0 && page.children.length === 0;
      if (!page || isHollow || (shape && !(await this.mayBelong(page, shape)))) {
        tree.holes++;
        continue;
      }
      seen.add(number);
      this.reached.add(number);
      if (page.cells.length > 0) tree.pages.push(number);
      waiting.push(...[...page.children].reverse());
    }
    return tree;
  }

  /** One row that fits is enough, since the others may be what is damaged. So may a page's only row. */
  private async mayBelong(page: TreePage, shape: Shape): Promise<boolean> {
    if (page.hasRowids !== shape.hasRowids) return false;
    for (const place of page.cells) {
      const cell = await this.pages.cell(page, place);
      const values = cell && valuesOf(cell.record);
      if (fits(shape, values)) return true;
      if (page.cells.length === 1) return !values || values.length === shape.columns.length;
    }
    return page.cells.length === 0;
  }

  /** Gives each page that no tree leads to to a torn tree that it fits. Tells how many such pages were empty. */
  private async adoptStrays(torn: ReadonlyMap<Shape, Tree>): Promise<number> {
    const free = (this.free ??= await this.pages.freePages());
    let empty = 0;
    for (let number = 2; number <= this.pages.count; number++) {
      const page = this.reached.has(number) || free.has(number) ? undefined : await this.pages.tree(number);
      if (!page) continue;
      if (page.cells.length === 0) {
        if (page.children.length === 0) empty++;
        continue;
      }
      const rows = (await this.cellsOf(number)).map((cell) => cell && valuesOf(cell.record));
      const fitting = [...torn].filter(
        ([shape]) => shape.hasRowids === page.hasRowids && rows.every((values) => fits(shape, values)),
      );
      // Two small tables of one shape lie in the order in which they were made.
      const [, tree] = fitting.find(([, { strays }]) => strays.size === 0) ?? fitting[0] ?? [];
      if (!tree) continue;
      tree.pages.push(number);
      tree.strays.add(number);
      this.reached.add(number);
    }
    return empty;
  }
}
