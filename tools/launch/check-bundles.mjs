// Fails unless each release bundle holds the real billing and none of the fake store, and a phone's has one font.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLES = ["web/_expo/static/js/web", "native/_expo/static/js/android", "native/_expo/static/js/ios"];
// Hermes bytecode keeps ASCII strings as they are.
const REAL = "StoreBilling";
const FAKE = ["fakeStore", "(fake store)"];

for (const folder of BUNDLES.map((bundle) => path.join("dist", bundle))) {
  const code = Buffer.concat(readdirSync(folder).map((file) => readFileSync(path.join(folder, file))));
  if (!code.includes(REAL) || FAKE.some((text) => code.includes(text))) {
    console.error(`${folder} was built with the fake store. Unset FAKE_STORE and build again.`);
    process.exit(1);
  }
}
console.log("No release bundle contains the fake store.");

const { fileMetadata } = JSON.parse(readFileSync("dist/native/metadata.json", "utf8"));
for (const [platform, { assets }] of Object.entries(fileMetadata)) {
  const fonts = assets.filter(({ ext }) => /^[ot]tf$/.test(ext));
  if (fonts.length !== 1) {
    console.error(`The ${platform} bundle holds ${fonts.length} fonts. See UNUSED in metro.config.js.`);
    process.exit(1);
  }
}
console.log("Each phone bundle holds one font.");
