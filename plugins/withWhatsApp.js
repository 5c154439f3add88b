const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const SCHEME = "whatsapp";

/** `Linking.canOpenURL` says no to any scheme that the app has not declared. */
module.exports = function withWhatsApp(config) {
  config = withInfoPlist(config, (mod) => {
    const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, SCHEME])];
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const [queries] = (mod.modResults.manifest.queries ??= [{}]);
    queries.intent = [
      ...(queries.intent ?? []).filter((intent) => intent.data?.[0].$["android:scheme"] !== SCHEME),
      {
        action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
        data: [{ $: { "android:scheme": SCHEME, "android:host": "send" } }],
      },
    ];
    return mod;
  });
};
