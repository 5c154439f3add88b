import { operation } from "../book";
import type { Side } from "../contacts/model";
import { postingDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { compose, type DocumentContent } from "./compose";
import { COPY_PARTIES, issue, type Issued } from "./issue";
import type { DocumentType, LedgerDocument } from "./model";
import { insertDraft, loadDocument, loadLines, rewrite } from "./store";
import { editWorkName } from "./unfinished";

export interface NewDocument extends DocumentContent {
  type: Exclude<DocumentType, "return">;
  direction: Side;
  /** Otherwise it is issued at once. */
  draft?: boolean;
}

export const createDocument = operation(async (writing, input: NewDocument): Promise<number> => {
  if (!input.contactId) refuse("contactRequired", { field: "contactId" });
  const { head, lines } = await compose(writing, input, input);
  const draft = await insertDraft(writing.sql, head, lines);
  if (!input.draft) await issue(writing, draft);
  return draft.id;
});

/** Drafts, sent quotes and open orders can be changed. */
export const canBeRevised = ({ state, type, converted }: LedgerDocument): boolean =>
  state === "draft" || (state === "issued" && !converted && (type === "quote" || type === "order"));

export interface Revision extends DocumentContent {
  id: number;
  /** Issues a draft in the same step. */
  issue?: boolean;
}

/** Replaces a document's content. An issued one keeps its number. */
export const reviseDocument = operation(async (writing, revision: Revision): Promise<void> => {
  const { sql, today } = writing;
  const stored = await loadDocument(sql, revision.id);
  if (!canBeRevised(stored)) refuse("notRevisable");
  if (!revision.contactId) refuse("contactRequired", { field: "contactId" });
  const { id, sourceId } = stored;
  const { head, lines } = await compose(
    writing,
    stored,
    { ...revision, date: revision.date ?? stored.issueDate },
    { head: stored, lines: await loadLines(sql, id) },
  );
  const revised = await rewrite(sql, id, { ...head, sourceId }, lines);
  if (stored.state === "issued") {
    if (head.issueDate !== stored.issueDate) postingDate(head.issueDate, today);
    await sql.run(`UPDATE documents SET ${COPY_PARTIES} WHERE id = ?`, [id]);
  } else if (revision.issue) {
    await issue(writing, revised);
  }
});

export const issueDocument = operation(async (writing, id: number): Promise<Issued> => {
  const document = await loadDocument(writing.sql, id);
  return document.state === "draft" ? issue(writing, document) : refuse("notDraft");
});

export const deleteDocument = operation(async ({ sql }, id: number): Promise<void> => {
  if ((await loadDocument(sql, id)).state !== "draft") refuse("notDraft");
  await sql.run("DELETE FROM documents WHERE id = ?", [id]);
  // The next document may be given the same id.
  await sql.run("DELETE FROM drafts WHERE name = ?", [editWorkName(id)]);
});

export const acceptQuote = operation(async ({ sql }, id: number): Promise<void> => {
  const { type, state } = await loadDocument(sql, id);
  if (type !== "quote" || state !== "issued") refuse("notIssued");
  await sql.run("UPDATE documents SET accepted = 1 WHERE id = ?", [id]);
});
