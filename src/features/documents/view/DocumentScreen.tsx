import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DocumentView } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { ActionSheet, Screen } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";
import { CancelSheet } from "../corrections/CancelSheet";
import { WithDocument } from "../WithDocument";
import { DocumentBody } from "./DocumentBody";
import { NextStepBar } from "./NextStepBar";
import { useDocumentActions } from "./useDocumentActions";

export function DocumentScreen(): ReactElement {
  return <WithDocument>{(view) => <Document view={view} />}</WithDocument>;
}

/** A step along the chain changes the route's id, so Back always leaves to where the owner came from. */
function Document({ view }: { view: DocumentView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<"share" | "more" | "cancel" | null>(null);
  const actions = useDocumentActions(view, () => setSheet("cancel"));
  const close = (): void => setSheet(null);
  const share = (): void => setSheet("share");
  const title = kindName(t, view);
  const number = view.number && format.code(view.number);

  return (
    <Screen
      title={title}
      subtitle={number ?? t("documents.statuses.draft")}
      scroll={false}
      actions={[
        { icon: "share-variant-outline", label: t("common.share"), onPress: share },
        ...(actions.all.some(Boolean)
          ? [
              {
                icon: "dots-vertical" as const,
                label: t("common.moreActions"),
                onPress: () => setSheet("more"),
              },
            ]
          : []),
      ]}
      footer={
        <NextStepBar
          key={`${view.id} ${view.state} ${view.converted}`}
          view={view}
          beside={actions.likely}
          onShare={share}
        />
      }
    >
      <DocumentBody key={view.id} view={view} />
      <ActionSheet
        visible={sheet === "share"}
        onClose={close}
        title={t("common.share")}
        actions={actions.sharing}
      />
      <ActionSheet visible={sheet === "more"} onClose={close} title={number ?? title} actions={actions.all} />
      {sheet === "cancel" && <CancelSheet view={view} onClose={close} />}
    </Screen>
  );
}
