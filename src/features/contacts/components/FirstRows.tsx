import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, QueryView, Rows } from "@/shared/components";
import type { Pages } from "@/shared/data/useLedgerQuery";

interface FirstRowsProps<Item> {
  query: Pages<Item>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

const FIRST = 10;

/** A screenful, and a page more on request. A `PagedList` would lay itself out seven times before it is still. */
export function FirstRows<Item extends { id: number }>({
  query,
  renderRow,
  empty,
}: FirstRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST);

  // The next page is read ahead, so rows beyond `count` say that there are more.
  function showMore(): void {
    setCount(query.data?.length ?? count);
    query.loadMore();
  }

  return (
    <QueryView query={query}>
      {(rows) =>
        rows.length === 0 ? (
          empty
        ) : (
          <Rows>
            {rows.slice(0, count).map((row) => (
              <Fragment key={row.id}>{renderRow(row)}</Fragment>
            ))}
            {rows.length > count && (
              <Button compact variant="plain" label={t("common.showMore")} onPress={showMore} />
            )}
          </Rows>
        )
      }
    </QueryView>
  );
}
