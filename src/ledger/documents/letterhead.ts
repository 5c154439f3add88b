import { first } from "@/database/sql";
import { housekeeping, operation, query } from "../book";
import type { Business } from "../business/model";
import { preferenceOf, type Preference } from "../business/preferences";
import { loadBusiness } from "../business/queries";
import { refuse } from "../refusal";
import type { Kind } from "./model";
import { NUMBER_PREFIXES } from "./numbers";
import { loadDocument } from "./store";

/** What the owner prints on every document of a kind, by its prefix. */
export const STANDING_TERMS: Preference<Partial<Record<string, string>>> = {
  name: "standingTerms",
  unset: {},
};

export const standingTermsOf = (
  business: Pick<Business, "preferences">,
  { side, type }: Kind,
): string | null => preferenceOf(business, STANDING_TERMS)[NUMBER_PREFIXES[side][type]] || null;

/** From now on the document keeps the details and terms that filled its blanks. */
export const noteShared = housekeeping(async ({ sql }, id: number): Promise<void> => {
  const terms = standingTermsOf((await loadBusiness(sql)) ?? refuse("notSetUp"), await loadDocument(sql, id));
  const filled = (party: string, records: string): string =>
    `(${party}_address, ${party}_tax_number) =
       (SELECT coalesce(${party}_address, address), coalesce(${party}_tax_number, tax_number) FROM ${records})`;
  await sql.run(
    `UPDATE documents SET unsent = 0, terms = coalesce(terms, iif(contact_id IS NULL, NULL, $terms)),
       ${filled("business", "business")}, ${filled("contact", "contacts WHERE id = contact_id")}
     WHERE id = $id AND state <> 'draft'`,
    { id, terms },
  );
});

/** The most that is read of a file, and the most that is kept of it once it is scaled down. */
export const LOGO_LIMITS = { fileMegabytes: 20, width: 600, height: 300, characters: 400_000 };

/** A data URI. */
export const businessLogo = query(
  async ({ sql }): Promise<string | null> =>
    (await first<{ picture: string }>(sql, "SELECT picture FROM logo"))?.picture ?? null,
);

export const setLogo = operation(async ({ sql }, picture: string | null): Promise<void> => {
  if (picture === null) return sql.run("DELETE FROM logo");
  const fits =
    picture.length <= LOGO_LIMITS.characters && /^data:image\/(png|jpeg);base64,[\w+/]+=*$/.test(picture);
  if (!fits) refuse("logoInvalid", { limit: LOGO_LIMITS.fileMegabytes });
  await sql.run("REPLACE INTO logo VALUES (1, ?)", [picture]);
});
