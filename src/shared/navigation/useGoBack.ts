import { router, useNavigation, type Href } from "expo-router";

/** Leaves this screen once, however often it is called. A screen opened by a link leaves to `fallback`. */
export function useGoBack(fallback: Href = "/"): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(fallback);
  };
}
