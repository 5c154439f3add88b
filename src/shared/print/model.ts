import type { Translator } from "../i18n/translator";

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
  /** What the tables say, for where there is no room for columns: a chat, or a roll. */
  items?: readonly Item[];
  totals?: Optional<Fact>;
  /** Small print under the totals. */
  footnote?: string | false;
  /** Stands beside the totals, such as a code to pay by. */
  picture?: Picture | null;
  /** Paragraphs at the end, such as payment details. */
  notes?: Optional<Fact>;
  /** A line to sign on for each label. */
  signatures?: readonly string[];
}

/** False entries are left out, so `isInvoice && { … }` works. */
export type Optional<Each> = readonly (Each | false | null | undefined)[];

export const present = <Each>(items: Optional<Each> = []): Each[] =>
  items.filter((item): item is Each => !!item);

export interface Party {
  name: string;
  address?: string | null;
  phone?: string | null;
  email?: string | null;
  taxNumber?: string | null;
}

/** What stands under a party's name. */
export const detailsOf = ({ address, phone, email, taxNumber }: Party, { t, format }: Translator): string[] =>
  present<string>([
    address,
    phone && format.code(phone),
    email && format.code(email),
    taxNumber && t("print.taxNumber", { number: format.code(taxNumber) }),
  ]);

export interface Item {
  title: string;
  /** "2 kg × €10.00" */
  terms: string;
  amount?: string;
  /** "VAT 7%: €1.40" */
  remark?: string;
}

export interface Picture {
  /** A data URI, since a page may load nothing. */
  source: string;
  caption: string;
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

/** In millimetres. */
export const ROLL_WIDTHS = [58, 80] as const;
export type RollWidth = (typeof ROLL_WIDTHS)[number];
