import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { LANGUAGES } from "@/shared/i18n/languages";
import { readCatalogue } from "../tests/support/catalogue";

const INPUTS = [
  "app.json",
  "package.json",
  "assets",
  "plugins",
  "modules",
  "src/shared/i18n",
  "tools/launch",
];
const MAIN = "android/app/src/main";
const IOS = "ios/OfflineBusinessLedger";
// Expo does not generate an iOS project on Windows.
const PLATFORMS = process.platform === "win32" ? ["android"] : ["android", "ios"];

let project;
const read = (file) => readFileSync(path.join(project, file), "utf8");
const node = (...args) =>
  execFileSync(process.execPath, args, { cwd: project, encoding: "utf8", env: { ...process.env, CI: "1" } });
const autolinking = (platform) =>
  JSON.parse(node("node_modules/expo/bin/autolinking", "resolve", "--platform", platform, "--json"));

function permissions(manifest, { removed }) {
  return [...manifest.matchAll(/<uses-permission [^>]*?android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), "ledger-prebuild-"));
  for (const input of INPUTS) cpSync(input, path.join(project, input), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  writeFileSync(
    path.join(project, "src/shared/i18n/locales/zh.json"),
    JSON.stringify({ native: { cameraPermission: '扫描"条码"', faceIdPermission: "解锁" } }),
  );
  node(
    "tools/launch/expo.mjs",
    "prebuild",
    "--no-install",
    "--platform",
    PLATFORMS.length > 1 ? "all" : "android",
  );
}, 180_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe("the generated Android project", () => {
  test("asks for the camera, the screen lock and vibration, and removes what libraries would add", () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(permissions(manifest, { removed: false })).toEqual([
      "CAMERA",
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
    expect(permissions(manifest, { removed: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECEIVE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has no network in a release", () => {
    expect(permissions(read("android/app/src/release/AndroidManifest.xml"), { removed: true })).toEqual([
      "INTERNET",
    ]);
  });

  test("stays out of cloud backups", () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(read(`${MAIN}/res/xml/data_extraction_rules.xml`)).toMatch(
      /<cloud-backup>.*<exclude domain="file" path="\."\/>.*<\/cloud-backup>/s,
    );
  });

  test("declares WhatsApp, right-to-left layout, an optional camera and the short name", () => {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(manifest).toMatch(/<queries>.*android:scheme="whatsapp".*<\/queries>/s);
    expect(manifest).toContain('android:supportsRtl="true"');
    expect(manifest).toContain('android:name="android.hardware.camera" android:required="false"');
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain('<string name="app_name">Ledger</string>');
  });

  test("reads barcodes without ML Kit, from a copy of expo-camera", () => {
    expect(autolinking("android").configuration.buildFromSource).toEqual(["expo-camera"]);
    expect(read("android/settings.gradle")).toMatch(/useExpoModules.*':expo-camera'.*file\('expo-camera'\)/s);
    const build = read("android/expo-camera/build.gradle");
    expect(build).toContain('def barcodeScannerEnabled = "false"');
    expect(build).toContain('isBarcodeScannerEnabled ? "implementation" : "compileOnly"');
    expect(build).toMatch(/implementation "io.github.zxing-cpp/);
    expect(build).not.toMatch(/(api|implementation) ".*(mlkit|gms)/);
    expect(read("android/expo-camera/src/main/AndroidManifest.xml")).not.toContain("mlkit");
    const view = read("android/expo-camera/src/main/java/expo/modules/camera/ExpoCameraView.kt");
    expect(view).toContain("ZxingAnalyzer(barcodeFormats)");
    expect(view).not.toMatch(/mlkit/i);
  });

  test("links the billing module", () => {
    const billing = autolinking("android").modules.find(({ packageName }) => packageName === "store-billing");
    expect(JSON.stringify(billing)).toContain("app.offlineledger.billing.StoreBillingModule");
  });

  test("links the address book's picker, which asks for no permission", () => {
    expect(JSON.stringify(autolinking("android").modules)).toContain("addressbook.AddressBookModule");
    expect(read("android/app/src/main/AndroidManifest.xml")).not.toContain("CONTACTS");
  });
});

describe.runIf(PLATFORMS.includes("ios"))("the generated iOS project", () => {
  test("starts through a scene, without which iOS 27 stops the app at launch", () => {
    expect(read(`${IOS}/Info.plist`)).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    const delegate = read(`${IOS}/AppDelegate.swift`);
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("startReactNative");
  });

  test("asks only for the camera and Face ID, and has no entitlement or background mode", () => {
    const info = read(`${IOS}/Info.plist`);
    expect(info.match(/NS\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
    ]);
    expect(info).not.toContain("UIBackgroundModes");
    expect(read(`${IOS}/OfflineBusinessLedger.entitlements`)).not.toContain("<key>");
  });

  test("declares WhatsApp, right-to-left layout and the short name", () => {
    const info = read(`${IOS}/Info.plist`).replace(/>\s+</g, "><");
    expect(info).toContain("<key>LSApplicationQueriesSchemes</key><array><string>whatsapp</string></array>");
    expect(info).toContain("<key>ExpoLocalization_supportsRTL</key><false/>");
    expect(info).toContain("<key>CFBundleDisplayName</key><string>Ledger</string>");
  });

  test("explains both in the words of the catalogues", () => {
    expect(read(`${IOS}/Info.plist`)).toMatch(/NSFaceIDUsageDescription<\/key>\s*<string>[^<]*your books/);
    expect(read(`${IOS}/Info.plist`)).toMatch(/NSCameraUsageDescription<\/key>\s*<string>[^<]*barcodes/);
    for (const language of LANGUAGES.filter((each) => each !== "zh")) {
      const { native } = readCatalogue(language);
      expect(read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
        `NSCameraUsageDescription = "${native.cameraPermission}";`,
      );
    }
    expect(read(`${IOS}/Supporting/zh-Hans.lproj/InfoPlist.strings`)).toContain(
      'NSCameraUsageDescription = "扫描\\"条码\\"";\nNSFaceIDUsageDescription = "解锁";',
    );
  });

  test("links billing, the kept folder, the address book, and the code that keeps the database out of iCloud", () => {
    const modules = Object.fromEntries(
      autolinking("apple").modules.map((module) => [module.packageName, module]),
    );
    expect(JSON.stringify(modules["store-billing"].modules)).toContain("StoreBillingModule");
    expect(JSON.stringify(modules["kept-folder"].modules)).toContain("KeptFolderModule");
    expect(JSON.stringify(modules["address-book"].modules)).toContain("AddressBookModule");
    expect(modules["no-cloud-backup"].appDelegateSubscribers).toEqual(["NoCloudBackupSubscriber"]);
  });
});
