import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { exchangeWork, HELD_BASKET, type Exchange } from "@/ledger/till/held";
import { haptics } from "@/services/haptics";
import { confirm } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { CART, heldSchema, type Cart, type HeldBasket } from "@/store/cart";
import type { Till } from "../till";

export interface Held extends HeldBasket {
  key: string;
}

export interface Holding {
  held: Held[];
  /** Sets the basket aside, and starts the next for that customer or a walk-in. */
  hold: (nextContactId?: number) => void;
  /** A basket that is being served goes on hold in its place. */
  resume: (held: Held) => void;
  discard: (held: Held) => void;
  busy: boolean;
}

/** `totalNow` gives what the basket that is being served comes to. */
export function useHolding({ store, counter, terms }: Till, totalNow: () => number): Holding {
  const { t } = useTranslation();
  const { attempt, busy } = useLedgerOperation(exchangeWork);

  function serve(next: Cart, drop: Exchange["drop"]): void {
    const cart = store.getState().content;
    const [key, token] = [randomUUID(), randomUUID()];
    const content: HeldBasket = {
      cart,
      customerName: counter.customer?.name ?? null,
      total: { amount: totalNow(), currency: terms.currency },
    };
    const keep = [
      ...(cart.lines.length > 0 ? [{ kind: HELD_BASKET, key, token: key, content }] : []),
      ...(next.lines.length > 0 ? [{ kind: CART.kind, token, content: next }] : []),
    ];
    haptics.tick();
    attempt({ drop: [{ kind: CART.kind }, ...drop], keep }, () => {
      store.setState({ token });
      store.getState().change(() => next);
    });
  }

  async function discard({ key }: Held): Promise<void> {
    const question = {
      title: t("sale.held.discardTitle"),
      confirmLabel: t("common.remove"),
      destructive: true,
    };
    if (await confirm(question)) attempt({ drop: [{ kind: HELD_BASKET, key }], keep: [] });
  }

  return {
    held: counter.held.flatMap(({ key, content }) => {
      const { data } = heldSchema.safeParse(content);
      return data ? [{ ...data, key }] : [];
    }),
    hold: (contactId) => serve({ ...CART.blank, contactId: contactId ?? null }, []),
    resume: ({ key, cart }) => serve(cart, [{ kind: HELD_BASKET, key }]),
    discard: (held) => void discard(held),
    busy,
  };
}
