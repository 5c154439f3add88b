import type { Settings } from "@/ledger/backup/deviceSettings";
import { toast } from "@/shared/components";
import { useShelf } from "@/shared/data/useShelf";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";

/** Tells whether the change was kept, and shows why when it was not. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useShelf().shelf;
  const messageOf = useErrorMessage();
  return (changes) =>
    settings.change(changes).then(
      () => true,
      (error: unknown) => {
        toast(messageOf(error), { tone: "error" });
        return false;
      },
    );
}
