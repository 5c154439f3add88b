import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ImportTarget } from "@/ledger/import/model";
import type { Source } from "@/ledger/import/open";
import { Refusal } from "@/ledger/refusal";
import { Banner, Button, Screen } from "@/shared/components";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { ReadingBar } from "./components/ReadingBar";
import { useOpenedFile } from "./hooks/useOpenedFile";
import { PreviewScreen } from "./PreviewScreen";
import { SUBJECTS, type PickedFile } from "./subjects";

interface FileScreenProps {
  file: PickedFile;
  target: ImportTarget;
  onClose: () => void;
}

/** Reads the file, and then gives way to its preview. */
export function FileScreen({ file, target, onClose }: FileScreenProps): ReactElement {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const [source, setSource] = useState<Source>({});
  const { data, error, isStale, percent } = useOpenedFile(file, target, source);
  if (data && !isStale)
    return <PreviewScreen file={data} target={target} onSource={setSource} onClose={onClose} />;
  return (
    <Screen
      title={t(`import.titles.${SUBJECTS[target]}`)}
      subtitle={file.name}
      icon="table-arrow-down"
      back={onClose}
      footer={error && <Button label={t("common.chooseAnotherFile")} onPress={onClose} />}
    >
      {error ? (
        <Banner kind="error" message={error instanceof Refusal ? messageOf(error) : t("import.openFailed")} />
      ) : (
        <ReadingBar percent={percent} />
      )}
    </Screen>
  );
}
