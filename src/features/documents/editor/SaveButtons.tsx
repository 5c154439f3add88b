import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "@/shared/components";

interface SaveButtonsProps {
  /** False for a document that is already issued. */
  isDraft: boolean;
  busy: boolean;
  disabled: boolean;
  onSave: (issue: boolean) => void;
}

export function SaveButtons({ isDraft, onSave, ...state }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  if (!isDraft) return <Button {...state} label={t("common.save")} onPress={() => onSave(false)} />;
  return (
    <Inline>
      <Button
        {...state}
        variant="secondary"
        label={t("documents.editor.saveDraft")}
        onPress={() => onSave(false)}
      />
      <Button {...state} label={t("documents.view.issue")} onPress={() => onSave(true)} />
    </Inline>
  );
}
