import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListedDocument } from "@/ledger/documents/listed";
import { nextTypesOf, type DocumentType } from "@/ledger/documents/model";
import type { DocumentView } from "@/ledger/documents/view";
import { kindName } from "@/shared/business/papers";
import { Icon, Text, Touchable } from "@/shared/components";
import { makeStyles, radius, space } from "@/shared/theme";
import { TYPE_ICONS } from "../labels";
import { useOfferedKind } from "../offered";
import { showDocument } from "../routes";

/** The way that leads through a document. Of an order's parts it follows the latest. */
function pathOf(view: DocumentView): ListedDocument[] {
  const before = ({ sourceId }: ListedDocument): ListedDocument[] =>
    view.chain.filter(({ id }) => id === sourceId).flatMap((source) => [...before(source), source]);
  const after = ({ id }: ListedDocument): ListedDocument[] =>
    view.chain
      .filter(({ sourceId }) => sourceId === id)
      .slice(-1)
      .flatMap((next) => [next, ...after(next)]);
  return [...before(view), view, ...after(view)];
}

/** The steps that the chain can still take. */
function stepsAhead(last: ListedDocument | undefined): DocumentType[] {
  const ahead: DocumentType[] = [];
  let next = last && last.state !== "cancelled" ? nextTypesOf(last)[0] : null;
  let previous = last?.type;
  while (next) {
    ahead.push(next);
    [previous, next] = [next, nextTypesOf({ type: next, movesStock: previous === "order" ? 1 : 0 })[0]];
  }
  return ahead;
}

export function ChainStrip({ view }: { view: DocumentView }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOffered = useOfferedKind();
  const { side } = view;
  const path = pathOf(view);
  // A sale over the counter is complete in itself, and so is an invoice that was made on its own.
  const isComplete = !view.contact || (path.length === 1 && view.type === "invoice");
  const ahead = isComplete ? [] : stepsAhead(path.at(-1)).filter((type) => isOffered({ type }));
  const steps = [
    ...path.map(({ id, type, number }) => ({ id, type, note: number ?? t("documents.statuses.draft") })),
    ...ahead.map((type) => ({ id: null, type, note: t("documents.view.notYet") })),
  ];
  if (steps.length < 2) return null;

  return (
    <View role="group" aria-label={t("documents.view.chain")} style={styles.strip}>
      {steps.map(({ id, type, note }, at) => {
        const current = id === view.id;
        const name = kindName(t, { type, side });
        const label = t("form.labelled", { label: name, value: note });
        const face = (
          <>
            <View style={styles.track}>
              <View style={[styles.link, at > 0 && (id === null ? styles.linkAhead : styles.linkMade)]} />
              <View style={[styles.disc, id !== null && styles.made, current && styles.current]}>
                <Icon
                  name={TYPE_ICONS[type]}
                  size={20}
                  color={current ? "onGradient" : id ? "accent" : "muted"}
                />
              </View>
              <View
                style={[
                  styles.link,
                  steps[at + 1] && (steps[at + 1]?.id ? styles.linkMade : styles.linkAhead),
                ]}
              />
            </View>
            <Text variant="caption" align="center" color={current ? "accent" : id ? "text" : "muted"}>
              {name}
            </Text>
          </>
        );
        return id === null ? (
          <View key={type} accessible role="img" aria-label={label} style={styles.step}>
            {face}
          </View>
        ) : (
          <Touchable key={type} aria-label={label} onPress={() => showDocument(id)} style={styles.step}>
            {face}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: "row" },
  step: { flex: 1, gap: space.xs },
  track: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1, height: 2 },
  linkMade: { backgroundColor: colors.accent },
  linkAhead: { backgroundColor: colors.line },
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.fieldBorder,
  },
  made: { borderStyle: "solid", borderColor: colors.accent, backgroundColor: colors.accentTile },
  current: { borderColor: colors.gradient[0], backgroundColor: colors.gradient[0] },
}));
