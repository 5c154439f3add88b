import type { DocumentLine } from "./model";

type Linkable = Pick<DocumentLine, "productId" | "packSize" | "description" | "sourcePosition">;

/**
 * Finds for each line the source's line that it takes: one that the old document took, or else another of the
 * source's. Free text that was reworded takes what the old document's free text has left.
 */
export function linked<Line extends Linkable>(
  lines: readonly Line[],
  taken: readonly Linkable[],
  offered: readonly Linkable[],
): Line[] {
  const result = lines.map((line) => ({ ...line }));
  const used = new Set<number | null>([null]);
  function link(among: readonly Linkable[], keyOf: (line: Linkable) => string): void {
    const free = new Map<string, Linkable[]>();
    for (const line of among.filter(({ sourcePosition }) => !used.has(sourcePosition)))
      free.set(keyOf(line), [...(free.get(keyOf(line)) ?? []), line]);
    for (const line of result) {
      line.sourcePosition ??= free.get(keyOf(line))?.shift()?.sourcePosition ?? null;
      used.add(line.sourcePosition);
    }
  }
  const product = ({ productId, packSize }: Linkable): string => `${productId} ${packSize}`;
  const wording = (line: Linkable): string => `${product(line)} ${line.description}`;
  link(taken, wording);
  link(offered, wording);
  link(taken, product);
  return result;
}
