import { useQuery } from "@tanstack/react-query";
import { router, SplashScreen } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { OpeningFailed } from "@/features/backup/OpeningFailed";
import type { Book } from "@/ledger/book";
import type { Business } from "@/ledger/business/model";
import { businessDetails } from "@/ledger/business/queries";
import { toast } from "@/shared/components";
import { BookContext, ShopContext } from "@/shared/data/useBook";
import { SampleContext } from "@/shared/data/useSample";
import { ShelfContext, type Announcement } from "@/shared/data/useShelf";
import { phoneLanguage, setLanguage } from "@/shared/i18n";
import { useOpenBook } from "./useOpenBook";
import { useToday } from "./useToday";

/** Holds the splash screen until the book is open and its language is loaded. */
export function BookProvider({ children }: { children: ReactNode }): ReactElement | null {
  const today = useToday();
  const { opened, shelf, changeBooks, sample } = useOpenBook(today);
  if (!opened) return null;
  return (
    <ShelfContext value={{ shelf, today, changeBooks }}>
      {"error" in opened ? (
        <OpeningFailed error={opened.error} />
      ) : (
        <SampleContext value={sample}>
          {/* The key starts every screen again, so nothing of the last books stays in one. */}
          <ShopProvider key={opened.turn} {...opened} today={today}>
            {children}
          </ShopProvider>
        </SampleContext>
      )}
    </ShelfContext>
  );
}

interface ShopProviderProps extends Book {
  turn: number;
  announce?: Announcement;
  children: ReactNode;
}

function ShopProvider({ database, today, turn, announce, children }: ShopProviderProps): ReactElement | null {
  const book = { database, today };
  const { data: business, error } = useQuery({
    queryKey: ["business", turn],
    queryFn: () => businessDetails(book),
  });
  const ready = useLanguageOf(business);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    if (turn > 0) router.dismissTo("/");
    if (announce) toast(announce());
  }, [ready, turn, announce]);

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
