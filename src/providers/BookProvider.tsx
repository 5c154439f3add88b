import { useQuery } from "@tanstack/react-query";
import { router, SplashScreen } from "expo-router";
import {
  lazy,
  Suspense,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AppLock } from "@/features/lock/AppLock";
import type { Book } from "@/ledger/book";
import type { Business } from "@/ledger/business/model";
import { businessDetails } from "@/ledger/business/queries";
import { toast } from "@/shared/components";
import { useIconFont } from "@/shared/components/Icon";
import { BookContext, ShopContext } from "@/shared/data/useBook";
import { SampleContext } from "@/shared/data/useSample";
import { ShelfContext, type Announcement } from "@/shared/data/useShelf";
import { i18n, phoneLanguage, setLanguage, setTaxName } from "@/shared/i18n";
import { useOpenBook } from "./useOpenBook";
import { useToday } from "./useToday";

const OpeningFailed = lazy(async () => ({
  default: (await import("@/features/backup/OpeningFailed")).OpeningFailed,
}));

const Updating = lazy(async () => ({ default: (await import("@/features/backup/Updating")).Updating }));

/** Holds the splash screen until the book is open and its language is loaded. */
export function BookProvider({ children }: { children: ReactNode }): ReactElement | null {
  const today = useToday();
  const { opened, shelf, changeBooks, sample } = useOpenBook(today);
  const hasIcons = useIconFont();
  if (!opened || !hasIcons) return null;
  if ("migratedPercent" in opened) {
    return (
      <WithoutBooks>
        <Updating percent={opened.migratedPercent} />
      </WithoutBooks>
    );
  }
  return (
    <ShelfContext value={{ shelf, today, changeBooks }}>
      {"error" in opened ? (
        <Unopened error={opened.error} />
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

/** For what stands in for the app while it has no books, and so no language but the phone's. */
function WithoutBooks({ children }: { children: ReactNode }): ReactElement | null {
  const ready = useLanguageOf(null, 0);
  useEffect(() => void (ready && SplashScreen.hideAsync()), [ready]);
  return ready ? <Suspense>{children}</Suspense> : null;
}

function Unopened({ error }: { error: unknown }): ReactElement {
  return (
    <WithoutBooks>
      <AppLock>
        <OpeningFailed error={error} />
      </AppLock>
    </WithoutBooks>
  );
}

interface ShopProviderProps extends Book {
  turn: number;
  business?: Business;
  announce?: Announcement;
  children: ReactNode;
}

function ShopProvider(props: ShopProviderProps): ReactElement | null {
  const { database, today, turn, announce, children } = props;
  const book = { database, today };
  const { data: business, error } = useQuery({
    queryKey: ["business", turn],
    queryFn: () => businessDetails(book),
    initialData: props.business,
  });
  const ready = useLanguageOf(business, turn);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    if (turn > 0) router.dismissTo("/");
    if (announce) toast(announce());
  }, [ready, turn, announce]);

  if (business === undefined) return error && <Unopened error={error} />;
  return (
    <BookContext value={book}>
      <ShopContext value={business}>{ready && <AppLock>{children}</AppLock>}</ShopContext>
    </BookContext>
  );
}

/**
 * Follows the business's language. Before onboarding that is the phone's, or on leaving the sample shop the one
 * in use. True once the first one is loaded.
 */
function useLanguageOf(business: Business | null | undefined, turn: number): boolean {
  const [ready, setReady] = useState(false);
  const [beforeOnboarding] = useState(() => (turn > 0 ? i18n.language : phoneLanguage()));
  useLayoutEffect(() => setTaxName(business?.taxName ?? null), [business?.taxName]);
  const language = business === null ? beforeOnboarding : business?.language;

  useEffect(() => {
    if (language) void setLanguage(language).finally(() => setReady(true));
  }, [language]);

  return ready;
}
