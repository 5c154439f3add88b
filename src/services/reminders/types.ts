import type { Channel } from "@/ledger/reminders/model";

export type Outgoing =
  | { channel: "copy"; text: string }
  /** `phone` is international, as in "+447400123456". */
  | { channel: "whatsapp" | "sms"; text: string; phone: string };

/** No phone tells an app whether a message was delivered, and Android not even whether it was sent. */
export type HandOver = "opened" | "cancelled";

export interface ReminderSender {
  /** What this device can do, the likeliest first. Copying is always among them. */
  channels(): Promise<Channel[]>;
  /** Rejects when the other app, or the clipboard, did not take the text. */
  send(message: Outgoing): Promise<HandOver>;
}
