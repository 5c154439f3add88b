import { updateRow } from "@/database/rows";
import { first, flag } from "@/database/sql";
import { operation } from "../book";
import type { Side } from "../contacts/model";
import { postingDate } from "../dates/calendar";
import { refuse } from "../refusal";
import { LONGEST_NOTE, optionalText } from "../text/fields";
import { deleteWork } from "../work/unfinished";
import { compose, type DocumentContent } from "./compose";
import { COPY_PARTIES, issue, issueSaved, type Issued } from "./issue";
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
  const { document } = await compose(writing, input, input);
  const draft = await insertDraft(writing.sql, { ...document, undated: flag(input.draft && !input.date) });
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

/** Replaces a document's content. An issued one keeps its number, and its date unless another is given. */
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
  const isIssued = stored.state === "issued";
  const date = revision.date ?? (isIssued ? stored.issueDate : undefined);
  const { document } = await compose(writing, stored, { ...revision, date }, stored);
  const revised = await rewrite(sql, id, { ...document, undated: flag(!date && !revision.issue) });
  if (isIssued) {
    if (revised.issueDate !== stored.issueDate) postingDate(revised.issueDate, today);
    // What the contact was sent, and agreed to, is no longer what it says.
    await sql.run(
      `UPDATE documents SET ${COPY_PARTIES}, accepted = 0, unsent = 1, terms = NULL WHERE id = ?`,
      [id],
    );
  } else if (revision.issue) {
    await issue(writing, revised);
  }
});

export const issueDocument = operation(async (writing, id: number): Promise<Issued> => {
  const document = await loadWithLines(writing.sql, id);
  return document.state === "draft" ? issueSaved(writing, document) : refuse("notDraft");
});

export const deleteDocument = operation(async ({ sql }, id: number): Promise<void> => {
  if ((await loadDocument(sql, id)).state !== "draft") refuse("notDraft");
  await sql.run("DELETE FROM documents WHERE id = ?", [id]);
  // The next document may be given the same id.
  await deleteWork(sql, editedDocumentWork(id));
});

/** No figure depends on either, so they can be changed on any document. */
export const changeNotes = operation(
  async ({ sql }, { id, reference, notes }: Pick<LedgerDocument, "id" | "reference" | "notes">) => {
    await loadDocument(sql, id);
    await updateRow(sql, "documents", id, "reference, notes", [
      optionalText(reference, "reference"),
      optionalText(notes, "notes", LONGEST_NOTE),
    ]);
  },
);

export const acceptQuote = operation(async ({ sql }, id: number): Promise<void> => {
  const { type, state } = await loadDocument(sql, id);
  if (type !== "quote" || state !== "issued") refuse("notIssued");
  await sql.run("UPDATE documents SET accepted = 1 WHERE id = ?", [id]);
});
