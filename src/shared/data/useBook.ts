import { createContext, useContext } from "react";
import type { Book } from "@/ledger/book";
import type { Business } from "@/ledger/business/model";

export const BookContext = createContext<Book | null>(null);
/** Null until onboarding is done. */
export const ShopContext = createContext<Business | null>(null);

/** The open database and today's date, which moves on at midnight. */
export function useBook(): Book {
  const book = useContext(BookContext);
  if (!book) throw new Error("useBook needs a BookProvider above it");
  return book;
}

/** The business. Every route but onboarding and restoring has one. */
export function useShop(): Business {
  const business = useContext(ShopContext);
  if (!business) throw new Error("useShop was called before onboarding");
  return business;
}
