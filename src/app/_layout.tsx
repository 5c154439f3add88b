import { CrashScreen } from "@/features/shell/CrashScreen";

export { RootLayout as default } from "@/features/shell/RootLayout";

export const unstable_settings = { screenErrorBoundary: CrashScreen };
