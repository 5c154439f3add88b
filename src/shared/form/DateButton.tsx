import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { localDateOf, localNoonOf, type IsoDate } from "@/ledger/dates/calendar";
import { Button } from "../components/Button";
import { noteOutsideTap } from "../components/secondTap";
import { Sheet } from "../components/Sheet";
import { useLanguage } from "../i18n";
import { useTheme } from "../theme";
import type { DateButtonProps } from "./dateButtonProps";
import { PickerButton } from "./PickerButton";

/** Android shows its own dialog; iOS has a calendar that is put in a sheet. */
export function DateButton({ value, onChange, min, max, ...button }: DateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const language = useLanguage();
  const [marked, setMarked] = useState<IsoDate | null>(null);
  const limits = {
    minimumDate: min ? localNoonOf(min) : undefined,
    maximumDate: max ? localNoonOf(max) : undefined,
  };

  function open(): void {
    Keyboard.dismiss();
    const wanted = value ?? localDateOf(new Date());
    const start = min && wanted < min ? min : max && wanted > max ? max : wanted;
    if (Platform.OS === "ios") return setMarked(start);
    DateTimePickerAndroid.open({
      ...limits,
      value: localNoonOf(start),
      onValueChange(_, instant) {
        noteOutsideTap();
        onChange(localDateOf(instant));
      },
      onDismiss: noteOutsideTap,
    });
  }

  function confirm(): void {
    if (marked) onChange(marked);
    setMarked(null);
  }

  return (
    <>
      <PickerButton {...button} onPress={open} />
      <Sheet
        visible={marked !== null}
        onClose={() => setMarked(null)}
        title={button.label}
        footer={<Button label={t("common.done")} onPress={confirm} />}
      >
        {marked !== null && (
          <DateTimePicker
            {...limits}
            display="inline"
            // Thai and Saudi Arabic would otherwise bring their own calendars.
            locale={`${language}@calendar=gregorian;numbers=latn`}
            themeVariant={scheme}
            accentColor={colors.accent}
            style={styles.calendar}
            value={localNoonOf(marked)}
            onValueChange={(_, instant) => setMarked(localDateOf(instant))}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });
