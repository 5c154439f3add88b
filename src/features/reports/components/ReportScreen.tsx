import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "@/shared/components";
import { useCsvExport, type CsvWriting } from "../hooks/useCsvExport";
import { REPORTS, type ReportName } from "../reports";

interface ReportScreenProps<Data> {
  name: ReportName;
  /** The day or period of the figures, for the file's name. */
  covers: string;
  query: { data: Data | undefined; isPlaceholderData: boolean };
  csvOf: (data: Data) => CsvWriting;
  toolbar?: ReactNode;
  /** A `PagedList`. */
  children: ReactNode;
}

/** A report above the button that exports the figures it shows. */
export function ReportScreen<Data>({
  name,
  covers,
  query,
  csvOf,
  toolbar,
  children,
}: ReportScreenProps<Data>): ReactElement {
  const { t } = useTranslation();
  const csv = useCsvExport();
  const title = t(`reports.${name}.title`);
  const data = query.isPlaceholderData ? undefined : query.data;
  return (
    <Screen
      title={title}
      icon={REPORTS[name].icon}
      scroll={false}
      toolbar={toolbar}
      footer={
        <Button
          variant="secondary"
          icon="file-export-outline"
          label={t("exports.button")}
          busy={csv.busyWith !== null}
          disabled={data === undefined}
          onPress={() => data && csv.start(`${title} ${covers}`, csvOf(data))}
        />
      }
    >
      {children}
    </Screen>
  );
}
