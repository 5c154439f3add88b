import { useEffect, useEffectEvent } from "react";
import { useGoBack } from "./useGoBack";

/** Has the browser ask before a reload or a close, and turns its Back into the app's, which asks too. */
export function useBrowserGuard(mustAsk: () => boolean): void {
  const goBack = useGoBack();

  const onUnload = useEffectEvent((event: BeforeUnloadEvent) => {
    if (mustAsk()) event.preventDefault();
  });
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable || !mustAsk())
      return;
    event.preventDefault();
    goBack();
  });

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener("beforeunload", (event) => onUnload(event), { signal });
    // Older browsers have no Navigation API, and leave without asking.
    window.navigation?.addEventListener("navigate", (event) => onNavigate(event), { signal });
    return () => listening.abort();
  }, []);
}
