const { cpSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod, withSettingsGradle } = require("expo/config-plugins");

const ORIGINAL = path.join(path.dirname(require.resolve("expo-camera/package.json")), "android");
const SOURCES = "src/main/java/expo/modules/camera";
/** Version 3.1 is built with a newer Kotlin than React Native's can read. */
const ZXING = "io.github.zxing-cpp:android:2.3.0";
const USE_COPY = "project(':expo-camera').projectDir = file('expo-camera')";

/** Each is a file, a text that it must hold, and what takes that text's place. */
const EDITS = [
  // expo-camera's own switch, which leaves ML Kit out of the app. Its plugin would turn off scanning on iOS too.
  ["build.gradle", "findProperty('expo.camera.barcode-scanner-enabled')", '"false"'],
  ["build.gradle", "\ndependencies {", `\ndependencies {\n  implementation "${ZXING}"`],
  // It asks Play services to download Google's own scanner when the app is installed.
  ["src/main/AndroidManifest.xml", /<application>.*<\/application>/s, ""],
  [`${SOURCES}/ExpoCameraView.kt`, " && CameraUtils.isMLKitBarcodeScannerAvailable()", ""],
  [`${SOURCES}/ExpoCameraView.kt`, "analyzers.BarcodeAnalyzer", "analyzers.ZxingAnalyzer"],
  [`${SOURCES}/ExpoCameraView.kt`, "BarcodeAnalyzer(barcodeFormats)", "ZxingAnalyzer(barcodeFormats)"],
];

function copyCamera(copy) {
  cpSync(ORIGINAL, copy, { recursive: true });
  cpSync(path.join(__dirname, "ZxingAnalyzer.kt"), path.join(copy, SOURCES, "analyzers/ZxingAnalyzer.kt"));
  for (const [file, text, replacement] of EDITS) {
    const before = readFileSync(path.join(copy, file), "utf8");
    const after = before.replace(text, replacement);
    if (after === before) throw new Error(`expo-camera has changed: its ${file} no longer holds ${text}`);
    writeFileSync(path.join(copy, file), after);
  }
}

/**
 * On Android expo-camera reads barcodes with ML Kit, which reports to Google and has no switch to stop that.
 * This builds a copy of expo-camera that reads them with zxing-cpp. It needs `buildFromSource` in package.json.
 */
module.exports = function withOpenDecoder(config) {
  config = withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(USE_COPY)) mod.modResults.contents += `\n${USE_COPY}\n`;
    return mod;
  });
  return withDangerousMod(config, [
    "android",
    (mod) => {
      copyCamera(path.join(mod.modRequest.platformProjectRoot, "expo-camera"));
      return mod;
    },
  ]);
};
