/** Where a list that is sorted by folded name goes on from. */
export interface NameCursor {
  search: string;
  id: number;
}

export const BEFORE_ALL_NAMES: NameCursor = { search: "", id: 0 };
