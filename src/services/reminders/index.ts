import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Linking } from "react-native";
import { clipboard } from "../clipboard";
import type { ReminderSender, TextChannel } from "./types";

const WHATSAPP = "whatsapp://send";

/** It serves a browser too, where expo-sms is unavailable and the link goes to WhatsApp's desktop app. */
export const reminderSender: ReminderSender = {
  async channels() {
    const [hasWhatsApp, hasSms] = await Promise.all(
      [Linking.canOpenURL(WHATSAPP), isAvailableAsync()].map((answer) => answer.catch(() => false)),
    );
    const channels: TextChannel[] = [];
    if (hasWhatsApp) channels.push("whatsapp");
    if (hasSms) channels.push("sms");
    return [...channels, "copy"];
  },

  async send(message) {
    switch (message.channel) {
      case "whatsapp":
        await Linking.openURL(
          `${WHATSAPP}?phone=${message.phone.replace("+", "")}&text=${encodeURIComponent(message.text)}`,
        );
        return "opened";
      case "sms": {
        const { result } = await sendSMSAsync([message.phone], message.text);
        return result === "sent" ? "opened" : result;
      }
      case "copy":
        await clipboard.copy(message.text);
        return "opened";
    }
  },
};
