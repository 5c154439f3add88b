import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Period } from "@/ledger/dates/calendar";
import { Button, Chip, Inline, Sheet } from "../components";
import { useBook } from "../data/useBook";
import { useFormat } from "../format/useFormat";
import { DateInput } from "./DateField";
import { namedPeriod, PERIOD_NAMES } from "./periods";

interface PeriodPickerProps {
  /** Null is all time. */
  value: Period | null;
  onChange: (period: Period) => void;
  /** Adds "All time" to the choices. */
  onAllTime?: () => void;
}

/** A chip that names the period, and opens the usual periods above a pair of dates. */
export function PeriodPicker({ value, onChange, onAllTime }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useBook();
  const [custom, setCustom] = useState<Period | null>(null);
  // In January this month is also this year, so the name that was tapped is remembered.
  const [tapped, setTapped] = useState<string>();

  const choices = [
    ...PERIOD_NAMES.map((name) => ({ label: t(`form.periods.${name}`), period: namedPeriod(name, today) })),
    ...(onAllTime ? [{ label: t("form.allTime"), period: null }] : []),
  ];
  const matches = choices.filter(({ period }) => isSame(period, value));
  const chosen = matches.find(({ label }) => label === tapped) ?? matches[0];
  const unnamed = value ? format.period(value) : t("form.allTime");
  const shown = chosen ? chosen.label : unnamed;

  function choose(period: Period | null, label?: string): void {
    setCustom(null);
    setTapped(label);
    if (period) onChange(period);
    else onAllTime?.();
  }

  return (
    <View style={styles.picker}>
      <Chip
        kind="picker"
        selected={value !== null}
        icon="calendar-range"
        label={shown}
        accessibilityLabel={t("form.labelled", { label: t("form.period"), value: shown })}
        onPress={() => setCustom(value ?? namedPeriod("thisMonth", today))}
      />
      <Sheet visible={custom !== null} onClose={() => setCustom(null)} title={t("form.period")}>
        <Inline>
          {choices.map((choice) => (
            <Button
              key={choice.label}
              compact
              variant="secondary"
              icon={choice === chosen ? "check" : undefined}
              label={choice.label}
              onPress={() => choose(choice.period, choice.label)}
            />
          ))}
        </Inline>
        {custom && (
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
        )}
        <Button label={t("form.showPeriod")} onPress={() => choose(custom)} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { flexDirection: "row" } });

const isSame = (one: Period | null, other: Period | null): boolean =>
  one?.from === other?.from && one?.to === other?.to;
