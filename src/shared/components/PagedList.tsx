import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useFieldInView } from "@/shared/keyboard/useFieldInView";
import { makeStyles, radius, space } from "@/shared/theme";
import type { Loadable } from "../data/useLedgerQuery";
import { QueryView } from "./QueryView";
import { Text } from "./Text";

interface PagedListProps<Item> {
  /** From `useLedgerPages`, or from `useLedgerQuery` for a list that comes whole. */
  query: Loadable<readonly Item[]> & { loadMore?: () => void; isPlaceholderData?: boolean };
  keyOf: (item: Item) => string | number;
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (item: Item) => ReactElement;
  /** Rows with the same heading, such as a day, share a card beneath it. */
  headingOf?: (item: Item) => string;
  /** These scroll with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

const KEEP_OFFSET = { disabled: true };
/** Rows beyond the screen's edge would nearly double the cost of opening and searching, so they wait for a scroll. */
const DRAWN_AHEAD = { atTop: 30, scrolled: 250 };

/** FlashList would fill the screen two rows at a time, and lay the list out after each pair. */
const FILL_AT_ONCE = { initialDrawBatchSize: 12 };

/** The body of a `<Screen scroll={false}>`: any number of rows on a shared card. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { query, keyOf, renderRow, headingOf, header, footer, empty } = props;
  const styles = useStyles();
  const items = query.data ?? [];
  const headings = items.map((item) => headingOf?.(item) ?? "");
  const list = useRef<FlashListRef<Item>>(null);
  const fieldInView = useFieldInView(() => list.current?.getNativeScrollRef());
  const [scrolled, setScrolled] = useState(false);

  // A new search or filter starts from the top.
  useEffect(() => {
    if (query.isPlaceholderData) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.isPlaceholderData]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = headings[index];
    const opens = heading !== headings[index - 1];
    const closes = heading !== headings[index + 1];
    return (
      <View style={styles.gutter}>
        {opens && !!heading && (
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            color="secondary"
            style={[styles.heading, index > 0 && styles.later]}
          >
            {heading}
          </Text>
        )}
        <View style={[styles.cell, opens && styles.first, closes && styles.last]}>{renderRow(item)}</View>
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      {...fieldInView}
      data={items}
      keyExtractor={(item) => String(keyOf(item))}
      renderItem={renderItem}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      drawDistance={scrolled ? DRAWN_AHEAD.scrolled : DRAWN_AHEAD.atTop}
      overrideProps={FILL_AT_ONCE}
      onScroll={(event) => {
        fieldInView.onScroll?.(event);
        setScrolled(event.nativeEvent.contentOffset.y > 0);
      }}
      // Otherwise a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View style={header ? styles.ends : styles.margin}>{header}</View>}
      ListFooterComponent={
        <View style={styles.ends}>
          <QueryView query={query}>{(rows) => rows.length === 0 && empty}</QueryView>
          {footer}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gutter: { paddingHorizontal: space.lg },
  ends: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.md },
  margin: { height: space.sm },
  heading: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  later: { paddingTop: space.lg },
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
}));
