import {
  createContext,
  useContext,
  useLayoutEffect,
  type Context,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface OverlayProps {
  label: string;
  /** Called by Android's Back, Escape and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** True behind the app lock, above which nothing may open. */
export const OverlaysHeld = createContext(false);

const Layer = Platform.OS === "ios" ? WindowLayer : ModalLayer;

/** Covers the whole window while it is mounted. The last one mounted is on top. */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useContext(OverlaysHeld) ? null : <Layer {...props} />;
}

function ModalLayer({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** React Native's types leave it out. A list reads it to warn that it is inside a scroll view. */
const OuterScroll = (ScrollView as typeof ScrollView & { Context: Context<null> }).Context;

/**
 * A Modal on iOS is a view controller, and those come and go one at a time. One that takes another's place is
 * never shown, and of two that close together the lower stays and blocks every touch. A plain view has no such limit.
 */
function WindowLayer({ onClose, children }: OverlayProps): ReactElement {
  // Otherwise typing would go on in a covered field.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    // Takes the touches that nothing in the overlay wants, which would rise to whatever rendered it. It stays
    // outside, since iOS does not scroll what lies within the view that holds a touch.
    <View style={styles.outOfFlow} onStartShouldSetResponder={() => true}>
      <FullWindowOverlay>
        <View style={styles.fill} onAccessibilityEscape={onClose}>
          <OuterScroll value={null}>{children}</OuterScroll>
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, outOfFlow: { position: "absolute" } });
