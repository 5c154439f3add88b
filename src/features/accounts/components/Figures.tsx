import { Fragment, type ReactElement } from "react";
import type { Currency } from "@/ledger/money/currency";
import { Amount, Card, Detail, Divider, Text } from "@/shared/components";
import type { Figure } from "../figures";

interface FiguresProps {
  caption: string;
  figures: Figure[];
  currency: Currency;
}

export function Figures(props: FiguresProps): ReactElement {
  return (
    <Card>
      <FigureLines {...props} />
    </Card>
  );
}

/** For inside a `Card`. */
export function FigureLines({ caption, figures, currency }: FiguresProps): ReactElement {
  return (
    <>
      <Text variant="caption">{caption}</Text>
      {figures.map(({ label, amount, strong }, at) => (
        <Fragment key={at}>
          {strong && <Divider />}
          <Detail
            label={label}
            strong={strong}
            value={<Amount value={amount} currency={currency} variant={strong ? "figure" : "row"} />}
          />
        </Fragment>
      ))}
    </>
  );
}
