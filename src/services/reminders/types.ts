export type Outgoing =
  | { channel: "copy"; text: string }
  /** `phone` is international, as in "+447400123456". */
  | { channel: "whatsapp" | "sms"; text: string; phone: string };

export type TextChannel = Outgoing["channel"];

/** No phone tells an app whether a message was delivered, and Android not even whether an SMS was sent. */
export type HandOver = "opened" | "cancelled" | "unknown";

export interface ReminderSender {
  /** What this device can do, the likeliest first. Copying is always among them. */
  channels(): Promise<TextChannel[]>;
  /** Rejects when the other app, or the clipboard, did not take the text. */
  send(message: Outgoing): Promise<HandOver>;
}
