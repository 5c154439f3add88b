import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HEADING_ROWS, headingsAt, withColumn, type Headings } from "@/ledger/import/headings";
import { FIELDS, type ImportKind } from "@/ledger/import/model";
import { Button, Card, Detail, Section, Sheet, Text } from "@/shared/components";
import { Select } from "@/shared/form";
import type { OpenedFile } from "../openFile";

interface ColumnsCardProps {
  file: OpenedFile;
  kind: ImportKind;
  headings: Headings;
  onChange: (headings: Headings) => void;
}

const NONE = -1;
const MOST_COLUMNS = 200;
const excerpt = (cells: readonly (string | undefined)[]): string =>
  cells.filter(Boolean).slice(0, 4).join(" · ").slice(0, 80);

/** Which column is read as what, with a sheet to change it. */
export function ColumnsCard({ file, kind, headings, onChange }: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { rows } = file.table;
  const { match } = headings;
  const row = headings.row ?? NONE;
  const top = rows.slice(row + 1, row + 1 + HEADING_ROWS);
  const width = Math.min(MOST_COLUMNS, Math.max(rows[row]?.length ?? 0, ...top.map(({ length }) => length)));
  const columns = Array.from({ length: width }, (_, value) => ({
    value,
    label: excerpt([rows[row]?.[value]]) || t("import.column", { number: value + 1 }),
    detail: excerpt(top.map((cells) => cells[value])),
  }));
  const unused = columns.filter(({ value, detail }) => detail && !Object.values(match).includes(value));
  const headingRows = rows
    .slice(0, HEADING_ROWS)
    .map((cells, value) => ({ value, label: t("import.row", { row: value + 1 }), detail: excerpt(cells) }))
    .filter(({ detail }) => detail);

  return (
    <Section title={t("import.columns")} action={{ label: t("import.change"), onPress: () => setOpen(true) }}>
      <Card>
        {FIELDS[kind].map((field) => {
          const column = columns[match[field] ?? NONE];
          return column && <Detail key={field} label={t(`exports.columns.${field}`)} value={column.label} />;
        })}
        {unused.length > 0 && (
          <Text variant="meta">
            {t("import.unused", { columns: unused.map(({ label }) => label).join(" · ") })}
          </Text>
        )}
      </Card>
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        title={t("import.columns")}
        footer={<Button label={t("common.done")} onPress={() => setOpen(false)} />}
      >
        <Select
          label={t("import.headingRow")}
          options={[{ value: NONE, label: t("import.noHeadings") }, ...headingRows]}
          value={row}
          onChange={(next) => onChange(headingsAt(rows, next === NONE ? null : next, kind, file.vocabulary))}
        />
        {FIELDS[kind].map((field) => (
          <Select
            key={field}
            label={t(`exports.columns.${field}`)}
            options={[{ value: NONE, label: t("import.notImported") }, ...columns]}
            value={match[field] ?? NONE}
            onChange={(column) => onChange(withColumn(headings, field, column === NONE ? null : column))}
          />
        ))}
      </Sheet>
    </Section>
  );
}
