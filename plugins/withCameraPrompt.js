const { existsSync, readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { withAndroidManifest } = require("expo/config-plugins");

const I18N = path.join(__dirname, "../src/shared/i18n");
/** Where Apple's name for a language is not its plain code. */
const APPLE_CODES = { zh: "zh-Hans" };

const readJson = (file) => JSON.parse(readFileSync(path.join(I18N, file), "utf8"));

function promptsByLanguage() {
  const prompts = existsSync(path.join(I18N, "en/native.json"))
    ? { en: readJson("en/native.json").cameraPermission }
    : {};
  for (const file of readdirSync(path.join(I18N, "locales")).filter((name) => name.endsWith(".json"))) {
    const prompt = readJson(`locales/${file}`).native?.cameraPermission;
    if (prompt) prompts[path.basename(file, ".json")] = prompt;
  }
  return prompts;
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
