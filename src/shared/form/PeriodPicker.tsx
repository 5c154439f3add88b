import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { preferenceOf, setPreference } from "@/ledger/business/preferences";
import type { Period } from "@/ledger/dates/calendar";
import { Button, Chip, IconButton, Inline, Sheet } from "../components";
import { useBook, useLedgerOperation, useShop } from "../data";
import type { Format } from "../format/createFormat";
import { useFormat } from "../format/useFormat";
import { DateInput } from "./DateField";
import { monthsIn, namedPeriod, PERIOD_NAMES, periodAfter, YEAR_STARTS_IN, type PeriodName } from "./periods";
import { Select } from "./Select";
import { useLastDay } from "./useRunningPeriod";

interface PeriodPickerProps {
  /** Null is all time. */
  value: Period | null;
  onChange: (period: Period) => void;
  /** Adds "All time" to the choices. */
  onAllTime?: () => void;
  /** Adds arrows to the month, quarter or year before and after. It is the name that the screen starts on. */
  stepsFrom?: PeriodName;
}

interface Choice {
  name?: PeriodName;
  label: string;
  period: Period | null;
}

/** Whole months need no days, which leaves room for the arrows. */
function textOf(period: Period, months: number | null, format: Format): string {
  if (months === null) return format.period(period);
  if (months === 1) return format.month(period.from);
  return [period.from, period.to].map((date) => `${format.shortMonth(date)} ${date.slice(0, 4)}`).join(" – ");
}

/** A chip that names the period, and opens the usual periods above a pair of dates. */
export function PeriodPicker({ value, onChange, onAllTime, stepsFrom }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const lastDay = useLastDay();
  const yearStartsIn = preferenceOf(useShop(), YEAR_STARTS_IN);
  const [open, setOpen] = useState(false);
  // In January this month is also this quarter and this year, so the name that was tapped is remembered.
  const [tapped, setTapped] = useState(stepsFrom);

  const choices: Choice[] = [
    ...PERIOD_NAMES.map((name) => ({
      name,
      label: t(`form.periods.${name}`),
      period: namedPeriod(name, today, yearStartsIn, lastDay),
    })),
    ...(onAllTime ? [{ label: t("form.allTime"), period: null }] : []),
  ];
  const matches = choices.filter(({ period }) => period?.from === value?.from && period?.to === value?.to);
  const spanOf = (name?: PeriodName): number | null => (value && name ? monthsIn(value, name) : null);
  const chosen =
    matches.find(({ name }) => name === tapped) ??
    matches.find(({ name }) => spanOf(name) === spanOf(tapped)) ??
    matches[0];
  const months = value && monthsIn(value, chosen?.name);
  const shown = chosen?.label ?? (value ? textOf(value, months, format) : t("form.allTime"));
  const isStepped = !!stepsFrom && months !== null;

  function choose({ period, name }: Omit<Choice, "label">): void {
    setOpen(false);
    setTapped(name);
    if (period) onChange(period);
    else onAllTime?.();
  }

  function arrow(way: "earlier" | "later"): ReactElement | false {
    const next = value && months && periodAfter(value, way === "later" ? months : -months, today, lastDay);
    return (
      isStepped && (
        <IconButton
          repeatable
          icon={way === "later" ? "chevron-right" : "chevron-left"}
          label={t(`form.steps.${way}`)}
          disabled={!next}
          onPress={() => next && onChange(next)}
        />
      )
    );
  }

  return (
    <View style={[styles.picker, stepsFrom && { justifyContent: isStepped ? "space-between" : "center" }]}>
      {arrow("earlier")}
      <View style={styles.chip}>
        <Chip
          kind="picker"
          selected={value !== null}
          icon={stepsFrom ? undefined : "calendar-range"}
          label={shown}
          accessibilityLabel={t("form.labelled", { label: t("form.period"), value: shown })}
          onPress={() => setOpen(true)}
        />
      </View>
      {arrow("later")}
      {open && (
        <PeriodSheet
          {...{ choices, chosen, yearStartsIn }}
          start={value ?? namedPeriod("thisMonth", today)}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

interface PeriodSheetProps {
  choices: Choice[];
  chosen?: Choice;
  yearStartsIn: number;
  start: Period;
  onChoose: (choice: Omit<Choice, "label">) => void;
  onClose: () => void;
}

const MONTHS = Array.from({ length: 12 }, (_, at) => at + 1);

function PeriodSheet({
  choices,
  chosen,
  yearStartsIn,
  start,
  onChoose,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [custom, setCustom] = useState(start);
  const keep = useLedgerOperation(setPreference, { repeatable: true });
  return (
    <Sheet visible onClose={onClose} title={t("form.period")}>
      <Inline>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            compact
            variant="secondary"
            icon={choice === chosen ? "check" : undefined}
            label={choice.label}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Inline>
      <Select
        label={t("form.yearStartsOn")}
        options={MONTHS.map((value) => ({
          value,
          label: format.shortDate(`2001-${String(value).padStart(2, "0")}-01`),
        }))}
        value={yearStartsIn}
        onChange={(value) => keep.attempt({ name: YEAR_STARTS_IN.name, value })}
      />
      <Inline minWidth={160}>
        <DateInput
          label={t("form.from")}
          value={custom.from}
          onChange={(from) => setCustom({ from, to: from > custom.to ? from : custom.to })}
        />
        <DateInput
          label={t("form.to")}
          value={custom.to}
          onChange={(to) => setCustom({ from: to < custom.from ? to : custom.from, to })}
        />
      </Inline>
      <Button label={t("form.showPeriod")} onPress={() => onChoose({ period: custom })} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center" },
  chip: { flexShrink: 1 },
});
