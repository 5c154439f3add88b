import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Channel } from "@/ledger/reminders/model";
import { Banner, Button, Inline } from "@/shared/components";
import { CHANNEL_ICONS } from "@/shared/business/reminders";
import type { Sending } from "../hooks/useSending";

/** In a round the next customer's buttons appear under the finger, so they sit out the rest of a double tap. */
const DOUBLE_TAP_MS = 400;

interface SendButtonsProps {
  channels: Channel[];
  sending: Sending;
  onSkip?: () => void;
}

export function SendButtons({ channels, sending, onSkip }: SendButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { send, busyWith, problem } = sending;
  const [ready, setReady] = useState(!onSkip);
  const [main = "copy", ...others] = channels;

  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const buttonFor = (channel: Channel): ReactElement => (
    <Button
      key={channel}
      compact={channel !== main}
      variant={channel === main ? "primary" : "secondary"}
      icon={CHANNEL_ICONS[channel]}
      label={t(`reminders.channels.${channel}`)}
      busy={busyWith === channel}
      disabled={!ready}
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
              disabled={!ready || busyWith !== null}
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
