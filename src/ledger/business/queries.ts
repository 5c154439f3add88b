import { first } from "@/database/sql";
import { query } from "../book";
import { BUSINESS_COLUMNS, type Business } from "./model";

/** Null until onboarding is done. */
export const businessDetails = query(
  async ({ sql }): Promise<Business | null> =>
    (await first<Business>(sql, `SELECT ${BUSINESS_COLUMNS} FROM business`)) ?? null,
);
