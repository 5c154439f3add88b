import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { InTabsContext } from "@/shared/navigation/inTabs";
import { AreaContext } from "@/shared/theme";
import { areaOf } from "./areas";
import { TabBar, TABS } from "./TabBar";

export function TabsLayout(): ReactElement {
  return (
    <InTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Tab routeName={route.name}>{children}</Tab>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </InTabsContext>
  );
}

function Tab({ routeName, children }: { routeName: string; children: ReactNode }): ReactElement {
  // A browser only stacks the tabs, and would let the keyboard reach the covered ones.
  // They are hidden as the stack hides its screens, inline, which is what coveredScreens.css looks for.
  const covered = !useIsFocused() && Platform.OS === "web";
  return (
    <AreaContext value={areaOf(routeName)}>
      <View aria-hidden={covered} style={{ flex: 1, display: covered ? "none" : "flex" }}>
        {children}
      </View>
    </AreaContext>
  );
}
