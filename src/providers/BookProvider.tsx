import { useQuery } from "@tanstack/react-query";
import { SplashScreen } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import type { Database } from "@/database/database";
import type { Book } from "@/ledger/book";
import type { Business } from "@/ledger/business/model";
import { businessDetails } from "@/ledger/business/queries";
import { BookContext, ShopContext } from "@/shared/data/useBook";
import { phoneLanguage, setLanguage } from "@/shared/i18n";
import { openBook } from "./openBook";
import { OpeningFailed } from "./OpeningFailed";
import { useToday } from "./useToday";

/** Holds the splash screen until the book is open and its language is loaded. */
export function BookProvider({ children }: { children: ReactNode }): ReactElement | null {
  const today = useToday();
  const [opened, setOpened] = useState<{ database?: Database; error?: unknown }>({});

  useEffect(() => {
    const opening = openBook();
    opening.then(
      (database) => setOpened({ database }),
      (error: unknown) => setOpened({ error }),
    );
    return () => void opening.then((database) => database.close()).catch(() => undefined);
  }, []);

  if (opened.error) return <OpeningFailed error={opened.error} />;
  if (!opened.database) return null;
  return <ShopProvider book={{ database: opened.database, today }}>{children}</ShopProvider>;
}

function ShopProvider({ book, children }: { book: Book; children: ReactNode }): ReactElement | null {
  const { data: business, error } = useQuery({
    queryKey: ["business"],
    queryFn: () => businessDetails(book),
  });
  const ready = useLanguageOf(business);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (business === undefined) return error && <OpeningFailed error={error} />;
  return (
    <BookContext value={book}>
      <ShopContext value={business}>{ready && children}</ShopContext>
    </BookContext>
  );
}

/** Follows the business's language, or the phone's before onboarding. True once the first one is in use. */
function useLanguageOf(business: Business | null | undefined): boolean {
  const [ready, setReady] = useState(false);
  const language = business === null ? phoneLanguage() : business?.language;

  useEffect(() => {
    if (language) void setLanguage(language).finally(() => setReady(true));
  }, [language]);

  return ready;
}
