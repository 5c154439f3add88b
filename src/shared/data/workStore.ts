import { randomUUID } from "expo-crypto";
import type { ZodType } from "zod";
import { createStore, type StoreApi } from "zustand";
import type { Book } from "@/ledger/book";
import { discardWork, keepWork, keptWork, type WorkName } from "@/ledger/work/unfinished";

export interface WorkKind<Content> extends WorkName {
  /** Work that a released version kept must still fit it, so a new field needs a default. */
  schema: ZodType<Content>;
  blank: Content;
  /** By default all of it is. */
  isWorthKeeping?: (content: Content) => boolean;
}

export interface WorkState<Content> {
  /** False until what was kept has been read. Show the work only after that. */
  ready: boolean;
  /** The content came from an earlier visit. */
  resumed: boolean;
  content: Content;
  token: string;
  change: (update: (content: Content) => Content) => void;
  /** Back to blank, with a new token. */
  discard: () => void;
  /** Reads what is kept, which another screen may have changed or saved meanwhile. */
  load: () => Promise<void>;
}

export function createWorkStore<Content>(
  book: Book,
  { kind, key, schema, blank, isWorthKeeping = () => true }: WorkKind<Content>,
  { onWritten, onFailed }: { onWritten: () => void; onFailed: () => void },
): StoreApi<WorkState<Content>> {
  return createStore((set, get) => {
    let writing = false;
    let behind = false;
    let failing = false;

    const isKept = (content: Content): boolean => content !== blank && isWorthKeeping(content);

    function report(): void {
      if (!failing) onFailed();
      failing = true;
    }

    /** A change is written at once. Those that come during a write share the next one. */
    async function write(): Promise<void> {
      behind = true;
      if (writing) return;
      writing = true;
      while (behind) {
        behind = false;
        const { content, token } = get();
        await (
          isKept(content) ? keepWork(book, { kind, key, token, content }) : discardWork(book, { kind, key })
        ).then(() => {
          failing = false;
        }, report);
      }
      writing = false;
      onWritten();
    }

    return {
      ready: false,
      resumed: false,
      content: blank,
      token: randomUUID(),
      change(update) {
        set({ content: update(get().content) });
        void write();
      },
      discard() {
        set({ content: blank, token: randomUUID(), resumed: false });
        void write();
      },
      async load() {
        const { content, token } = get();
        const kept = await keptWork(book, { kind, key }).catch(report);
        // What is not written yet is newer than what was read.
        if (kept === undefined || writing || failing || content !== get().content)
          return set({ ready: true });
        const read = schema.safeParse(kept?.content);
        if (kept && read.success) {
          const isSame = kept.token === token && JSON.stringify(kept.content) === JSON.stringify(content);
          if (!isSame) set({ content: read.data, token: kept.token, resumed: true });
        } else if (isKept(content)) {
          set({ content: blank, token: randomUUID(), resumed: false });
        } else {
          set({ token: randomUUID() });
        }
        set({ ready: true });
      },
    };
  });
}
