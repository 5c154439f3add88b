import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { differsInVat } from "@/ledger/import/candidates";
import type { UnusedColumn } from "@/ledger/import/checks";
import { headingsAt, samplesOf, titlesAt, withColumn, type Headings } from "@/ledger/import/headings";
import { FIELDS, type Field } from "@/ledger/import/model";
import { HEADING_ROWS, textOf } from "@/ledger/import/table";
import { Banner, Button, Card, Detail, Section, Sheet, Text } from "@/shared/components";
import { Select } from "@/shared/form";
import type { OpenedFile } from "../hooks/useOpenedFile";
import { fieldLabel } from "../wording";

interface ColumnsCardProps {
  file: OpenedFile;
  headings: Headings;
  unused: readonly UnusedColumn[];
  onChange: (headings: Headings) => void;
}

const NONE = -1;
const MOST_NAMED = 6;
const excerpt = (cells: readonly string[]): string =>
  cells.filter(Boolean).slice(0, 4).join(" · ").slice(0, 80);

/** Which column is read as what, with a sheet to change it. */
export function ColumnsCard({ file, headings, unused, onChange }: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { table, kind } = file;
  const { row, match } = headings;
  const titles = titlesAt(table, row);
  const titleOf = (column: number): string =>
    excerpt([titles[column] ?? ""]) || t("import.column", { number: column + 1 });
  const columnsOf = (field: Field): string | undefined => match[field]?.map(titleOf).join(" · ");

  function named(hasNumbers: boolean): string {
    const all = unused.filter((each) => each.hasNumbers === hasNumbers).map(({ column }) => titleOf(column));
    const rest = all.length - MOST_NAMED;
    return (rest > 1 ? [...all.slice(0, MOST_NAMED), t("import.moreColumns", { count: rest })] : all).join(
      " · ",
    );
  }
  const otherVat = FIELDS[kind].filter((field) => differsInVat(columnsOf(field) ?? "", field, file));
  const [numbers, others] = [named(true), named(false)];

  const columnOptions = () => [
    { value: NONE, label: t("import.notImported") },
    ...Array.from({ length: table.width }, (_, value) => ({
      value,
      label: titleOf(value),
      detail: excerpt(samplesOf(table, row, value)),
    })),
  ];
  const rowOptions = table.rows
    .slice(0, HEADING_ROWS)
    .map((cells, value) => ({
      value,
      label: t("import.row", { row: value + 1 }),
      detail: excerpt(cells.map(textOf)),
    }))
    .filter(({ detail }) => detail);

  return (
    <Section title={t("import.columns")} action={{ label: t("common.change"), onPress: () => setOpen(true) }}>
      {otherVat.map((field) => (
        <Banner
          key={field}
          kind="warning"
          message={t(field === "salePrice" && file.pricesIncludeVat ? "import.lacksVat" : "import.hasVat", {
            column: columnsOf(field),
          })}
        />
      ))}
      {!!numbers && <Banner kind="warning" message={t("import.unusedNumbers", { columns: numbers })} />}
      {(Object.keys(match).length > 0 || !!others) && (
        <Card>
          {FIELDS[kind].map(
            (field) =>
              match[field] && <Detail key={field} label={fieldLabel(t, field)} value={columnsOf(field)} />,
          )}
          {!!others && <Text variant="meta">{t("import.unused", { columns: others })}</Text>}
        </Card>
      )}
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t("import.columns")}
        footer={<Button label={t("common.done")} onPress={() => setOpen(false)} />}
      >
        <Select
          label={t("import.headingRow")}
          options={[{ value: NONE, label: t("import.noHeadings") }, ...rowOptions]}
          value={row ?? NONE}
          onChange={(next) => onChange(headingsAt(table, next === NONE ? null : next, file))}
        />
        {FIELDS[kind].map((field) => (
          <Select
            key={field}
            label={fieldLabel(t, field)}
            text={columnsOf(field) ?? t("import.notImported")}
            options={columnOptions}
            value={match[field]?.[0] ?? NONE}
            onChange={(column) => onChange(withColumn(headings, field, column === NONE ? null : column))}
          />
        ))}
      </Sheet>
    </Section>
  );
}
