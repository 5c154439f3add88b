import { insertRow } from "../../rows";
import type { Sql } from "../../sql";
import { openKeptCount } from "./openCount";

interface OldLine {
  discount: number;
  vatRate: number;
  own: { price: number; currency: string } | null;
  listed: number | null;
}

type Content = Record<string, unknown> & { lines?: unknown };

/** Prices become text, and a discount or a rate that was not typed becomes null. */
const pricedLine = ({ discount, vatRate, own, listed, ...line }: OldLine): object => ({
  ...line,
  discount: discount || null,
  vatRate: own ? vatRate : null,
  own: own && { ...own, price: String(own.price) },
  listed: listed === null ? null : { price: String(listed), vatRate },
});

const withPricedLines = (content: Content): Content =>
  Array.isArray(content.lines) ? { ...content, lines: content.lines.map(pricedLine) } : content;

function workOf(name: string, content: Content): { kind: string; key: string; content: Content } {
  const [first, second, ...rest] = name.split(" ");
  const key = rest.join(" ");
  const priced = withPricedLines(content);
  if (first !== "document") return { kind: name, key, content: priced };
  if (second === "edit") return { kind: "editedDocument", key, content: priced };
  return { kind: "newDocument", key, content: { ...priced, side: rest[0], type: rest[1] } };
}

/** One table held unfinished work, a preference and the device's notes, told apart by their names. */
export async function splitDrafts(sql: Sql): Promise<void> {
  await openKeptCount(sql);
  await sql.script(`
    INSERT INTO device_notes SELECT substr(name, 8), content FROM drafts WHERE name GLOB 'device *';
    INSERT INTO preferences SELECT name, content FROM drafts WHERE name = 'reminderExtras'`);
  const drafts = await sql.all<Record<"name" | "token" | "content", string>>(
    `SELECT name, token, content FROM drafts
     WHERE name NOT GLOB 'device *' AND name <> 'reminderExtras' AND json_valid(content) ORDER BY rowid`,
  );
  for (const { name, token, content } of drafts) {
    const work = workOf(name, JSON.parse(content) as Content);
    await insertRow(sql, "unfinished_work", { ...work, token, content: JSON.stringify(work.content) });
  }
}
