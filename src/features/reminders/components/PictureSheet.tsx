import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";
import { files } from "@/services/files";
import { photographer } from "@/services/picture";
import { CodeCard } from "@/shared/business/paymentCode";
import type { PaymentCode } from "@/shared/business/paymentCode/model";
import { Button, FittedText, Rows, Sheet, Text, toast } from "@/shared/components";
import type { Sending } from "../hooks/useSending";
import { notesOn, valuesOf, type MessageSource } from "../message";

interface PictureSheetProps {
  source: MessageSource;
  code: PaymentCode;
  onSend: Sending["sendPicture"];
  onClose: () => void;
}

/** The reminder as a picture, in the customer's language. What is shown here is what goes. */
export function PictureSheet({ source, code, onSend, onClose }: PictureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { translator, facts } = source;
  const card = useRef<View>(null);
  const [busy, setBusy] = useState(false);
  const [isDrawn, setDrawn] = useState(false);
  const values = valuesOf(source);

  async function share(png: Uint8Array): Promise<void> {
    const file = await files.create(`${translator.t("reminders.title")} ${values.name}`, "png");
    await file.write(png);
    await file.offer();
  }

  function send(): void {
    if (!card.current) return;
    setBusy(true);
    photographer.capture(card.current).then(
      (png) => {
        // iOS would show its share sheet beneath this one.
        onClose();
        onSend(() => share(png));
      },
      () => {
        setBusy(false);
        toast(t("reminders.failed.picture"), { tone: "error" });
      },
    );
  }

  return (
    <Sheet
      visible
      title={t("reminders.picture.title")}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label={t("common.share")}
          disabled={!isDrawn}
          busy={busy}
          onPress={send}
        />
      }
    >
      <Rows>
        <CodeCard ref={card} code={code} writer={translator} onDrawn={() => setDrawn(true)}>
          <Text variant="row" align="center">
            {values.name}
          </Text>
          <Text align="center">
            {translator.t(facts.daysLate > 0 ? "reminders.picture.overdue" : "reminders.picture.notDue", {
              ...values,
            })}
          </Text>
          <FittedText variant="display">{values.amount}</FittedText>
          {notesOn(source).map((note) => (
            <Text key={note} variant="meta" align="center">
              {note}
            </Text>
          ))}
        </CodeCard>
      </Rows>
    </Sheet>
  );
}
