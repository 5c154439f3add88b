import { useState } from "react";
import { qtyLeft, type Piece, type Source, type SourceLine } from "@/ledger/documents/pieces";
import type { Quantity } from "@/ledger/money/units";
import { fold, searchWords } from "@/ledger/text/search";

export interface OpenLine extends SourceLine {
  position: number;
  remaining: Quantity;
  /** Undefined while the line is not ticked, and null while its quantity is empty or unreadable. */
  chosen: Quantity | null | undefined;
  fault: "mustBePositive" | "tooMany" | null;
}

export interface Choosing {
  /** Those of which something is left. */
  lines: OpenLine[];
  /** Those that the search finds. */
  shown: OpenLine[];
  /** The ticked lines that have no fault. */
  pieces: Piece[];
  faulty: OpenLine | undefined;
  isChanged: boolean;
  /** For a `SearchBar`. Null where the lines are few. */
  search: { value: string; onChangeText: (text: string) => void } | null;
  choose: (position: number, qty: OpenLine["chosen"]) => void;
  chooseOnly: (pieces: readonly Piece[]) => void;
}

const SEARCH_FROM_LINES = 10;

const byPosition = (pieces: readonly Piece[]): Record<number, OpenLine["chosen"]> =>
  Object.fromEntries(pieces.map(({ position, qty }) => [position, qty]));

function faultOf(chosen: OpenLine["chosen"], remaining: Quantity): OpenLine["fault"] {
  if (chosen === undefined) return null;
  if (chosen === null || chosen <= 0) return "mustBePositive";
  return chosen > remaining ? "tooMany" : null;
}

/** Some of what is left of a document's lines, to be taken or returned. */
export function usePieces(source: Source, first: () => readonly Piece[]): Choosing {
  const [start] = useState(() => byPosition(first()));
  const [chosen, setChosen] = useState(start);
  const [text, setText] = useState("");
  const lines = source.lines
    .map((line, position): OpenLine => {
      const remaining = qtyLeft(line);
      return {
        ...line,
        position,
        remaining,
        chosen: chosen[position],
        fault: faultOf(chosen[position], remaining),
      };
    })
    .filter(({ remaining }) => remaining > 0);
  const words = searchWords(text);
  return {
    lines,
    shown: lines.filter(({ description }) => words.every((word) => fold(description).includes(word))),
    pieces: lines.flatMap(({ position, chosen: qty, fault }) => (qty && !fault ? [{ position, qty }] : [])),
    faulty: lines.find(({ fault }) => fault),
    isChanged: chosen !== start,
    search: lines.length >= SEARCH_FROM_LINES ? { value: text, onChangeText: setText } : null,
    choose: (position, qty) => setChosen((last) => ({ ...last, [position]: qty })),
    chooseOnly: (pieces) => setChosen(byPosition(pieces)),
  };
}
