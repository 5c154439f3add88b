import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { DarkTheme, DefaultTheme, LocaleProvider, SplashScreen, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, useColorScheme } from "react-native";
import { files } from "@/services/files";
import { ConfirmHost } from "@/shared/components/Confirm";
import { TextFlowView } from "@/shared/components/TextFlowView";
import { useTextFlow, useLanguage } from "@/shared/i18n";
import { SchemeContext, useTheme } from "@/shared/theme";
import { BookProvider } from "./BookProvider";
import { DeviceRoot } from "./DeviceRoot";

void SplashScreen.preventAutoHideAsync();
files.clearLeftovers();

/** The data is local: it needs no network, and goes stale only when the app itself saves. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <SchemeContext value={useColorScheme() === "dark" ? "dark" : "light"}>
      <ThemedProviders>{children}</ThemedProviders>
    </SchemeContext>
  );
}

function ThemedProviders({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  const textFlow = useTextFlow();
  const navigationTheme = scheme === "dark" ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return (
    <DeviceRoot>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider
          value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: colors.page } }}
        >
          <LocaleProvider direction={textFlow}>
            <TextFlowView style={[styles.fill, { backgroundColor: colors.page }]}>
              <StatusBar style="light" />
              <BookProvider>{children}</BookProvider>
              <ConfirmHost />
            </TextFlowView>
          </LocaleProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </DeviceRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
