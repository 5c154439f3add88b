import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FittedText, Icon, Touchable } from "@/shared/components";
import { AreaContext, makeStyles, radius, shadow, space, useIsCramped } from "@/shared/theme";
import { areaOf } from "./areas";

export const TABS = [
  { routeName: "index", label: "today", icon: "view-dashboard-outline", activeIcon: "view-dashboard" },
  { routeName: "contacts", label: "contacts", icon: "account-group-outline", activeIcon: "account-group" },
  { routeName: "products", label: "products", icon: "tag-multiple-outline", activeIcon: "tag-multiple" },
  { routeName: "documents", label: "documents", icon: "file-document-outline", activeIcon: "file-document" },
  {
    routeName: "more",
    label: "more",
    icon: "dots-horizontal-circle-outline",
    activeIcon: "dots-horizontal-circle",
  },
] as const;

export function TabBar(props: BottomTabBarProps): ReactElement {
  const current = props.state.routes[props.state.index]?.name ?? "index";
  return (
    <AreaContext value={areaOf(current)}>
      <Bar {...props} current={current} />
    </AreaContext>
  );
}

/** It looks afloat, but takes its own room beneath the screen and so covers nothing. */
function Bar({ navigation, insets, current }: BottomTabBarProps & { current: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const cramped = useIsCramped();
  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, label, icon, activeIcon }) => {
          const active = routeName === current;
          const ink = active ? "accent" : "muted";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={cramped ? t(`shell.tabs.${label}`) : undefined}
              aria-selected={active}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, cramped && styles.iconOnly]}
            >
              <View style={[styles.patch, active && styles.activePatch]}>
                <Icon name={active ? activeIcon : icon} color={ink} />
              </View>
              {!cramped && (
                <FittedText variant="caption" color={ink} align="center" maxFontSizeMultiplier={1.2}>
                  {t(`shell.tabs.${label}`)}
                </FittedText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { alignItems: "center", paddingHorizontal: space.sm, paddingTop: 2, backgroundColor: colors.page },
  bar: {
    width: "100%",
    maxWidth: 560,
    flexDirection: "row",
    paddingHorizontal: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingHorizontal: 2, paddingVertical: 7 },
  iconOnly: { flexBasis: 0, minWidth: 0, justifyContent: "center" },
  patch: {
    width: 44,
    maxWidth: "100%",
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    overflow: "hidden",
  },
  activePatch: { backgroundColor: colors.accentTile },
}));
