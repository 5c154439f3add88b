import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { overCreditLimit } from "@/ledger/contacts/creditLimit";
import { FreeLineSheet, LineList, LineTotals, withProduct, type ChangeLines } from "@/shared/business/lines";
import { ProductSheet } from "@/shared/business/pickers";
import {
  Amount,
  Banner,
  Button,
  confirm,
  Detail,
  Inline,
  Screen,
  Spinner,
  Text,
  toast,
} from "@/shared/components";
import { useGoBack } from "@/shared/navigation";
import { LimitWarning } from "../Warnings";
import type { Editing } from "./useWork";
import { WorkDetails, WorkHead } from "./WorkHead";

interface WorkScreenProps {
  editing: Editing;
  title: string;
  subtitle?: string;
  /** The buttons that save. */
  children: ReactNode;
}

/** Past this many lines the end is far away, so the add buttons are also at the top. */
const SHORT_LIST = 8;

/** The editor of every kind of document. */
export function WorkScreen({ editing, children, ...titles }: WorkScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/documents");
  const [adding, setAdding] = useState<"product" | "text" | null>(null);
  const { kind, contact, priced, problem, work } = editing;
  const { totals, pricing } = priced;
  const isReturn = kind.type === "return";
  const isLong = work.lines.length > SHORT_LIST;
  const addProduct = t(isReturn ? "documents.returning.addGoods" : "documents.editor.addProduct");
  const addText = t(isReturn ? "documents.returning.addAmount" : "documents.editor.addText");
  const changeLines: ChangeLines = (update) => editing.change(({ lines }) => ({ lines: update(lines) }));

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("documents.editor.discardTitle"),
      message: t("documents.editor.discardMessage"),
      confirmLabel: t("documents.editor.discard"),
      destructive: true,
    });
    if (!sure) return;
    editing.discard();
    goBack();
  }

  if (!editing.ready) {
    return (
      <Screen {...titles}>
        <Spinner />
      </Screen>
    );
  }

  const addButtons = (
    <Inline>
      <Button
        compact
        variant="secondary"
        icon="plus"
        label={addProduct}
        onPress={() => setAdding("product")}
      />
      <Button compact variant="secondary" icon="plus" label={addText} onPress={() => setAdding("text")} />
    </Inline>
  );
  return (
    <Screen
      {...titles}
      scroll={false}
      actions={[
        { icon: "trash-can-outline", label: t("documents.editor.discard"), onPress: () => void discard() },
      ]}
      footer={
        <>
          {!!problem && <Banner kind="error" message={problem} />}
          {totals && contact && kind.type === "invoice" && kind.side === "sale" && (
            <LimitWarning
              name={contact.name}
              over={overCreditLimit(contact, totals.total)}
              currency={pricing.currency}
            />
          )}
          {totals && (
            <Detail
              strong
              label={t("common.total")}
              value={<Amount variant="figure" value={totals.total} currency={pricing.currency} />}
            />
          )}
          {children}
        </>
      }
    >
      <LineList
        priced={priced}
        onChange={changeLines}
        header={
          <>
            {editing.resumed && <Banner message={t("documents.editor.kept")} />}
            <WorkHead editing={editing} />
            <WorkDetails editing={editing} />
            {isLong && addButtons}
          </>
        }
        empty={
          <Text color="secondary" align="center">
            {t(isReturn ? "documents.returning.looseEmpty" : "documents.editor.noLines")}
          </Text>
        }
        footer={
          <>
            {addButtons}
            {work.lines.length > 0 && <LineTotals priced={priced} />}
          </>
        }
      />
      <ProductSheet
        visible={adding === "product"}
        onClose={() => setAdding(null)}
        title={addProduct}
        side={kind.side}
        onPick={(product) => {
          changeLines((lines) => withProduct(lines, product, kind.side));
          if (isLong) toast(t("documents.editor.added", { name: product.name }));
        }}
      />
      {adding === "text" && (
        <FreeLineSheet
          title={addText}
          description={isReturn ? t("documents.returning.creditLine") : undefined}
          pricing={pricing}
          onChange={changeLines}
          onClose={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}
