const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} = require("expo/config-plugins");

// Debug builds need the network to reach Metro, so only the release build type loses it.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

// A transfer from phone to phone is the owner's own act and passes no server, so it stays allowed.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${["root", "file", "database", "sharedpref", "external"].map((domain) => `    <exclude domain="${domain}" path="."/>`).join("\n")}
  </cloud-backup>
</data-extraction-rules>
`;

function withAndroidFile(config, file, contents) {
  return withDangerousMod(config, [
    "android",
    (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, "app/src", file);
      mkdirSync(path.dirname(target), { recursive: true });
      writeFileSync(target, contents);
      return mod;
    },
  ]);
}

/** Must be first in `plugins`: the first plugin's changes are applied last, so it can undo the others'. */
module.exports = function withPrivacy(config) {
  config = withAndroidFile(config, "release/AndroidManifest.xml", RELEASE_MANIFEST);
  config = withAndroidFile(config, "main/res/xml/data_extraction_rules.xml", DATA_EXTRACTION_RULES);
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
  // expo-notifications asks for push, though the app's alerts are all local.
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};
