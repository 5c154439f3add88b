import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { LONGEST_NAME } from "@/ledger/text/fields";
import { Banner, Field, Input, Screen } from "@/shared/components";
import { useUnsavedGuard } from "@/shared/navigation";
import { confirmLeaving } from "@/shared/navigation/useUnsavedGuard";
import { useMessage } from "../hooks/useMessage";
import { usePhone } from "../hooks/usePhone";
import { useSending } from "../hooks/useSending";
import type { PreparedReminder } from "../prepare";
import { DebtCard } from "./DebtCard";
import { MessageEditor } from "./MessageEditor";
import { MessageOptions } from "./MessageOptions";
import { SendButtons } from "./SendButtons";

interface ComposerProps {
  reminder: PreparedReminder;
  title: string;
  subtitle?: string;
  toolbar?: ReactNode;
  onSent?: () => void;
  /** Given in a round. */
  onSkip?: () => void;
}

/** Key it by contact, since it holds what was typed for one. */
export function Composer({ reminder, onSent, onSkip, ...screen }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { facts, channels } = reminder;
  const message = useMessage(reminder);
  const phone = usePhone(reminder);
  const phoneInput = useRef<TextInput>(null);
  const allowLeaving = useUnsavedGuard(message.isEdited);
  const sending = useSending({
    facts,
    message,
    phone,
    onNoPhone: () => phoneInput.current?.focus(),
    onSent() {
      allowLeaving();
      onSent?.();
    },
  });

  async function skip(): Promise<void> {
    if (!message.isEdited || (await confirmLeaving(t))) onSkip?.();
  }

  return (
    <Screen
      {...screen}
      icon="message-text-outline"
      footer={<SendButtons channels={channels} sending={sending} onSkip={onSkip && skip} />}
    >
      <DebtCard facts={facts} />
      {phone.isAsked && (
        <Field label={t("common.phone")} hint={phone.hint} error={phone.error}>
          <Input
            ref={phoneInput}
            aria-label={t("common.phone")}
            inputMode="tel"
            maxLength={LONGEST_NAME}
            value={phone.typed}
            onChangeText={phone.onType}
            invalid={!!phone.error}
          />
        </Field>
      )}
      {message.isStale && (
        <Banner
          kind="warning"
          message={t("reminders.figuresChanged")}
          action={{ label: t("reminders.rewrite"), onPress: message.dropEdits }}
        />
      )}
      <MessageEditor
        message={message}
        textFlow={reminder.translator.textFlow}
        countsParts={channels.includes("sms")}
      />
      <MessageOptions source={reminder} message={message} onPicture={sending.sendPicture} />
    </Screen>
  );
}
