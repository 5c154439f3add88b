import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextChannel } from "@/services/reminders/types";
import { Banner, Button, Inline } from "@/shared/components";
import { CHANNEL_ICONS } from "@/shared/business/reminders";
import type { Sending } from "../hooks/useSending";

interface SendButtonsProps {
  channels: TextChannel[];
  sending: Sending;
  onSkip?: () => void;
}

export function SendButtons({ channels, sending, onSkip }: SendButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { send, busyWith, problem } = sending;
  const [main = "copy", ...others] = channels;

  const buttonFor = (channel: TextChannel): ReactElement => (
    <Button
      key={channel}
      compact={channel !== main}
      variant={channel === main ? "primary" : "secondary"}
      icon={CHANNEL_ICONS[channel]}
      label={t(`reminders.channels.${channel}`)}
      busy={busyWith === channel}
      onPress={() => send(channel)}
    />
  );

  return (
    <>
      {problem !== null && <Banner kind="error" message={problem} />}
      {(onSkip || others.length > 0) && (
        <Inline minWidth={88}>
          {onSkip && (
            <Button
              compact
              variant="secondary"
              label={t("reminders.round.skip")}
              disabled={busyWith !== null}
              onPress={onSkip}
            />
          )}
          {others.map(buttonFor)}
        </Inline>
      )}
      {buttonFor(main)}
    </>
  );
}
