import { useTranslation } from "react-i18next";
import { contactProfile, type ContactProfile } from "@/ledger/contacts/profile";
import { reminderSender } from "@/services/reminders";
import { phoneResolverFor } from "@/shared/business/reminders/phoneNumber";
import { toast } from "@/shared/components";
import { useBook, useShop } from "@/shared/data";
import { translatorFor, type Translator } from "@/shared/i18n/translator";
import { useSharing } from "@/shared/print";
import { notedText, type Noted } from "./noted";

/** Straight to the contact by WhatsApp, or else SMS. Without a valid number, the owner picks an app. */
export function useSendNoted({ id, phone, language }: ContactProfile, noted: Noted): () => void {
  const { t } = useTranslation();
  const book = useBook();
  const shop = useShop();
  const { shareText } = useSharing(language);
  const write = async (translator: Translator): Promise<string> =>
    notedText(translator, shop.name, await contactProfile(book, id), noted);

  async function send(): Promise<void> {
    const [[channel = "copy"], resolve] = await Promise.all([
      reminderSender.channels(),
      phoneResolverFor(shop.country),
    ]);
    const resolved = resolve(phone);
    if (channel === "copy" || !resolved?.isValid) return shareText(write, shop.name);
    const text = await write(await translatorFor(language ?? shop.language, shop.country));
    await reminderSender.send({ channel, phone: resolved.number, text });
  }

  return () => void send().catch(() => toast(t("print.failed"), { tone: "error" }));
}
