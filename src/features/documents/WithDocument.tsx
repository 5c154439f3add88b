import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { documentView, type DocumentView } from "@/ledger/documents/view";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useDocumentId } from "./routes";

/** Shows a screen for the route's document once it has been read, and else the spinner or the failure. */
export function WithDocument({ children }: { children: (view: DocumentView) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const view = useLedgerQuery(documentView, useDocumentId());
  if (view.data && !view.error) return children(view.data);
  return <LoadingScreen title={t("documents.view.title")} query={view} />;
}
