import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import type { ReminderTone } from "@/ledger/reminders/model";
import {
  checkTemplate,
  markOf,
  PLACEHOLDERS,
  resetTemplate,
  saveTemplate,
} from "@/ledger/reminders/templates";
import { Button, Card, Chip, confirm, Field, Input, Text } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { FormSheet, rules, useAppForm, useField } from "@/shared/form";
import { space } from "@/shared/theme";
import { writeMessage, type MessageSource } from "../message";
import { faultIn } from "../wording";
import { messageStyle } from "./textStyle";

interface WordingSheetProps {
  source: MessageSource;
  tone: ReminderTone;
  initial: string;
  /** `initial` was once a message to one customer. */
  isFromMessage: boolean;
  onChanged: () => void;
  onClose: () => void;
}

/** The owner's own template for one tone in one language. */
export function WordingSheet(props: WordingSheetProps): ReactElement {
  const { source, tone, initial, isFromMessage, onChanged, onClose } = props;
  const { t } = useTranslation();
  const { language, textFlow } = source.translator;
  const save = useLedgerOperation(saveTemplate);
  const reset = useLedgerOperation(resetTemplate);
  const isGeneral = z.string().superRefine((text, context) => {
    const fault = faultIn(source, text, isFromMessage);
    if (fault) context.addIssue(t(`reminders.wording.faults.${fault.kind}`, { text: fault.text }));
  });
  const form = useAppForm(z.object({ text: isGeneral.pipe(rules.checkedBy(checkTemplate)) }), {
    text: initial,
  });
  const { value, onChange, error, focusRef } = useField<{ text: string }, string>({
    form,
    name: "text",
  });
  const selection = useRef({ start: initial.length, end: initial.length });

  function finish(): void {
    onChanged();
    onClose();
  }

  function insert(mark: string): void {
    const { start, end } = selection.current;
    onChange(value.slice(0, start) + mark + value.slice(end));
    selection.current = { start: start + mark.length, end: start + mark.length };
  }

  async function offerToReset(): Promise<void> {
    const question = {
      title: t("reminders.wording.confirmReset"),
      confirmLabel: t("reminders.wording.reset"),
    };
    if (await confirm({ ...question, destructive: true })) reset.attempt({ language, tone }, finish);
  }

  return (
    <FormSheet
      form={form}
      title={t("reminders.wording.title")}
      onClose={onClose}
      onSave={({ text }) => save.run({ language, tone, text }).then(finish)}
      beside={
        !!(source.templates[tone] ?? source.setAside[tone]) && (
          <Button variant="danger" label={t("reminders.wording.reset")} onPress={() => void offerToReset()} />
        )
      }
    >
      <Field label={t(`reminders.tones.${tone}`)} hint={t("reminders.wording.hint")} error={error}>
        <Input
          multiline
          ref={focusRef}
          aria-label={t("reminders.wording.title")}
          scrollEnabled={false}
          value={value}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
          invalid={!!error}
          style={messageStyle(textFlow)}
        />
      </Field>
      <View style={styles.chips}>
        {PLACEHOLDERS.map((each) => (
          <Chip
            key={each}
            icon="plus"
            label={t(`reminders.wording.placeholders.${each}`)}
            onPress={() => insert(markOf(each))}
          />
        ))}
      </View>
      <Card>
        <Text variant="caption">{t("reminders.wording.preview")}</Text>
        <Text>{writeMessage(source, value)}</Text>
      </Card>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm } });
