import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateContact } from "@/ledger/contacts/operations";
import { Banner, PickerSheet, Row, Rows, SwitchRow } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { LANGUAGE_OPTIONS } from "@/shared/form/PlaceFields";
import { LANGUAGE_NAMES } from "@/shared/i18n";
import { PromiseRow } from "@/shared/business/reminders";
import type { Message } from "../hooks/useMessage";
import type { Sending } from "../hooks/useSending";
import { templateOf, type Extra } from "../message";
import type { PreparedReminder } from "../prepare";
import { wordingOf } from "../wording";
import { PictureSheet } from "./PictureSheet";
import { WordingSheet } from "./WordingSheet";

interface MessageOptionsProps {
  source: PreparedReminder;
  message: Message;
  onPicture: Sending["sendPicture"];
}

export function MessageOptions({ source, message, onPicture }: MessageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { facts, business, translator, templates, setAside, code, payBy } = source;
  const { tone, text, extras, isEdited, isStale } = message;
  const contactId = facts.contact.id;
  const update = useLedgerOperation(updateContact, { repeatable: true });
  const [sheet, setSheet] = useState<"wording" | "language" | "picture" | null>(null);
  const close = (): void => setSheet(null);
  const keepsEdits = isEdited && !isStale;
  const details = { icon: "bank-outline", title: t("reminders.addPaymentDetails") } as const;
  const switchOf = (extra: Extra): { checked: boolean; onChange: (isOn: boolean) => void } => ({
    checked: !!extras[extra],
    onChange: (isOn) => message.switchExtra(extra, isOn),
  });

  return (
    <>
      {setAside[tone] !== undefined && !keepsEdits && (
        <Banner
          kind="warning"
          message={t("reminders.wording.setAside")}
          action={{ label: t("reminders.wording.lookOver"), onPress: () => setSheet("wording") }}
        />
      )}
      <Rows>
        {code && (
          <Row
            icon="qrcode"
            title={t("reminders.picture.title")}
            meta={t("reminders.picture.hint")}
            onPress={() => setSheet("picture")}
          />
        )}
        {payBy !== null && (
          <SwitchRow icon="link-variant" title={t("reminders.addPayLink")} {...switchOf("payLink")} />
        )}
        <SwitchRow
          icon="format-list-bulleted"
          title={t("reminders.listInvoices")}
          {...switchOf("invoices")}
        />
        {business.paymentDetails ? (
          <SwitchRow {...details} {...switchOf("paymentDetails")} />
        ) : (
          <Row
            {...details}
            meta={t("reminders.noPaymentDetails")}
            onPress={() => router.navigate("/settings/business")}
          />
        )}
        <Row
          icon="pencil-outline"
          title={t(keepsEdits ? "reminders.wording.keep" : "reminders.wording.title")}
          meta={t(templates[tone] && !keepsEdits ? "reminders.wording.own" : "reminders.wording.standard")}
          onPress={() => setSheet("wording")}
        />
        <Row
          icon="translate"
          title={t("form.language")}
          meta={LANGUAGE_NAMES[translator.language]}
          onPress={() => void message.rewriting(() => setSheet("language"))}
        />
        <PromiseRow contactId={contactId} promisedFor={facts.promisedFor} />
      </Rows>
      {sheet === "wording" && (
        <WordingSheet
          source={source}
          tone={tone}
          initial={keepsEdits ? wordingOf(source, text) : (setAside[tone] ?? templateOf(source, tone))}
          isFromMessage={keepsEdits || setAside[tone] !== undefined}
          onChanged={message.dropEdits}
          onClose={close}
        />
      )}
      {sheet === "picture" && code && (
        <PictureSheet source={source} code={code} onSend={onPicture} onClose={close} />
      )}
      <PickerSheet
        visible={sheet === "language"}
        onClose={close}
        title={t("form.language")}
        options={LANGUAGE_OPTIONS}
        value={translator.language}
        onSelect={(language) => update.attempt({ id: contactId, language })}
      />
    </>
  );
}
