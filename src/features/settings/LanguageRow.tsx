import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import { PickerSheet, Row } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { LANGUAGE_OPTIONS } from "@/shared/form/PlaceFields";
import { LANGUAGE_NAMES, useLanguage } from "@/shared/i18n";

/** Saving is enough: the app follows the business's language. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const update = useLedgerOperation(updateBusiness, { repeatable: true });
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="translate"
        title={t("form.language")}
        meta={LANGUAGE_NAMES[language]}
        onPress={() => setChoosing(true)}
      />
      <PickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t("form.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={(chosen) => update.attempt({ language: chosen })}
      />
    </>
  );
}
