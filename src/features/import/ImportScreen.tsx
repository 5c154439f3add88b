import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { lazy, Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FREE_LIMIT, planUsage } from "@/ledger/business/plan";
import { checkFileSize, kindOf, MOST_MEGABYTES, MOST_ROWS, type ImportTarget } from "@/ledger/import/model";
import { Refusal } from "@/ledger/refusal";
import { files } from "@/services/files";
import { Banner, Button, Card, Screen, Segmented, Spinner, Text } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { RecentImports } from "./components/RecentImports";
import { SUBJECTS, TARGET_NAMES, TARGETS, type PickedFile } from "./subjects";

// It brings the libraries that read files, so it is loaded only once one is picked.
const FileScreen = lazy(async () => ({ default: (await import("./FileScreen")).FileScreen }));

async function pickFile(): Promise<PickedFile | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    checkFileSize(file.size);
    return { name: file.name, bytes: await file.read(0, file.size) };
  } finally {
    file.discard();
  }
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const messageOf = useErrorMessage();
  const params = useLocalSearchParams<{ target?: string }>();
  const [target, setTarget] = useState(TARGETS.find((each) => each === params.target) ?? "products");
  const { data: usage } = useLedgerQuery(planUsage);
  const { data: file, error, isPending, mutate, reset } = useMutation({ mutationFn: pickFile, gcTime: 0 });
  const kind = kindOf(target);

  function choose(next: ImportTarget): void {
    reset();
    setTarget(next);
  }

  if (file) {
    return (
      <Suspense
        fallback={
          <Screen title={t("shell.more.import")} icon="table-arrow-down">
            <Spinner />
          </Screen>
        }
      >
        <FileScreen file={file} target={target} onClose={reset} />
      </Suspense>
    );
  }
  return (
    <Screen
      title={t("shell.more.import")}
      icon="table-arrow-down"
      footer={
        <Button
          icon="file-table-outline"
          label={t("common.chooseFile")}
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    >
      {error && (
        <Banner kind="error" message={error instanceof Refusal ? messageOf(error) : t("import.openFailed")} />
      )}
      <Segmented
        label={t("import.what")}
        options={TARGETS.map((value) => ({ value, label: t(TARGET_NAMES[value]) }))}
        value={target}
        onChange={choose}
      />
      {usage?.isPro === 0 && (
        <Banner
          message={t("import.room", { used: format.count(usage[kind]), count: FREE_LIMIT })}
          action={{ label: t("upgrade.title"), onPress: () => router.navigate("/upgrade") }}
        />
      )}
      <Card>
        <Text>{t(`import.${SUBJECTS[target]}Help`)}</Text>
        <Text color="secondary">{t("import.howTo", { count: MOST_ROWS, size: MOST_MEGABYTES })}</Text>
      </Card>
      <RecentImports />
    </Screen>
  );
}
