import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FileSpelling, Spelling } from "@/ledger/import/spelling";
import { Section, Segmented } from "@/shared/components";

const DECIMAL_SIGNS = [
  { value: ".", label: "1,234.50" },
  { value: ",", label: "1.234,50" },
] as const;

interface SpellingChoicesProps {
  spelling: FileSpelling;
  onChange: (chosen: Partial<Spelling>) => void;
}

/** Shows only what the file leaves open, such as whether 01/03 is in March. */
export function SpellingChoices({ spelling, onChange }: SpellingChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSigns, dateOrders } = spelling.possible;
  return (
    <>
      {decimalSigns.length > 1 && (
        <Section title={t("import.decimalSign")}>
          <Segmented
            label={t("import.decimalSign")}
            options={DECIMAL_SIGNS}
            value={spelling.decimalSign}
            onChange={(decimalSign) => onChange({ decimalSign })}
          />
        </Section>
      )}
      {dateOrders.length > 1 && (
        <Section title={t("import.dateOrder")}>
          <Segmented
            label={t("import.dateOrder")}
            options={dateOrders.map((value) => ({
              value,
              label: t(`import.${value}`),
            }))}
            value={spelling.dateOrder}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </Section>
      )}
    </>
  );
}
