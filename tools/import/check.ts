// Compares the preview of each KIND-*.csv in a folder, or beneath it, with the *.expected.jsonl beside it.
import { deepStrictEqual, ok } from "node:assert";
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { previewLines } from "./previewLines";

/** An expected `"problem": true` stands for any message. */
const comparable = (line: string): unknown =>
  JSON.parse(line, (key, value: unknown) => key === "problem" || value);

async function main(folder: string | undefined): Promise<void> {
  ok(folder, "Usage: tsx tools/import/check.ts FOLDER");
  const names = readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((name) =>
    name.endsWith(".csv"),
  );
  ok(names.length > 0, `${folder} has no CSV files`);
  for (const name of names) {
    console.log(name);
    const file = join(folder, name);
    const lines = await previewLines(
      basename(name).startsWith("contacts") ? "contacts" : "products",
      readFileSync(file),
    );
    const expected = readFileSync(file.replace(/csv$/, "expected.jsonl"), "utf8").trim().split("\n");
    deepStrictEqual(
      lines.map((line) => comparable(JSON.stringify(line))),
      expected.map(comparable),
    );
  }
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
