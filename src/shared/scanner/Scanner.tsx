import { useIsFocused } from "expo-router";
import { lazy, Suspense, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "@/shared/keyboard";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { haptics } from "@/services/haptics";
import { makeStyles, size, space } from "@/shared/theme";
import { IconButton, Spinner, Text } from "../components";
import { TextFlowView } from "../components/TextFlowView";
import { Gradient } from "../components/Gradient";
import { Overlay } from "../components/Overlay";
import { ToastHost } from "../components/Toast";
import { TypedCode } from "./TypedCode";
import { prepareDecoder } from "./decoder";

const Viewfinder = lazy(async () => {
  await prepareDecoder();
  return { default: (await import("./Viewfinder")).Viewfinder };
});

interface ScannerProps {
  visible: boolean;
  onClose: () => void;
  /** Unless `continuous`, the scanner closes first, so it may navigate or open a sheet. */
  onCode: (code: string) => void;
  /** Stays open for item after item. A code held in view counts once. */
  continuous?: boolean;
  /** Shown beneath the camera, such as the item that was just added. */
  children?: ReactNode;
}

/** Reads barcodes and QR codes on the whole screen, or takes a code by hand. */
export function Scanner({
  visible,
  onClose,
  onCode,
  continuous,
  children,
}: ScannerProps): ReactElement | null {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const answered = useRef(false);

  useEffect(() => {
    if (visible) answered.current = false;
  }, [visible]);

  function take(code: string): void {
    if (answered.current) return;
    haptics.tick();
    if (continuous) return onCode(code);
    answered.current = true;
    onClose();
    onCode(code);
  }

  if (!visible || !focused) return null;
  return (
    <Overlay label={t("scanner.title")} onClose={onClose}>
      <Panel onCode={take} onClose={onClose} continuous={continuous}>
        {children}
      </Panel>
    </Overlay>
  );
}

function Panel({ onCode, onClose, continuous, children }: Omit<ScannerProps, "visible">): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <TextFlowView style={styles.screen}>
      <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
        <Gradient style={[styles.bar, { paddingTop: insets.top + space.sm }]}>
          <IconButton variant="glass" icon="close" label={t("common.close")} onPress={onClose} />
          <Text role="heading" variant="figure" color="onGradient" align="center" style={styles.title}>
            {t("scanner.title")}
          </Text>
        </Gradient>
      </View>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        <View style={styles.fill}>
          <Suspense fallback={<Spinner />}>
            <Viewfinder onCode={onCode} />
          </Suspense>
        </View>
        <View style={[styles.controls, { paddingBottom: insets.bottom + space.md }]}>
          {children}
          <TypedCode onCode={onCode} onDone={continuous ? onClose : undefined} />
        </View>
      </KeyboardAvoidingView>
      <ToastHost place={{ top: barHeight }} />
    </TextFlowView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: space.md, paddingBottom: space.sm },
  title: { flex: 1, marginEnd: size.target },
  controls: { width: "100%", maxWidth: size.content, alignSelf: "center", gap: space.sm, padding: space.md },
}));
