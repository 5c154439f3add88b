import { readdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { kindOfCall, type CallKind } from "@/ledger/book";

export interface LedgerCall {
  name: string;
  kind: CallKind;
  call: unknown;
}

/** Every query and operation that src/ledger exports, found by loading its files as the caller's own are loaded. */
export async function ledgerCalls(
  load: (file: string) => object | Promise<object> = (file) => import(file),
): Promise<LedgerCall[]> {
  const folder = resolve("src/ledger");
  const files = readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((file) =>
    /(?<!\.test)\.ts$/.test(file),
  );
  const calls = new Map<unknown, LedgerCall>();
  for (const file of files.sort()) {
    for (const [name, call] of Object.entries(await load(join(folder, file)))) {
      const kind = kindOfCall(call);
      if (kind) calls.set(call, { name, kind, call });
    }
  }
  return [...calls.values()];
}
