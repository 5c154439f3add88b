import { type ReactElement } from "react";
import { type Closing } from "@/ledger/accounts/count";
import type { Account } from "@/ledger/accounts/model";
import { BackUpTheDay } from "@/shared/business/safety/BackUpTheDay";
import { Banner, Button, Inline, Screen } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { useSharing } from "@/shared/print";
import { Figures } from "./Figures";
import { COUNT_ICONS } from "./look";
import { closingFigures, closingText, periodText } from "../figures";
import { useVoice } from "../hooks/useVoice";
import { verdictOf } from "../wording";

export interface Counted {
  account: Account;
  closing: Closing;
}

export function CountResult({ account, closing }: Counted): ReactElement {
  const voice = useVoice();
  const { t, format } = voice;
  const shop = useShop();
  const goBack = useGoBack("/accounts");
  const { shareText, busy } = useSharing();
  const title = t(`accounts.count.title.${account.kind}`);
  const verdict = verdictOf(voice, closing.difference, account.currency);
  const share = (): void => shareText((reader) => closingText(reader, shop.name, account, closing), title);
  return (
    <Screen
      title={title}
      icon={COUNT_ICONS[account.kind]}
      footer={
        <Inline>
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t("common.share")}
            busy={busy}
            onPress={share}
          />
          <Button label={t("common.done")} onPress={goBack} />
        </Inline>
      }
    >
      {closing.difference === 0 ? (
        <Banner kind="success" title={t("common.saved")} message={verdict} />
      ) : (
        <Banner kind="warning" title={verdict} message={t("accounts.count.recorded")} />
      )}
      <BackUpTheDay />
      <Figures
        caption={`${account.name} · ${periodText(format, closing)}`}
        figures={closingFigures(t, account, closing)}
        currency={account.currency}
      />
    </Screen>
  );
}
