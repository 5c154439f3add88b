// Expo's command line with no telemetry and no need for a network or an account, in any shell.
// EXPO_OFFLINE=0 lets it go online, for example to fetch Expo Go for an emulator.
process.env.EXPO_NO_TELEMETRY = "1";
process.env.EXPO_OFFLINE ??= "1";

// The Hermes compiler is not shipped for Linux on Arm.
if (process.argv[2] === "export" && process.platform === "linux" && process.arch === "arm64") {
  process.argv.push("--no-bytecode");
}

await import("expo/bin/cli");
