import type { Area } from "@/shared/theme";

/** A route takes the hue of the first pattern that its name starts with, and else that of More. */
const AREAS: readonly (readonly [RegExp, Area])[] = [
  [/^(index|onboarding)/, "today"],
  [/^(contact|collections|remind|chase|statement)/, "contacts"],
  [/^(sale|quick-sale|collect|pay|refund|account)/, "money"],
  [/^(product|price|stock|warehouse|transfer|count|scan)/, "stock"],
  [/^(document|return)/, "documents"],
];

export const areaOf = (routeName: string): Area =>
  AREAS.find(([pattern]) => pattern.test(routeName))?.[1] ?? "more";
