import type { SqlValue } from "@/database/sql";
import { query, type Query, type Reading } from "../book";
import { PAGE_SIZE, type Page } from "../paging";
import { withPacksRead } from "./model";

/** The figures that decide a list's order, one set for each row, with any totals of them. */
interface Ranking {
  products: readonly { productId: number }[];
}

interface Cursor<Order> {
  ranking: Order;
  from: number;
}

export interface RankedPage<Order extends Ranking, Details> extends Page<
  Details & Order["products"][number],
  Cursor<Order>
> {
  ranking: Order;
}

export interface Paging<Order> {
  after?: Cursor<Order>;
  /** One page of every row, for an export. */
  whole?: boolean;
}

interface RankedList<Input, Order> {
  rank: (reading: Reading, input: Input) => Promise<Order>;
  /** What a row shows besides its figures, for `products p`. */
  columns: string;
  params?: (input: Input) => Record<string, SqlValue>;
}

/**
 * A list in an order that no index holds, such as by profit. Its first page ranks every product by a few figures,
 * which the totals need anyway. Each page then reads only its own products.
 */
export const rankedQuery = <Input, Order extends Ranking, Details>({
  rank,
  columns,
  params,
}: RankedList<Input, Order>): Query<Input & Paging<Order>, RankedPage<Order, Details>> =>
  query(async (reading, input) => {
    const { ranking, from } = input.after ?? { ranking: await rank(reading, input), from: 0 };
    const to = input.whole ? Infinity : from + PAGE_SIZE;
    const listed = ranking.products.slice(from, to);
    const details = await reading.sql.all<{ place: number; packs?: string }>(
      `SELECT listed.key AS place, ${columns}
       FROM json_each($ids) listed CROSS JOIN products p ON p.id = listed.value ORDER BY place`,
      { ...params?.(input), ids: JSON.stringify(listed.map(({ productId }) => productId)) },
    );
    return {
      ranking,
      rows: details.map(
        ({ place, packs, ...row }) =>
          ({ ...(packs ? withPacksRead({ ...row, packs }) : row), ...listed[place] }) as Details &
            Order["products"][number],
      ),
      next: to < ranking.products.length ? { ranking, from: to } : null,
    };
  });
