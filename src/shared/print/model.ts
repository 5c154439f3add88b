/** What a printed page says. Every string is plain text, already translated and formatted. */
export interface PrintedPage {
  /** "Invoice", "Receipt", "Statement". */
  title: string;
  /** A number or a period. */
  subtitle?: string | null;
  /** "Draft", "Cancelled", "Voided". */
  stamp?: string | null;
  /** The letterhead. A `Business` fits. */
  from: Party;
  /** A `Contact` fits, with a label such as "Bill to". */
  to?: (Party & { label: string }) | null;
  facts?: Optional<Fact>;
  tables?: Optional<Table>;
  totals?: Optional<Fact>;
  /** Paragraphs at the end, such as payment details. */
  notes?: Optional<Fact>;
  /** A line to sign on for each label. */
  signatures?: readonly string[];
}

/** False entries are left out, so `isInvoice && { … }` works. */
export type Optional<Item> = readonly (Item | false | null | undefined)[];

export const present = <Item>(items: Optional<Item> = []): Item[] =>
  items.filter((item): item is Item => !!item);

export interface Party {
  name: string;
  address?: string | null;
  phone?: string | null;
  taxNumber?: string | null;
}

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
  strong?: boolean;
}

export interface Column {
  label: string;
  /** `text` wraps and takes the spare width. A `figure` lines up at the end, and like a `code` never wraps. */
  kind: "text" | "code" | "figure";
}

export interface Table {
  heading?: string;
  columns: readonly Column[];
  rows: readonly (readonly string[])[];
  /** A bold last row. */
  sums?: readonly string[];
}

export const withValues = (facts?: Optional<Fact>): (Fact & { value: string })[] =>
  present(facts).filter((fact): fact is Fact & { value: string } => !!fact.value);
