import type { Period } from "@/ledger/dates/calendar";

export const REPORTS = {
  monthly: { href: "/reports/monthly", icon: "chart-bar" },
  profit: { href: "/reports/profit", icon: "trending-up" },
  inventory: { href: "/reports/inventory", icon: "package-variant-closed" },
  dead: { href: "/reports/dead-stock", icon: "timer-sand" },
} as const;

export type ReportName = keyof typeof REPORTS;

/** For a file's name, in which ISO dates sort. */
export const periodLabel = ({ from, to }: Period): string => `${from} – ${to}`;
