import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field, Segmented } from "@/shared/components";

const RESTS = ["owed", "letGo", "withheld"] as const;
/** What becomes of the part that a short payment leaves. */
export type Rest = (typeof RESTS)[number];

interface RestChoiceProps {
  amount: string;
  value: Rest;
  onChange: (rest: Rest) => void;
}

export function RestChoice({ amount, ...choice }: RestChoiceProps): ReactElement {
  const { t } = useTranslation();
  const label = t("payments.rest.label", { amount });
  return (
    <Field label={label}>
      <Segmented
        label={label}
        options={RESTS.map((value) => ({ value, label: t(`payments.rest.${value}`) }))}
        {...choice}
      />
    </Field>
  );
}
