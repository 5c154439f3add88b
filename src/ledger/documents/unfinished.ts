import { query } from "../book";
import type { WorkName } from "../work/unfinished";
import type { Kind } from "./model";

/** The editor's kept work. That of a new document holds its type and side. */
export const newDocumentWork = (key: string): WorkName => ({ kind: "newDocument", key });
export const editedDocumentWork = (id: number): Required<WorkName> => ({
  kind: "editedDocument",
  key: String(id),
});

export interface Unfinished extends Kind {
  key: string;
  contactId: number | null;
  contactName: string | null;
  lineCount: number;
}

/** New documents that were typed and left without saving. */
export const unfinishedDocuments = query(({ sql }): Promise<Unfinished[]> =>
  sql.all(
    `SELECT key, content ->> 'type' AS type, content ->> 'side' AS side, json_array_length(content, '$.lines') AS lineCount,
       content ->> 'contactId' AS contactId, (SELECT name FROM contacts WHERE id = content ->> 'contactId') AS contactName
     FROM unfinished_work WHERE kind = ? ORDER BY rowid DESC`,
    [newDocumentWork("").kind],
  ),
);
