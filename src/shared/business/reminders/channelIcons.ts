import type { Channel } from "@/ledger/reminders/model";
import type { IconName } from "@/shared/components";

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  whatsapp: "whatsapp",
  sms: "message-text-outline",
  picture: "image-outline",
  copy: "content-copy",
};
