import { rmSync } from "node:fs";
import { withSideFiles } from "@/database/fileName";

export function removeDatabase(path: string): void {
  for (const file of withSideFiles(path)) rmSync(file, { force: true });
}
