import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import {
  AddLinesSheet,
  BillSheet,
  FreeLineSheet,
  LineList,
  LineTotals,
  TotalButton,
  type ChangeLines,
} from "@/shared/business/lines";
import { LimitWarning } from "@/shared/business/papers";
import { RateInput } from "@/shared/business/stock";
import { Banner, Button, confirm, Inline, LoadingScreen, Screen, Text } from "@/shared/components";
import { useTrade } from "@/shared/data";
import { useGoBack } from "@/shared/navigation";
import { Problem } from "../Problem";
import { LeftOver, SameAsLastTime } from "./Starters";
import type { Editing } from "./useWork";
import { WorkDetails, WorkHead } from "./WorkHead";

interface WorkScreenProps {
  editing: Editing;
  title: string;
  subtitle?: string;
  /** Stands above everything else. */
  notice?: ReactNode;
  /** The buttons that save. */
  children: ReactNode;
}

/** Past this many lines the end is far away, so the add buttons are also at the top. */
const SHORT_LIST = 8;

/** The editor of every kind of document. */
export function WorkScreen({ editing, notice, children, ...titles }: WorkScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/documents");
  const [sheet, setSheet] = useState<"product" | "text" | "bill" | null>(null);
  const close = (): void => setSheet(null);
  const { kind, stored, contact, priced, problem, work } = editing;
  const { totals, pricing } = priced;
  const owedAlready = stored?.state === "issued" && stored.contactId === contact?.id ? stored.total : 0;
  const isReturn = kind.type === "return";
  const returnsGoods = useTrade().keepsStock && isReturn;
  const isLong = work.lines.length > SHORT_LIST;
  const addProduct = t(returnsGoods ? "documents.returning.addGoods" : "stock.moving.addProducts");
  const addText = t(isReturn ? "contacts.creditAmount" : "sale.otherItem");
  const changeLines: ChangeLines = (update) => editing.change(({ lines }) => ({ lines: update(lines) }));

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("documents.editor.discardTitle"),
      message: t("documents.editor.discardMessage"),
      confirmLabel: t("common.discard"),
      destructive: true,
    });
    if (!sure) return;
    editing.discard();
    goBack();
  }

  if (!editing.ready) return <LoadingScreen title={titles.title} />;

  const addButtons = (
    <Inline>
      <Button
        compact
        variant="secondary"
        icon="plus"
        label={addProduct}
        onPress={() => setSheet("product")}
      />
      <Button compact variant="secondary" icon="plus" label={addText} onPress={() => setSheet("text")} />
    </Inline>
  );
  return (
    <Screen
      {...titles}
      scroll={false}
      actions={[{ word: t("common.discard"), label: t("common.discard"), onPress: () => void discard() }]}
      footer={
        <>
          <Problem of={problem} />
          {totals && contact && kind.type === "invoice" && kind.side === "sale" && (
            <LimitWarning
              name={contact.name}
              over={overCreditLimit(contact, Math.max(0, totals.total - owedAlready))}
              currency={pricing.currency}
            />
          )}
          {work.lines.length > 0 && <TotalButton priced={priced} onPress={() => setSheet("bill")} />}
          {children}
        </>
      }
    >
      <LineList
        priced={priced}
        onChange={changeLines}
        header={
          <>
            {notice}
            {!stored && work.lines.length === 0 && <LeftOver editing={editing} />}
            {editing.resumed && <Banner message={t("documents.editor.kept")} />}
            <WorkHead editing={editing} />
            <WorkDetails editing={editing} />
            {isLong && addButtons}
          </>
        }
        empty={
          <Text color="secondary" align="center">
            {t(returnsGoods ? "documents.returning.looseEmpty" : "documents.editor.noLines")}
          </Text>
        }
        footer={
          <>
            <SameAsLastTime editing={editing} />
            {addButtons}
            {editing.asksRate && (
              <RateInput
                currency={pricing.currency}
                total={totals?.total ?? 0}
                value={work.rate}
                onChange={(rate) => editing.change(() => ({ rate }))}
              />
            )}
            {work.lines.length > 0 && <LineTotals priced={priced} unlessPlain />}
          </>
        }
      />
      {sheet === "product" && (
        <AddLinesSheet title={addProduct} priced={priced} onChange={changeLines} onClose={close} />
      )}
      {sheet === "bill" && (
        <BillSheet priced={priced} onChange={(bill) => editing.change(() => ({ bill }))} onClose={close} />
      )}
      {sheet === "text" && (
        <FreeLineSheet
          title={addText}
          description={isReturn ? t("documents.returning.creditLine") : undefined}
          pricing={pricing}
          onChange={changeLines}
          onClose={close}
        />
      )}
    </Screen>
  );
}
