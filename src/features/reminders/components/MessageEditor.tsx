import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OVERDUE_TONES, type ReminderTone } from "@/ledger/reminders/model";
import { Field, Input, Segmented } from "@/shared/components";
import type { TextFlow } from "@/shared/i18n";
import type { Message } from "../hooks/useMessage";
import { smsParts } from "../smsParts";
import { messageStyle } from "./textStyle";

/** Above the longest wording, invoice list and payment details together. */
const LONGEST_MESSAGE = 12_000;

interface MessageEditorProps {
  message: Message;
  textFlow: TextFlow;
  countsParts: boolean;
}

export function MessageEditor({ message, textFlow, countsParts }: MessageEditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {message.tone !== "notDue" && (
        <Segmented<ReminderTone>
          label={t("reminders.tone")}
          options={OVERDUE_TONES.map((value) => ({ value, label: t(`reminders.tones.${value}`) }))}
          value={message.tone}
          onChange={message.chooseTone}
        />
      )}
      <Field
        label={t("reminders.message")}
        hint={countsParts ? t("reminders.smsParts", { count: smsParts(message.text.trim()) }) : undefined}
      >
        <Input
          multiline
          aria-label={t("reminders.message")}
          scrollEnabled={false}
          maxLength={LONGEST_MESSAGE}
          value={message.text}
          onChangeText={message.edit}
          style={messageStyle(textFlow)}
        />
      </Field>
    </>
  );
}
