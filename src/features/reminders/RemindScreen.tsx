import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryView, Screen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { Composer } from "./components/Composer";
import { prepareReminder } from "./prepare";

export function RemindScreen(): ReactElement {
  const { t } = useTranslation();
  const contactId = Number(useLocalSearchParams<{ id: string }>().id);
  const goBack = useGoBack("/collections");
  const reminder = useLedgerQuery(prepareReminder, contactId, { keepPrevious: false });
  const title = t("reminders.title");

  if (reminder.data) {
    return <Composer key={contactId} title={title} reminder={reminder.data} onSent={goBack} />;
  }
  return (
    <Screen title={title} icon="message-text-outline">
      <QueryView query={reminder}>
        {() => (
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t("reminders.nothingOwed")}
            message={t("refusals.nothingOwed")}
            action={{ label: t("common.done"), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
