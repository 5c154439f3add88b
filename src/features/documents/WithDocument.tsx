import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { documentView, type DocumentView } from "@/ledger/documents/view";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useDocumentId } from "./routes";

/** Shows a screen for the route's document once it has been read, and else the spinner or the failure. */
export function WithDocument({ children }: { children: (view: DocumentView) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const id = useDocumentId();
  const view = useLedgerQuery(documentView, id);
  if (!view.data || view.error) return <LoadingScreen title={t("documents.view.title")} query={view} />;
  // The last document stays while the next is read, and a tap meant for that one must not act on it.
  return <View style={[styles.screen, view.data.id !== id && styles.passing]}>{children(view.data)}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, passing: { pointerEvents: "none" } });
