import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Unfinished } from "@/ledger/documents/unfinished";
import { kindName } from "@/shared/business/papers";
import { Row, Rows } from "@/shared/components";
import { newDocumentRoute } from "../routes";

/** With `replaces`, the chosen work takes the place of the screen, which is a blank editor. */
export function UnfinishedRows({
  works,
  replaces,
}: {
  works: readonly Unfinished[];
  replaces?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (works.length === 0) return null;
  return (
    <Rows>
      {works.map((work) => (
        <Row
          key={work.key}
          icon="pencil-outline"
          tone="warning"
          title={[kindName(t, work), work.contactName].filter(Boolean).join(" · ")}
          meta={`${t("documents.list.unfinished")} · ${t("lines.count", { count: work.lineCount })}`}
          onPress={() => router[replaces ? "replace" : "navigate"](newDocumentRoute(work, work.key))}
        />
      ))}
    </Rows>
  );
}
