import { query } from "../book";
import type { LedgerDocument } from "./model";
import { loadDocument } from "./store";

export const documentById = query(({ sql }, id: number): Promise<LedgerDocument> => loadDocument(sql, id));
