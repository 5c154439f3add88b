import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Refusal } from "@/ledger/refusal";
import { space, useTheme } from "@/shared/theme";
import type { Loadable } from "../data/useLedgerQuery";
import { useErrorMessage } from "../i18n/useErrorMessage";
import { Banner } from "./Banner";
import { EmptyState } from "./EmptyState";

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  children?: (data: Data) => ReactNode;
}

/** Shows a spinner, the failure with a retry, or the data. Without children it shows only the first two. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const { data, error } = query;
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };

  if (error instanceof Refusal)
    return <EmptyState icon="file-search-outline" tone="neutral" title={messageOf(error)} />;
  if (data === undefined && !error) return <Spinner />;
  if (data === undefined) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("shell.loadFailed")}
        message={t("shell.recordsSafe")}
        action={retry}
      />
    );
  }
  // A reload that fails leaves the content mounted, so nothing typed into it is lost.
  return (
    <>
      {error && <Banner kind="error" message={t("shell.reloadFailed")} action={retry} />}
      {children?.(data)}
    </>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
