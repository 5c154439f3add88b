import dayjs from "dayjs";
import type { FileKind } from "@/services/files";

export const backupKind = (key: string | null): FileKind => (key === null ? "json" : "ledger");

/** For a folder, where no two files may share a name. They sort by age. */
export const timedTitle = (shop: string): string => `${dayjs().format("YYYY-MM-DD HH.mm.ss")} ${shop}`;
