import { router, type Href } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LineInput } from "@/ledger/documents/pricing";
import type { Portion } from "@/ledger/picking/portion";
import { LONGEST_NOTE } from "@/ledger/text/fields";
import {
  AddLinesSheet,
  choiceFor,
  LineList,
  useLinesProblem,
  withProduct,
  type PricedLine,
} from "@/shared/business/lines";
import { LineSheet } from "@/shared/business/lines/LineSheet";
import type { LivePrices } from "@/shared/business/lines/usePricedLines";
import { ProductResults, ProductSearchBar } from "@/shared/business/pickers";
import type { ProductChoice } from "@/shared/business/pickers/productChoice";
import { useQuantityText } from "@/shared/business/stock";
import { Banner, Button, confirm, Detail, Field, Input, Screen, Spinner, toast } from "@/shared/components";
import { useBook } from "@/shared/data";
import { DateInput } from "@/shared/form";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { useGoBack } from "@/shared/navigation";
import type { MovingWork } from "./useMoving";
import type { Moving } from "./work";

interface MovingScreenProps {
  title: string;
  work: Omit<MovingWork<Moving>, "load">;
  priced: LivePrices;
  /** Whose stock the pickers show. */
  warehouseId: number;
  /** Gives where the saved record is shown. */
  onSave: (lines: LineInput[]) => Promise<Href>;
  /** Why it cannot be saved yet, which is said once Save is tapped. */
  missing?: string;
  busy: boolean;
  savedMessage: string;
  /** The saved record takes the place of the screen before this one, as a corrected delivery does. */
  replacesRecord?: boolean;
  beneath: (row: PricedLine) => ReactNode;
  /** Fields above and beneath the lines, and a figure above the save button. */
  above: ReactNode;
  children?: ReactNode;
  total?: ReactNode;
}

interface Picked {
  productId: number;
  portion: Portion;
}

/** What a stock entry, a transfer and an adjustment share: lines by search or scan, a date and a note. */
export function MovingScreen(props: MovingScreenProps): ReactElement {
  const { title, work, priced, warehouseId, missing } = props;
  const { t } = useTranslation();
  const { plain } = useQuantityText();
  const { today } = useBook();
  const messageOf = useErrorMessage();
  const goBack = useGoBack("/stock");
  const linesProblem = useLinesProblem(priced);
  const [text, setText] = useState("");
  const [browsing, setBrowsing] = useState(false);
  const [asking, setAsking] = useState<Picked | undefined>(work.opener);
  const [scanned, setScanned] = useState<Picked>();
  const [tried, setTried] = useState<{ content: Moving; failure?: string }>();

  if (!work.ready) {
    return (
      <Screen title={title}>
        <Spinner />
      </Screen>
    );
  }

  const { content, changeLines } = work;
  const rowOf = (picked: Picked | undefined): PricedLine | undefined =>
    priced.rows.findLast(
      ({ line }) => line.productId === picked?.productId && line.pack?.name === picked.portion.pack?.name,
    );
  const [askedRow, scannedRow] = [priced.known ? rowOf(asking) : undefined, rowOf(scanned)];
  const short = new Set(
    priced.rows
      .filter(({ notes }) => notes.some(({ kind }) => kind === "short"))
      .map(({ line }) => line.productId),
  ).size;
  const problem = content.lines.length === 0 ? t("refusals.linesRequired") : (linesProblem ?? missing);
  const shownProblem = tried?.content === content && (tried.failure ?? problem);

  const choice: ProductChoice = {
    ...choiceFor(priced),
    goodsOnly: true,
    warehouseId,
    onPick(product, portion, byCode) {
      const picked = { productId: product.id, portion };
      // A product that is tapped again opens its line, where a scan adds one to it.
      if (byCode || !rowOf(picked)) changeLines((lines) => withProduct(lines, product, "purchase", portion));
      if (byCode) return setScanned(picked);
      setText("");
      setAsking(picked);
    },
  };

  function saved(record: Href): void {
    if (props.replacesRecord) {
      toast(props.savedMessage);
      if (router.canDismiss()) router.dismiss();
      return router.replace(record);
    }
    toast(props.savedMessage, { action: { label: t("stock.view"), onPress: () => router.navigate(record) } });
    goBack();
  }

  function save(): void {
    setTried({ content });
    if (problem || !priced.inputs) return;
    props
      .onSave(priced.inputs)
      .then(saved, (error: unknown) => setTried({ content, failure: messageOf(error) }));
  }

  async function startAgain(): Promise<void> {
    const question = { title: t("documents.editor.discardTitle"), message: t("stock.moving.discardHint") };
    if (await confirm({ ...question, confirmLabel: t("common.discard"), destructive: true })) work.discard();
  }

  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        work.isBlank
          ? []
          : [
              {
                word: t("common.discard"),
                label: t("common.discard"),
                onPress: () => void startAgain(),
              },
            ]
      }
      toolbar={
        <ProductSearchBar
          {...choice}
          continuous
          text={text}
          onChangeText={setText}
          scanned={
            scannedRow && (
              <Detail
                strong
                label={scannedRow.line.description}
                value={plain(scannedRow.line.qty, scannedRow.unit)}
              />
            )
          }
        />
      }
      footer={
        !text.trim() && (
          <>
            {priced.retry && (
              <Banner
                kind="error"
                message={t("shell.loadFailed")}
                action={{ label: t("common.retry"), onPress: priced.retry }}
              />
            )}
            {shownProblem ? (
              <Banner kind="error" message={shownProblem} />
            ) : (
              short > 0 && <Banner kind="warning" message={t("stock.goesNegative", { count: short })} />
            )}
            {props.total}
            <Button
              label={t(short > 0 ? "common.saveAnyway" : "common.save")}
              busy={props.busy}
              disabled={!priced.known}
              onPress={save}
            />
          </>
        )
      }
    >
      {text.trim() ? (
        <ProductResults {...choice} text={text} />
      ) : (
        <LineList
          priced={priced}
          onChange={changeLines}
          beneath={props.beneath}
          header={
            <>
              {work.resumed && <Banner message={t("stock.moving.resumed")} />}
              {props.above}
            </>
          }
          empty={null}
          footer={
            <>
              <Button
                variant="secondary"
                icon="plus"
                label={t("stock.moving.addProducts")}
                onPress={() => setBrowsing(true)}
              />
              {props.children}
              <DateInput
                label={t("common.date")}
                value={content.date ?? today}
                max={today}
                onChange={(date) => work.set({ date: date === today ? null : date })}
              />
              <Field label={t("common.note")}>
                <Input
                  aria-label={t("common.note")}
                  value={content.note}
                  maxLength={LONGEST_NOTE}
                  onChangeText={(note) => work.set({ note })}
                />
              </Field>
            </>
          }
        />
      )}
      {browsing && (
        <AddLinesSheet
          title={t("stock.moving.addProducts")}
          {...{ priced, warehouseId }}
          goodsOnly
          onChange={changeLines}
          onClose={() => setBrowsing(false)}
        />
      )}
      {askedRow && (
        <LineSheet
          row={askedRow}
          priced={priced}
          focus="qty"
          onChange={changeLines}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}
