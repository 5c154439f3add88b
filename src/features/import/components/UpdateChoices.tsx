import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ASPECTS, type Aspect } from "@/ledger/import/plan";
import { Rows, Section, SwitchRow } from "@/shared/components";

interface UpdateChoicesProps {
  differing: Record<Aspect, number>;
  value: readonly Aspect[];
  onChange: (update: Aspect[]) => void;
}

/** A switch for each way in which the file differs from the book. */
export function UpdateChoices({ differing, value, onChange }: UpdateChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const offered = (Object.keys(ASPECTS) as Aspect[]).filter((aspect) => differing[aspect] > 0);
  if (offered.length === 0) return null;
  return (
    <Section title={t("import.alreadyInBook")}>
      <Rows>
        {offered.map((aspect) => (
          <SwitchRow
            key={aspect}
            title={t(`import.update.${aspect}`, { count: differing[aspect] })}
            meta={aspect === "stock" || aspect === "balances" ? t(`import.updateHints.${aspect}`) : undefined}
            checked={value.includes(aspect)}
            onChange={(checked) =>
              onChange(checked ? [...value, aspect] : value.filter((each) => each !== aspect))
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
