import type { ComponentProps, ReactElement } from "react";
import type { Loadable } from "../data/useLedgerQuery";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";

type LoadingScreenProps = Pick<ComponentProps<typeof Screen>, "title" | "icon"> & {
  query: Loadable<unknown>;
};

/** A screen whose record is still being read, or could not be. */
export function LoadingScreen({ query, ...screen }: LoadingScreenProps): ReactElement {
  return (
    <Screen {...screen}>
      <QueryView query={query} />
    </Screen>
  );
}
