import { flag } from "@/database/sql";
import { operation } from "../book";
import { refuse } from "../refusal";
import { issue, type Issued } from "./issue";
import { nextTypeOf } from "./model";
import { insertDraft, loadDocument, loadLines } from "./store";

/** Issues the next document of the chain, dated today, and gives it. */
export const convertDocument = operation(async (writing, id: number): Promise<Issued> => {
  const { sql, today } = writing;
  const source = await loadDocument(sql, id);
  if (source.state === "cancelled") refuse("alreadyCancelled");
  if (source.converted) refuse("alreadyConverted");
  const type = nextTypeOf(source) ?? refuse("endOfChain");
  if (source.state === "draft") {
    if (source.movesStock) refuse("notIssued");
    await issue(writing, source);
  }

  await sql.run("UPDATE documents SET converted = 1 WHERE id = ?", [id]);
  const follower = await insertDraft(
    sql,
    {
      ...source,
      type,
      sourceId: id,
      issueDate: today,
      dueDate: null,
      movesStock: flag(source.type === "order"),
    },
    await loadLines(sql, id),
  );
  return issue(writing, follower);
});
