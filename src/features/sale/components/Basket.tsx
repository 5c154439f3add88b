import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { LineRow, LineRows, LineTotals, useLineActions, type ChangeLines } from "@/shared/business/lines";
import { Button, Icon, Text, Touchable } from "@/shared/components";
import { makeStyles, radius, size, space } from "@/shared/theme";
import type { Cart } from "@/store/cart";
import type { Holding } from "../hooks/useHolding";
import { useSale } from "../hooks/useSale";
import { withLines, type Till } from "../till";
import { HeldBaskets } from "./HeldBaskets";

/** The rest are a tap away, so the thirtieth line costs what the tenth does. */
const LINES_BENEATH_TILES = 8;
const ROOMY_HEIGHT = 740;

interface BasketProps {
  till: Till;
  holding: Holding;
  /** It has the tiles' room, and shows every line and the totals. */
  expanded: boolean;
  setExpanded: (expanded: boolean) => void;
}

/** The latest lines first. Its size does not follow them, so no tile is covered between two taps. */
export function Basket(props: BasketProps): ReactElement {
  const styles = useStyles();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const token = useStore(props.till.store, (state) => state.token);
  return (
    <View testID="basket" style={[styles.basket, roomy && styles.roomy, props.expanded && styles.expanded]}>
      <Heading {...props} />
      {/* A basket that is cleared or held takes its Undo with it. */}
      <Lines key={token} {...props} />
    </View>
  );
}

function Heading({ till, holding, expanded, setExpanded }: BasketProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isEmpty = useStore(till.store, ({ content }) => content.lines.length === 0);
  const waiting = holding.held.length;
  useEffect(() => {
    if (isEmpty) setExpanded(false);
  }, [isEmpty, setExpanded]);

  // The controls wait out of sight, so that the first line costs no more than the second.
  return (
    <View style={styles.heading}>
      {isEmpty && (
        <Text variant="label" color="secondary">
          {waiting > 0 ? t("sale.held.count", { count: waiting }) : t("sale.empty")}
        </Text>
      )}
      <View style={isEmpty ? styles.hidden : styles.controls}>
        <Touchable aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
          <View style={styles.count}>
            <Count />
          </View>
          <Icon name={expanded ? "chevron-down" : "chevron-up"} />
        </Touchable>
        {waiting > 0 && (
          <Button
            compact
            variant="plain"
            label={t("sale.held.count", { count: waiting })}
            onPress={() => till.open({ is: "held" })}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant="plain"
          icon="pause"
          label={t("sale.hold")}
          onPress={() => holding.hold()}
          style={styles.action}
        />
      </View>
    </View>
  );
}

/** With the warning of a line that may be out of sight. */
function Count(): ReactElement {
  const { t } = useTranslation();
  const { rows } = useSale().priced;
  const count = rows.length;
  const isShort = rows.some(({ notes }) => notes.some(({ kind }) => kind === "short"));
  return (
    <>
      <Text variant="label">{t("lines.count", { count })}</Text>
      {isShort && (
        <Text variant="caption" color="warning" numberOfLines={2} aria-live="polite">
          {t("sale.shortPill")}
        </Text>
      )}
    </>
  );
}

function Lines({ till, holding, expanded }: BasketProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { priced } = useSale();
  const { store } = till;
  const scroll = useRef<ScrollView>(null);
  const emptied = useRef<Cart | null>(null);

  const changeLines: ChangeLines = (update) =>
    store.getState().change((cart) => {
      const lines = update(cart.lines);
      if (lines.length === 0) emptied.current = cart;
      return withLines(cart, lines);
    });

  /** The last line comes back with its customer, its date and its way of paying. */
  function restoreChoices(): void {
    const { content, change } = store.getState();
    const before = emptied.current;
    if (before && content.lines.length === 1) change(({ lines }) => ({ ...before, lines }));
  }

  const { actions, sheet } = useLineActions(priced, changeLines, restoreChoices);
  const { rows, pricing } = priced;
  const latest = rows.at(-1)?.line.key;
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [latest]);

  return (
    <>
      {expanded ? (
        <LineRows newestFirst {...{ priced, actions }} empty={null} footer={<LineTotals priced={priced} />} />
      ) : (
        <ScrollView
          ref={scroll}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={100}
          onScroll={() => (scrolled.current = true)}
          style={styles.lines}
        >
          {rows
            .slice(-LINES_BENEATH_TILES)
            .reverse()
            .map((row) => (
              <LineRow key={row.line.key} {...{ row, pricing, actions }} />
            ))}
          {rows.length === 0 &&
            (holding.held.length > 0 ? (
              <HeldBaskets holding={holding} />
            ) : (
              <Text variant="meta" style={styles.hint}>
                {t("sale.emptyHint")}
              </Text>
            ))}
        </ScrollView>
      )}
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  basket: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: size.target + 58,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  // Part of a second line shows that there are more.
  roomy: { flexBasis: size.target + 92 },
  expanded: { marginTop: space.xs },
  heading: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  controls: { flex: 1, flexDirection: "row", alignItems: "center" },
  hidden: { display: "none" },
  toggle: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center" },
  count: { flexShrink: 1 },
  action: { flexShrink: 1, gap: 2, paddingHorizontal: space.sm },
  lines: { flexBasis: 0, paddingHorizontal: space.xs },
  hint: { paddingHorizontal: space.md },
}));
