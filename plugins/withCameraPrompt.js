const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { withAndroidManifest } = require("expo/config-plugins");

const CATALOGUES = path.join(__dirname, "../src/shared/i18n/locales");
/** Where Apple's name for a language is not its plain code. */
const APPLE_CODES = { zh: "zh-Hans" };

function promptsByLanguage() {
  const promptIn = (file) =>
    JSON.parse(readFileSync(path.join(CATALOGUES, file), "utf8")).native.cameraPermission;
  const translations = readdirSync(CATALOGUES).filter((file) => file.endsWith(".json"));
  return {
    en: require(path.join(CATALOGUES, "en/native.json")).cameraPermission,
    ...Object.fromEntries(translations.map((file) => [path.basename(file, ".json"), promptIn(file)])),
  };
}

/** iOS explains the camera in the phone's language, from the app's catalogues. Android words its own prompt. */
module.exports = function withCameraPrompt(config) {
  const prompts = promptsByLanguage();
  config.ios.infoPlist = { ...config.ios.infoPlist, NSCameraUsageDescription: prompts.en };
  config.locales = Object.fromEntries(
    Object.entries(prompts).map(([language, prompt]) => [
      APPLE_CODES[language] ?? language,
      // Expo writes the text between quotes as it is.
      { ios: { NSCameraUsageDescription: prompt.replace(/["\\]/g, "\\$&") } },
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
