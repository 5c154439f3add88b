import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Amount, IconButton, Row } from "@/shared/components";
import type { Holding } from "../hooks/useHolding";

const ITEMS_NAMED = 3;

interface HeldBasketsProps {
  holding: Holding;
  onResumed?: () => void;
}

/** A row for each basket on hold, which a tap takes back. */
export function HeldBaskets({ holding, onResumed }: HeldBasketsProps): ReactElement[] {
  const { t } = useTranslation();
  return holding.held.map((held) => {
    const { key, cart, customerName, total } = held;
    const items = cart.lines.slice(0, ITEMS_NAMED).map(({ description }) => description);
    const name = customerName ?? items.join(", ");
    return (
      <Row
        key={key}
        title={name}
        meta={t("lines.count", { count: cart.lines.length })}
        value={<Amount value={total.amount} currency={total.currency} />}
        onPress={() => {
          holding.resume(held);
          onResumed?.();
        }}
        action={
          <IconButton
            icon="trash-can-outline"
            label={t("lines.remove", { name })}
            onPress={() => holding.discard(held)}
          />
        }
      />
    );
  });
}
