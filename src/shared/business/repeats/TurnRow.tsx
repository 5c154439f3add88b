import type { ReactElement } from "react";
import type { Turn } from "@/ledger/documents/repeats";
import { Amount, Row } from "@/shared/components";
import { useFormat } from "@/shared/format/useFormat";

export function TurnRow({ turn, onPress }: { turn: Turn; onPress: () => void }): ReactElement {
  const format = useFormat();
  return (
    <Row
      icon="repeat"
      title={turn.contactName}
      meta={format.date(turn.date)}
      value={<Amount value={turn.total} currency={turn.currency} />}
      onPress={onPress}
    />
  );
}
