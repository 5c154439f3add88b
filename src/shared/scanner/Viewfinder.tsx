import { CameraView, type BarcodeSettings } from "expo-camera";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, ScrollView, StyleSheet, View } from "react-native";
import { makeStyles, radius, space } from "@/shared/theme";
import { EmptyState, IconButton, Spinner, Text } from "../components";
import { watchSightings } from "./sightings";
import { useCameraAccess } from "./useCameraAccess";

const SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "ean13",
    "ean8",
    "upc_a",
    "upc_e",
    "itf14",
    "code128",
    "code39",
    "code93",
    "qr",
    "datamatrix",
  ],
};

export function Viewfinder({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [failed, setFailed] = useState(false);
  const [torch, setTorch] = useState(false);
  const [isNew] = useState(watchSightings);
  // In a browser the camera keeps the first callback that it is given.
  const latest = useRef(onCode);
  useEffect(() => {
    latest.current = onCode;
  });

  if (access === "asking") return <Spinner />;
  if (access === "denied" || failed) return <NoCamera denied={!failed} />;
  return (
    <View style={styles.camera}>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={({ data }) => {
          if (data.trim() && isNew(data, performance.now())) latest.current(data.trim());
        }}
        onMountError={() => setFailed(true)}
      />
      <View style={styles.aim}>
        <View style={styles.frame} />
      </View>
      <View style={styles.strip}>
        <Text variant="label" color="onGradient" style={styles.hint}>
          {t("scanner.aim")}
        </Text>
        <IconButton
          variant="glass"
          icon={torch ? "flashlight-off" : "flashlight"}
          label={t(torch ? "scanner.torchOff" : "scanner.torchOn")}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

function NoCamera({ denied }: { denied: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const settings = { label: t("scanner.openSettings"), onPress: () => void Linking.openSettings() };
  return (
    <ScrollView contentContainerStyle={styles.explanation} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon="camera-off-outline"
        tone="neutral"
        title={t(denied ? "scanner.deniedTitle" : "scanner.missingTitle")}
        message={t(denied ? "scanner.deniedMessage" : "scanner.missingMessage")}
        action={Platform.OS === "web" ? undefined : settings}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  camera: { flex: 1, backgroundColor: "black", overflow: "hidden" },
  aim: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  frame: {
    flex: 1,
    width: "85%",
    maxWidth: 360,
    maxHeight: 200,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: colors.onGradient,
    boxShadow: `0 0 0 2px ${colors.scrim}`,
  },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: space.lg,
    padding: space.xs,
    backgroundColor: "rgba(0, 0, 0, 0.7)",
  },
  hint: { flex: 1 },
  explanation: { flexGrow: 1, justifyContent: "center", padding: space.lg },
}));
