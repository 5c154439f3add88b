import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, PanResponder, Platform, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "@/shared/keyboard";
import { useFieldInView } from "@/shared/keyboard/useFieldInView";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, space } from "@/shared/theme";
import { TextFlowView } from "./TextFlowView";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { takesTap } from "./secondTap";
import { Text } from "./Text";
import { ToastHost } from "./Toast";

export interface SheetProps {
  visible: boolean;
  /** Called by the close button, the backdrop, a drag down, Android's Back and Escape. */
  onClose: () => void;
  title: string;
  /** Mounted only while the sheet is open, so each opening starts afresh. */
  children: ReactNode;
  /** Pinned beneath the content, above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself: the sheet is tall, and has no padding. */
  fill?: boolean;
}

const RISE = 240;
const DRAG_TO_CLOSE = 80;

/** It steps aside while another screen is in front, as after a tap on a notification. */
export function Sheet(props: SheetProps): ReactElement | null {
  const focused = useIsFocused();
  if (!props.visible || !focused) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ onClose, title, children, footer, fill }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => settle(offset), [offset]);

  const scroll = useRef<ScrollView>(null);
  const fieldInView = useFieldInView(() => scroll.current);

  const drag = PanResponder.create({
    // Left to the overlay at its start, a touch would not be offered to the handle again when it moves.
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderTerminate: () => settle(offset),
    onPanResponderRelease: (_, { dy }) => {
      settle(offset);
      if (dy > DRAG_TO_CLOSE) onClose();
    },
  });

  return (
    <TextFlowView style={styles.scrim}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + space.xl }]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => takesTap(event) && onClose()}
        />
        <Animated.View
          style={[
            styles.panel,
            fill && styles.tall,
            { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
          ]}
        >
          <View testID="sheet-handle" {...drag.panHandlers}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
          </View>
          {fill ? (
            children
          ) : (
            <ScrollView
              ref={scroll}
              {...fieldInView}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost place={{ top: insets.top }} />
    </TextFlowView>
  );
}

function settle(offset: Animated.Value): void {
  Animated.timing(offset, {
    toValue: 0,
    duration: 180,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== "web",
  }).start();
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", overflow: "hidden" },
  panel: {
    width: "100%",
    maxWidth: 560,
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: 680 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  heading: { flexDirection: "row", alignItems: "center", paddingStart: space.lg, paddingEnd: space.xs },
  title: { flex: 1, fontSize: 18, marginVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
