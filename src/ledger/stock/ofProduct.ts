/** One product's movements as `m`, for after a FROM. The id is SQL. Add conditions with AND. */
export const movementsOfProduct = (productId: string): string =>
  `stock_movements m INDEXED BY stock_movements_by_product WHERE m.product_id = ${productId}`;

export const NEWEST_FIRST = "ORDER BY m.date DESC, m.id DESC";

/** For `products p`. */
export const FIRST_MOVED_ON = `(SELECT min(m.date) FROM ${movementsOfProduct("p.id")})`;

/** The document of a movement `m` is a sale that stands. */
export const IS_OF_SALE =
  "(SELECT side = 'sale' AND state = 'issued' FROM documents WHERE id = m.document_id)";
