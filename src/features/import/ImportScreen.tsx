import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { lazy, Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FREE_LIMIT, planUsage } from "@/ledger/business/plan";
import { MOST_MEGABYTES, MOST_ROWS, type ImportKind } from "@/ledger/import/model";
import type { Currency } from "@/ledger/money/currency";
import { Refusal } from "@/ledger/refusal";
import { files } from "@/services/files";
import { Banner, Button, Card, Screen, Segmented, Spinner, Text } from "@/shared/components";
import { useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import type { OpenedFile } from "./openFile";
import { kindOf, SUBJECTS, type Subject } from "./subjects";

const PreviewScreen = lazy(async () => ({ default: (await import("./review")).PreviewScreen }));

async function pickFile(kind: ImportKind, baseCurrency: Currency): Promise<OpenedFile | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    return await (await import("./review")).openFile(file, kind, baseCurrency);
  } finally {
    file.discard();
  }
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { baseCurrency } = useShop();
  const messageOf = useErrorMessage();
  const [subject, setSubject] = useState<Subject>("products");
  const { data: usage } = useLedgerQuery(planUsage);
  const {
    data: file,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: (of: ImportKind) => pickFile(of, baseCurrency), gcTime: 0 });
  const kind = kindOf(subject);

  function choose(next: Subject): void {
    reset();
    setSubject(next);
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
        <PreviewScreen file={file} subject={subject} onClose={reset} />
      </Suspense>
    );
  }
  return (
    <Screen
      title={t("shell.more.import")}
      icon="table-arrow-down"
      footer={
        <Button
          icon="file-delimited-outline"
          label={t("import.choose")}
          busy={isPending}
          onPress={() => mutate(kind)}
        />
      }
    >
      {error && (
        <Banner kind="error" message={error instanceof Refusal ? messageOf(error) : t("import.openFailed")} />
      )}
      <Segmented
        label={t("import.what")}
        options={SUBJECTS.map((value) => ({ value, label: t(`import.${value}`) }))}
        value={subject}
        onChange={choose}
      />
      {usage?.isPro === 0 && (
        <Banner
          message={t("import.room", { used: format.count(usage[kind]), count: FREE_LIMIT })}
          action={{ label: t("shell.more.upgrade"), onPress: () => router.navigate("/upgrade") }}
        />
      )}
      <Card>
        <Text>{t(`import.${subject}Help`)}</Text>
        <Text color="secondary">{t("import.howTo", { count: MOST_ROWS, size: MOST_MEGABYTES })}</Text>
      </Card>
    </Screen>
  );
}
