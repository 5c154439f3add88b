import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "@/shared/components";

interface ShareButtonsProps {
  onText: () => void;
  onPdf: () => void;
  busy: boolean;
}

export function ShareButtons({ onText, onPdf, busy }: ShareButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline>
      <Button variant="secondary" label={t("print.sharePdf")} busy={busy} onPress={onPdf} />
      <Button label={t("print.shareText")} onPress={onText} />
    </Inline>
  );
}
