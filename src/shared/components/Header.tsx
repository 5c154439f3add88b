import { useContext, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, size, space, useIsCramped } from "@/shared/theme";
import { useIsSample } from "../data/useSample";
import { InTabsContext } from "../navigation/inTabs";
import { useGoBack } from "../navigation/useGoBack";
import { FittedText } from "./FittedText";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { IconButton, type IconButtonProps } from "./IconButton";
import { SampleBar } from "./SampleBar";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** An icon stands alone only where everyone knows it. Any other action shows a `word`. */
type HeaderAction = Pick<IconButtonProps, "label" | "onPress"> & ({ icon: IconName } | { word: string });

export interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** One or two. Put more in an `ActionSheet`. */
  actions?: readonly HeaderAction[];
  /** False hides the back button, and a function replaces what it does. Tabs have none. */
  back?: false | (() => void);
  /** Shown on the gradient beneath the title. Its text takes `color="onGradient"`. */
  hero?: ReactNode;
}

const LONG_TITLE = 18;
/** On a narrower screen, the title needs the room that a badge and the back button would both take. */
const BADGE_WIDTH = 360;
const WORD_WIDTH = 72;

export function Header({ title, subtitle, icon, actions = [], back, hero }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(InTabsContext);
  const isSample = useIsSample();
  const goBack = useGoBack();
  const hasBack = back !== false && !inTabs;
  const { width } = useWindowDimensions();
  const long = title.length > LONG_TITLE;
  const cramped = useIsCramped();
  const hasWord = actions.some((action) => "word" in action);
  const badge = !long && !cramped && !hasWord && (inTabs || width >= BADGE_WIDTH) && icon;
  // The sides grow alike, which centres the title until it needs their room.
  return (
    <Gradient
      of="header"
      style={[
        styles.header,
        { paddingTop: insets.top + space.sm, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      {isSample && <SampleBar />}
      <View style={[styles.bar, cramped && styles.stacked]}>
        <View style={[styles.side, { minWidth: hasBack ? size.target : 0 }]}>
          {hasBack && (
            <IconButton variant="glass" icon="arrow-left" label={t("common.back")} onPress={back || goBack} />
          )}
        </View>
        <View style={[styles.middle, cramped && styles.ownLine]}>
          {badge && (
            <View style={styles.badge}>
              <Icon name={badge} size={20} color="onGradient" />
            </View>
          )}
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              color="onGradient"
              align={badge ? "start" : "center"}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={long ? styles.longTitle : !inTabs && styles.workingTitle}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="meta" color="onGradient" align={badge ? "start" : "center"} numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        <View
          style={[styles.side, styles.end, { minWidth: hasWord ? WORD_WIDTH : actions.length * size.target }]}
        >
          {actions.map((action) =>
            "icon" in action ? (
              <IconButton key={action.label} variant="glass" {...action} />
            ) : (
              <Touchable
                key={action.label}
                aria-label={action.label}
                onPress={() => action.onPress()}
                style={styles.worded}
              >
                <FittedText variant="label" color="onGradient">
                  {action.word}
                </FittedText>
              </Touchable>
            ),
          )}
        </View>
      </View>
      {!!hero && <View style={styles.hero}>{hero}</View>}
    </Gradient>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    alignItems: "center",
    paddingBottom: space.md,
    borderBottomStartRadius: radius.sheet,
    borderBottomEndRadius: radius.sheet,
    overflow: "hidden",
  },
  bar: {
    width: "100%",
    maxWidth: size.content,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  stacked: { flexWrap: "wrap", alignContent: "center", justifyContent: "center" },
  ownLine: { minWidth: 100, justifyContent: "center" },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  worded: { flexShrink: 1, justifyContent: "center", alignItems: "center", paddingHorizontal: space.xs },
  middle: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 10 },
  badge: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.glass,
  },
  titles: { flexShrink: 1 },
  workingTitle: { fontSize: 20 },
  longTitle: { fontSize: 18 },
  hero: {
    width: "100%",
    maxWidth: size.content,
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
