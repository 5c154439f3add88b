const { AndroidConfig, withInfoPlist, withStringsXml } = require("expo/config-plugins");

/** The name under the icon, where the full one would be cut off. */
module.exports = function withShortName(config, { name }) {
  config = withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleDisplayName = name;
    return mod;
  });
  return withStringsXml(config, (mod) => {
    mod.modResults = AndroidConfig.Strings.setStringItem(
      [{ $: { name: "app_name" }, _: name }],
      mod.modResults,
    );
    return mod;
  });
};
