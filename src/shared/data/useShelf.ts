import { createContext, useContext, useSyncExternalStore } from "react";
import type { Settings } from "@/ledger/backup/deviceSettings";
import type { Shelf } from "@/ledger/backup/shelf";
import type { Book } from "@/ledger/book";

/** Gives a toast's text. It is called once the new books' language is in use. */
export type Announcement = () => string;

export interface ShelfAccess extends Pick<Book, "today"> {
  shelf: Shelf;
  /** Starts the app again at Today on another open database. Closing the last one is up to the caller. */
  changeBooks: (database: Book["database"], announce?: Announcement) => void;
}

export const ShelfContext = createContext<ShelfAccess | null>(null);

/** For changing which books are in use. Unlike `useBook`, it also works when they would not open. */
export function useShelf(): ShelfAccess {
  const access = useContext(ShelfContext);
  if (!access) throw new Error("useShelf needs a BookProvider above it");
  return access;
}

export function useDeviceSettings(): Settings {
  const { subscribe, get } = useShelf().shelf.settings;
  return useSyncExternalStore(subscribe, get);
}
