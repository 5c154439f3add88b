import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { preferenceOf, setPreference } from "@/ledger/business/preferences";
import { STANDING_TERMS } from "@/ledger/documents/letterhead";
import { KINDS } from "@/ledger/documents/numbers";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import { kindName } from "@/shared/business/papers";
import { Text } from "@/shared/components";
import { useLedgerOperation, useShop } from "@/shared/data";
import { FormScreen, rules, TextField, useAppForm } from "@/shared/form";
import { useOfferedKind } from "./offered";

/** The papers that the owner writes. The others come from a supplier. */
const OWN_KINDS = KINDS.filter(({ side, type }) => side === "sale" || type === "order");

const schema = z.record(z.string(), rules.optionalText(LONGEST_NOTE));

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const terms = preferenceOf(useShop(), STANDING_TERMS);
  const isOffered = useOfferedKind();
  const save = useLedgerOperation(setPreference);
  const form = useAppForm(
    schema,
    Object.fromEntries(OWN_KINDS.map(({ prefix }) => [prefix, terms[prefix] ?? ""])),
  );
  return (
    <FormScreen
      form={form}
      title={t("documents.terms.title")}
      icon="text-box-check-outline"
      onSave={(value) => save.run({ name: STANDING_TERMS.name, value })}
    >
      <Text color="secondary">{t("documents.terms.intro")}</Text>
      {OWN_KINDS.filter(isOffered).map((kind) => (
        <TextField key={kind.prefix} multiline form={form} name={kind.prefix} label={kindName(t, kind)} />
      ))}
    </FormScreen>
  );
}
