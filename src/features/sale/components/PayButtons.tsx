import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Text, Touchable } from "@/shared/components";
import { makeStyles, radius, space } from "@/shared/theme";
import { accountsFor, paidInto } from "../settlement";
import type { Till } from "../till";

/** With more accounts than this, the last button opens them all. */
const MOST_ACCOUNTS = 4;

type Way = number | "other" | "credit" | "part";

/** Each account by its own name, so that it is always plain where the money goes. */
export function PayButtons({ till }: { till: Till }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { store, counter, terms, set, open } = till;
  const method = useStore(store, ({ content }) => content.method);
  const chosenId = useStore(store, ({ content }) => content.accountId);
  const { accounts, account } = accountsFor(counter.accounts, terms.currency, chosenId);
  const fits = accounts.length <= MOST_ACCOUNTS;
  const usual = accounts.slice(0, MOST_ACCOUNTS - 1);
  const named = fits
    ? accounts
    : account && !usual.includes(account)
      ? [...usual.slice(0, -1), account]
      : usual;

  function choose(way: Way): void {
    if (typeof way === "number") return set(paidInto(way));
    if (way === "other") return open({ is: "account" });
    set({ method: way });
    if (way === "part") open(account ? { is: "split" } : { is: "account" });
    else if (!counter.customer) open({ is: "customer" });
  }

  const chosen = method === "cash" ? (account?.id ?? "other") : method;
  const button = (way: Way, label: string): ReactElement => (
    <Touchable
      key={way}
      role="radio"
      aria-checked={way === chosen}
      onPress={() => choose(way)}
      style={[styles.way, way === chosen && styles.chosen]}
    >
      <Text variant="label" color={way === chosen ? "accent" : "secondary"} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View role="radiogroup" aria-label={t("sale.method")} style={styles.ways}>
      {named.map(({ id, name }) => button(id, name))}
      {(!fits || !account) && button("other", t(account ? "sale.otherAccount" : "stock.entry.billings.paid"))}
      {button("credit", t("sale.methods.credit"))}
      {button("part", t("sale.methods.split"))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Names are the owner's, so the buttons take a second line before any is squeezed.
  ways: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  way: {
    flexGrow: 1,
    maxWidth: "36%",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTile },
}));
