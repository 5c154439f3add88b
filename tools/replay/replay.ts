import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { isIsoDate } from "@/ledger/dates/calendar";
import { Refusal } from "@/ledger/refusal";
import { FIGURES } from "./figures";
import type { Session } from "./session";
import type { Step } from "./step";
import { STEPS } from "./steps";

export type Outcome = { line: number; refused: string } | { line: number; figures: Record<string, unknown> };

function known<Value>(table: Record<string, Value>, name: string, line: number): Value {
  const value = Object.hasOwn(table, name) ? table[name] : undefined;
  if (value === undefined) throw new Error(`Line ${line}: "${name}" is unknown`);
  return value;
}

function parse(text: string, line: number): Step {
  try {
    return JSON.parse(text) as Step;
  } catch (error) {
    throw new Error(`Line ${line} is not JSON`, { cause: error });
  }
}

/** Runs a `.jsonl` or `.jsonl.gz` scenario, and reports each refusal and each set of figures as it happens. */
export async function replay(
  session: Session,
  file: string,
  report: (outcome: Outcome) => void,
): Promise<void> {
  const bytes = createReadStream(file);
  let line = 0;
  for await (const text of createInterface({
    input: file.endsWith(".gz") ? pipeline(bytes, createGunzip(), () => undefined) : bytes,
    crlfDelay: Infinity,
  })) {
    line += 1;
    if (!text.trim()) continue;
    const step = parse(text.trim(), line);
    const clock = { setup: step.today, today: step.date ?? "" }[step.op];
    if (clock !== undefined && !isIsoDate(clock))
      throw new Error(`Line ${line}: "${clock}" is not a date such as 2026-01-05`);
    if (step.op === "figures") {
      const figures: Record<string, unknown> = {};
      const period = { from: step.from ?? "1000-01-01", to: step.to ?? "2999-12-31" };
      for (const name of step.of) figures[name] = await known(FIGURES, name, line)(session, period);
      report({ line, figures });
      continue;
    }
    try {
      await known(STEPS, step.op, line)(session, step);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      report({ line, refused: error.code });
    }
  }
}
