import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays, type IsoDate } from "@/ledger/dates/calendar";
import { Button, Chips, Sheet } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateInput } from "@/shared/form";

interface DateSheetProps {
  /** Null is today, whichever day that is when the sale is saved. */
  date: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
  onClose: () => void;
}

export function DateSheet({ date, onChange, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const choose = (chosen: IsoDate): void => onChange(chosen === today ? null : chosen);
  return (
    <Sheet
      visible
      title={t("sale.dateTitle")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Chips
        label={t("sale.dateTitle")}
        value={date ?? today}
        onChange={choose}
        options={[
          { value: today, label: t("sale.today") },
          { value: addDays(today, -1), label: t("sale.yesterday") },
        ]}
      />
      <DateInput
        label={t("common.date")}
        value={date ?? today}
        max={today}
        error={date && date > today ? t("refusals.dateInFuture") : undefined}
        onChange={choose}
      />
    </Sheet>
  );
}
