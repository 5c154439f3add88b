import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { decode, ENCODINGS, tellingBytes } from "@/ledger/import/encoding";
import type { Source } from "@/ledger/import/open";
import { Select } from "@/shared/form";
import type { OpenedFile } from "../hooks/useOpenedFile";

/** The sheet of a workbook that has several, or the code page of text that is not Unicode. */
export function SourceChoices({
  file,
  onChange,
}: {
  file: OpenedFile;
  onChange: (source: Source) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { bytes, codePage, sheet = 0, sheetNames } = file;
  if (sheetNames.length > 1) {
    return (
      <Select
        label={t("import.sheet")}
        options={sheetNames.map((label, value) => ({ value, label }))}
        value={sheet}
        onChange={(chosen) => onChange({ sheet: chosen })}
      />
    );
  }
  if (!codePage) return null;
  // Few owners know a code page by its name, but each knows their own words.
  const words = tellingBytes(bytes);
  return (
    <Select
      label={t("import.encoding")}
      hint={t("import.encodingHint")}
      text={decode(words, codePage)}
      options={() => ENCODINGS.map((value) => ({ value, label: decode(words, value), detail: value }))}
      value={codePage}
      onChange={(chosen) => onChange({ codePage: chosen })}
    />
  );
}
