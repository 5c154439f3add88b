import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "@/shared/theme";
import type { Loadable } from "../data/useLedgerQuery";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";

type LoadingScreenProps = Pick<ComponentProps<typeof Screen>, "title" | "icon"> & {
  /** Without one, it only waits. */
  query?: Loadable<unknown>;
};

const PATIENCE_MS = 400;
const WAITING: Loadable<unknown> = { data: undefined, error: null, refetch: () => undefined };

/**
 * A screen whose record is still being read, or could not be. Drawing a header and a spinner would hold the reads
 * up, so they come only when those are slow.
 */
export function LoadingScreen({ query = WAITING, ...screen }: LoadingScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow && !query.error)
    return <View role="progressbar" aria-label={t("common.loading")} style={styles.page} />;
  return (
    <Screen {...screen}>
      <QueryView query={query} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
