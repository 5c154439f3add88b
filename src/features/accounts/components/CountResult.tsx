import { type ReactElement } from "react";
import { type Closing } from "@/ledger/accounts/count";
import { BackUpTheDay } from "@/shared/business/safety/BackUpTheDay";
import { Banner, Button, Inline, Screen } from "@/shared/components";
import { useShop } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { useSharing } from "@/shared/print";
import { Figures } from "./Figures";
import { COUNT_ICONS } from "./look";
import { closingCaption, closingFigures, closingText } from "../figures";
import { useVoice } from "../hooks/useVoice";
import { closingKind, verdictsOf } from "../wording";

export function CountResult({ closings }: { closings: Closing[] }): ReactElement {
  const voice = useVoice();
  const { t, format } = voice;
  const shop = useShop();
  const goBack = useGoBack("/accounts");
  const { shareText, busy } = useSharing();
  const kind = closingKind(closings);
  const title = t(`accounts.count.title.${kind}`);
  const verdicts = verdictsOf(voice, closings).join("\n");
  const share = (): void => shareText((reader) => closingText(reader, shop.name, closings), title);
  return (
    <Screen
      title={title}
      icon={COUNT_ICONS[kind]}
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
      {closings.every(({ difference }) => difference === 0) ? (
        <Banner kind="success" title={t("common.saved")} message={verdicts} />
      ) : (
        <Banner kind="warning" title={verdicts} message={t("accounts.count.recorded")} />
      )}
      <BackUpTheDay />
      {closings.map((closing) => (
        <Figures
          key={closing.account.id}
          caption={closingCaption(format, closing)}
          figures={closingFigures(t, closing)}
          currency={closing.account.currency}
        />
      ))}
    </Screen>
  );
}
