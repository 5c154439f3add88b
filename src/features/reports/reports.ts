import type { Href } from "expo-router";
import type { Period } from "@/ledger/dates/calendar";
import type { Currency } from "@/ledger/money/currency";
import type { ReportFigure } from "@/ledger/reports/behind";

export const REPORTS = {
  earnings: { href: "/reports/earnings", icon: "finance" },
  vat: { href: "/reports/vat", icon: "percent-outline", needs: "usesVat" },
  monthly: { href: "/reports/monthly", icon: "chart-bar" },
  profit: { href: "/reports/profit", icon: "trending-up" },
  inventory: { href: "/reports/inventory", icon: "package-variant-closed", needs: "keepsStock" },
  dead: { href: "/reports/dead-stock", icon: "timer-sand", needs: "keepsStock" },
} as const;

export type ReportName = keyof typeof REPORTS;

/** For a file's name, in which ISO dates sort. */
export const periodLabel = ({ from, to }: Period): string => `${from} – ${to}`;

export const behindRoute = (figure: ReportFigure, currency: Currency, { from, to }: Period): Href =>
  `/reports/behind?figure=${figure}&currency=${currency}&from=${from}&to=${to}`;
