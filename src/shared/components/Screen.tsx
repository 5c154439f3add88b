import { useIsFocused } from "expo-router";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "@/shared/keyboard";
import { FIELD_CLEARANCE } from "@/shared/keyboard/useFieldInView";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, size, space, useIsCramped } from "@/shared/theme";
import { InTabsContext } from "../navigation/inTabs";
import { Header, type HeaderProps } from "./Header";
import { ToastHost } from "./Toast";

interface ScreenProps extends HeaderProps {
  /** Pinned beneath the header: a search bar, tabs, filters. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a `PagedList`. It then has no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The height of the smallest phone, in which every screen's pinned parts leave room for its body. */
const LEAST_HEIGHT = 640;

export function Screen(props: ScreenProps): ReactElement {
  const cramped = useIsCramped();
  if (!cramped) return <PinnedScreen {...props} />;
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, height: LEAST_HEIGHT }}
      keyboardShouldPersistTaps="handled"
    >
      <PinnedScreen {...props} />
    </ScrollView>
  );
}

function PinnedScreen({ toolbar, footer, scroll = true, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const inTabs = useContext(InTabsContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = inTabs ? 0 : insets.bottom;
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };

  // A scrolling body stays put while the footer rides the keyboard. A list shrinks instead.
  return (
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header {...header} />
      <View style={[styles.fill, sides]}>
        {!!toolbar && <View style={[styles.column, styles.toolbar]}>{toolbar}</View>}
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
          >
            <View style={[styles.column, styles.body]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
      </View>
      <KeyboardStickyView enabled={scroll && !inTabs} offset={{ opened: bottomInset }}>
        <View
          style={[styles.bottom, !!footer && !inTabs && styles.bar, sides, { paddingBottom: bottomInset }]}
        >
          {!!footer && (
            <View
              style={[styles.column, styles.footer]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardStickyView>
      {focused && <ToastHost place={{ bottom: (footer ? footerHeight : 0) + bottomInset }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: size.content, alignSelf: "center" },
  toolbar: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  body: { gap: space.lg, padding: space.lg },
  bottom: { backgroundColor: colors.page },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 10 },
}));
