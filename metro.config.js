const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build of SQLite is WebAssembly.
config.resolver.assetExts.push("wasm");

// FAKE_STORE=1 builds the app with an in-memory store, by preferring *.fake-store.ts files. It picks a file
// and inlines no value, so Metro's cache cannot carry the fake into a release.
if (process.env.FAKE_STORE === "1") config.resolver.sourceExts.unshift("fake-store.ts");

module.exports = config;
