import { first } from "@/database/sql";
import { operation } from "../book";
import type { Side } from "../contacts/model";
import { postingDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { deleteWork } from "../work/unfinished";
import { compose, type DocumentContent } from "./compose";
import { COPY_PARTIES, issue, type Issued } from "./issue";
import { jobOf, type DocumentType, type LedgerDocument } from "./model";
import { insertDraft, loadDocument, loadWithLines, rewrite } from "./store";
import { editedDocumentWork } from "./unfinished";

export interface NewDocument extends DocumentContent {
  type: Exclude<DocumentType, "return">;
  side: Side;
  /** Otherwise it is issued at once. */
  draft?: boolean;
}

export const createDocument = operation(async (writing, input: NewDocument): Promise<number> => {
  if (!input.contactId) refuse("contactRequired", { field: "contactId" });
  const draft = await insertDraft(writing.sql, (await compose(writing, input, input)).document);
  if (!input.draft) await issue(writing, draft);
  return draft.id;
});

/** Drafts, sent quotes and orders of which nothing is taken can be changed. */
export const canBeRevised = ({ state, type, followed }: LedgerDocument): boolean =>
  state === "draft" || (state === "issued" && !followed && (type === "quote" || type === "order"));

export interface Revision extends DocumentContent {
  id: number;
  /** Issues a draft in the same step. */
  issue?: boolean;
}

/** Replaces a document's content. An issued one keeps its number. */
export const reviseDocument = operation(async (writing, revision: Revision): Promise<void> => {
  const { sql, today } = writing;
  const stored = await loadWithLines(sql, revision.id);
  if (!canBeRevised(stored)) refuse("notRevisable");
  if (!revision.contactId) refuse("contactRequired", { field: "contactId" });
  const { id } = stored;
  if (revision.contactId !== stored.contactId) {
    const deposit = await first(sql, "SELECT 1 FROM entries WHERE job_id = ? AND NOT voided", [
      jobOf(stored),
    ]);
    if (deposit) refuse("hasDeposit", { field: "contactId" });
  }
  const content = { ...revision, date: revision.date ?? stored.issueDate };
  const revised = await rewrite(sql, id, (await compose(writing, stored, content, stored)).document);
  if (stored.state === "issued") {
    if (revised.issueDate !== stored.issueDate) postingDate(revised.issueDate, today);
    await sql.run(`UPDATE documents SET ${COPY_PARTIES} WHERE id = ?`, [id]);
  } else if (revision.issue) {
    await issue(writing, revised);
  }
});

export const issueDocument = operation(async (writing, id: number): Promise<Issued> => {
  const document = await loadWithLines(writing.sql, id);
  return document.state === "draft" ? issue(writing, document) : refuse("notDraft");
});

export const deleteDocument = operation(async ({ sql }, id: number): Promise<void> => {
  if ((await loadDocument(sql, id)).state !== "draft") refuse("notDraft");
  await sql.run("DELETE FROM documents WHERE id = ?", [id]);
  // The next document may be given the same id.
  await deleteWork(sql, editedDocumentWork(id));
});

export const acceptQuote = operation(async ({ sql }, id: number): Promise<void> => {
  const { type, state } = await loadDocument(sql, id);
  if (type !== "quote" || state !== "issued") refuse("notIssued");
  await sql.run("UPDATE documents SET accepted = 1 WHERE id = ?", [id]);
});
