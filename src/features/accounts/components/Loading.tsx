import type { ReactElement } from "react";
import { QueryView, Screen } from "@/shared/components";
import type { Loadable } from "@/shared/data/useLedgerQuery";

/** A screen whose record is still being read, or could not be. */
export function Loading({ title, query }: { title: string; query: Loadable<unknown> }): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query} />
    </Screen>
  );
}
