const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { withAndroidManifest } = require("expo/config-plugins");

const CATALOGUES = path.join(__dirname, "../src/shared/i18n/locales");
/** Where Apple's name for a language is not its plain code. */
const APPLE_CODES = { zh: "zh-Hans" };

const PROMPTS = {
  NSCameraUsageDescription: "cameraPermission",
  NSFaceIDUsageDescription: "faceIdPermission",
};

const catalogue = (file) => JSON.parse(readFileSync(path.join(CATALOGUES, file), "utf8"));
const promptsIn = (texts, write = (text) => text) =>
  Object.fromEntries(Object.entries(PROMPTS).map(([name, key]) => [name, write(texts[key])]));

/** iOS explains the camera and Face ID in the phone's language, from the app's catalogues. Android words its own. */
module.exports = function withCameraPrompt(config) {
  const english = catalogue("en/native.json");
  const translations = readdirSync(CATALOGUES)
    .filter((file) => file.endsWith(".json"))
    .map((file) => [path.basename(file, ".json"), { ...english, ...catalogue(file).native }]);
  config.ios.infoPlist = { ...config.ios.infoPlist, ...promptsIn(english) };
  config.locales = Object.fromEntries(
    [["en", english], ...translations].map(([language, texts]) => [
      APPLE_CODES[language] ?? language,
      // Expo writes the text between quotes as it is.
      { ios: promptsIn(texts, (text) => text.replace(/["\\]/g, "\\$&")) },
    ]),
  );

  // Asking for the camera would otherwise hide the app from devices with none, where codes can be typed.
  return withAndroidManifest(config, (mod) => {
    mod.modResults.manifest["uses-feature"] = ["camera", "camera.autofocus"].map((feature) => ({
      $: { "android:name": `android.hardware.${feature}`, "android:required": "false" },
    }));
    return mod;
  });
};
