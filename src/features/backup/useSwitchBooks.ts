import { useMutation } from "@tanstack/react-query";
import type { Shelf } from "@/ledger/backup/shelf";
import { confirm } from "@/shared/components";
import { useShelf, type Announcement } from "@/shared/data/useShelf";

interface Switching {
  /** Asks first, when there is a question. */
  begin: (question?: Parameters<typeof confirm>[0]) => void;
  busy: boolean;
}

export function useSwitchBooks(
  how: keyof Pick<Shelf, "restoreStaged" | "switchBack" | "startEmpty">,
  onFailure: (error: unknown) => void,
  announce?: Announcement,
): Switching {
  const { shelf, today, changeBooks } = useShelf();
  const { mutate, isPending } = useMutation({
    mutationFn: async (question: Parameters<Switching["begin"]>[0]) => {
      if (!question || (await confirm(question))) changeBooks(await shelf[how](today), announce);
    },
    onError: onFailure,
  });
  return { begin: (question) => void (isPending || mutate(question)), busy: isPending };
}
