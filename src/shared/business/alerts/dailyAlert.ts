import type { Book } from "@/ledger/book";
import { alertFacts, type AlertFacts } from "@/ledger/reminders/alerts";
import type { DailyAlert } from "@/services/notifications/types";
import { translatorFor, type Translator } from "@/shared/i18n/translator";

/**
 * The text is fixed when it is scheduled. While the app stays closed nothing is paid or sold, and only due dates
 * pass: so a count of overdue debts is a floor when others are open, and a due date is given without a tense.
 */
function aboutDebts({ t, format }: Translator, facts: AlertFacts): string | null {
  const { openCount, overdueCount, firstDueDate } = facts;
  if (firstDueDate === null) return null;
  if (overdueCount === 0) return t("alerts.open", { count: openCount, date: format.date(firstDueDate) });
  return t(overdueCount === openCount ? "alerts.overdue" : "alerts.overdueAtLeast", { count: overdueCount });
}

function leadingSubject({ overdueCount, lowCount }: AlertFacts): "overdue" | "lowStock" | "open" {
  if (overdueCount > 0) return "overdue";
  return lowCount > 0 ? "lowStock" : "open";
}

/** Null with nothing open and nothing low. It shows on the lock screen, so it holds no name and no amount. */
export async function dailyAlertOf(book: Book): Promise<DailyAlert | null> {
  const facts = await alertFacts(book);
  if (!facts || facts.openCount + facts.lowCount === 0) return null;
  const translator = await translatorFor(facts.language, facts.country);
  const { t } = translator;
  const subject = leadingSubject(facts);
  const lines = [
    aboutDebts(translator, facts),
    facts.lowCount > 0 && t("alerts.low", { count: facts.lowCount }),
  ];
  if (subject === "lowStock") lines.reverse();
  return {
    hour: facts.hour,
    title: t(`alerts.titles.${subject}`),
    body: lines.filter(Boolean).join("\n"),
    target: subject === "lowStock" ? "lowStock" : "collections",
    channelName: t("alerts.channel"),
  };
}
