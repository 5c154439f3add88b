import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { notifier } from "@/services/notifications";
import type { AlertTarget } from "@/services/notifications/types";
import { toast } from "@/shared/components";
import { useBook } from "@/shared/data";
import { i18n } from "@/shared/i18n";
import { createAlertKeeper } from "./alertKeeper";

const ROUTES: Record<AlertTarget, Href> = { collections: "/collections", lowStock: "/products?filter=low" };

/** Mounted once, in the root. */
export function AlertScheduler(): null {
  const book = useBook();
  const [keeper] = useState(() =>
    createAlertKeeper(notifier, () => toast(i18n.t("alerts.failed"), { tone: "error" })),
  );

  // Every save invalidates every query, so one that reads nothing hears of each without holding anything up.
  useQuery({
    queryKey: ["saves"],
    initialData: null,
    notifyOnChangeProps: [],
    queryFn: () => {
      keeper.lookSoon(book, "saved");
      return null;
    },
  });

  // The book changes at midnight, and the permission may have changed while the app was away.
  useEffect(() => {
    keeper.lookSoon(book, "opened");
    const subscription = AppState.addEventListener("change", (state) =>
      state === "active" ? keeper.lookSoon(book, "opened") : void keeper.hurry(),
    );
    return () => {
      subscription.remove();
      keeper.stop();
    };
  }, [book, keeper]);

  useEffect(() => notifier.onTap((target) => router.navigate(ROUTES[target])), []);

  return null;
}
