import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/ledger/dates/calendar";
import { promiseState } from "@/ledger/reminders/followUps";
import type { PillProps } from "@/shared/components";
import { useBook } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";

export function usePromisePill(promisedFor: IsoDate | null): PillProps | null {
  const { t } = useTranslation();
  const format = useFormat();
  const state = promiseState(promisedFor, useBook().today);
  if (!promisedFor || !state) return null;
  return {
    label: t(`reminders.promise.${state}`, { date: format.shortDate(promisedFor) }),
    tone: state === "broken" ? "warning" : "success",
  };
}
