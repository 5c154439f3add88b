import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type TextInput } from "react-native";
import { findByCode, type CodeMatch } from "@/ledger/codes/lookup";
import { offeredProducts } from "@/ledger/picking/offered";
import { haptics } from "@/services/haptics";
import { choose, IconButton, SearchBar, toast } from "@/shared/components";
import { useBook, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { Scanner } from "@/shared/scanner";
import { NewProductSheet } from "./NewProductSheet";
import { dealingIn, seedOf, type ProductChoice } from "./productChoice";
import { ScaleLabelSheet } from "./ScaleLabelSheet";
import { useFreeLimit } from "./useFreeLimit";

interface ProductSearchBarProps extends ProductChoice {
  ref?: Ref<TextInput>;
  text: string;
  onChangeText: (text: string) => void;
  /** The scanner stays open for item after item. */
  continuous?: boolean;
  /** Shown beneath the camera, such as what has been added so far. */
  scanned?: ReactNode;
}

/** A code that nothing has. It is taken again once the owner has said what it is. */
interface Unknown {
  scanned: string;
  code: string;
  is: "product" | "label" | "undecided";
}

/** A search field with a scan button. A whole code and Enter, or a scan, picks its product or offers to create it. */
export function ProductSearchBar({ ref, ...props }: ProductSearchBarProps): ReactElement {
  const { text, onChangeText, onPick, goodsOnly, withArchived, continuous, scanned, beforeLeaving } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { keepsStock } = useTrade();
  const [scanning, setScanning] = useState(false);
  const [unknown, setUnknown] = useState<Unknown | null>(null);
  const withRoom = useFreeLimit("products", () => {
    setScanning(false);
    beforeLeaving?.();
  });

  function complain(message: string): void {
    haptics.failure();
    toast(message, { tone: "error" });
  }

  const find = (code: string): Promise<CodeMatch> => findByCode(book, { code, dealing: dealingIn(props) });

  async function askAbout(scanned: string, code: string, mayBeLabel: boolean): Promise<void> {
    haptics.failure();
    setUnknown({ scanned, code, is: "undecided" });
    const is = mayBeLabel
      ? await choose({
          title: t("pickers.unknownCode", { code: format.code(code) }),
          options: [
            { value: "label", label: t("scanner.scale.itIsOne") },
            { value: "product", label: t("pickers.createWithCode") },
          ] as const,
        })
      : "product";
    setUnknown(is === "label" ? { scanned, code, is } : null);
    if (is === "product") withRoom(() => setUnknown({ scanned, code, is }));
  }

  function take(match: CodeMatch, code: string): void {
    if (match.found === "none") return void askAbout(code, match.code, match.mayBeLabel);
    if (match.found === "several") {
      setScanning(false);
      onChangeText(match.sku);
      return complain(t("pickers.sharedCode", { code: format.code(match.sku) }));
    }
    const { product, portion } = match;
    if (product.archived && !withArchived) return complain(t("refusals.archived", { name: product.name }));
    if (product.kind === "service" && goodsOnly) return complain(t("refusals.serviceHasNoStock"));
    onPick(product, portion, true);
  }

  async function takeTyped(typed: string): Promise<void> {
    if (typed === "") return Keyboard.dismiss();
    // At once, because a handheld scanner may already be typing the next code.
    onChangeText("");
    const match = await find(typed);
    if (match.found !== "none") return take(match, typed);
    if (seedOf(typed).barcode === undefined) return onChangeText(typed);
    // Digits that are only a part of other codes are left as a search.
    const { rows } = await offeredProducts(book, { text: typed, goodsOnly, withArchived });
    if (rows.length === 0) return take(match, typed);
    onChangeText(typed);
    complain(t("pickers.unknownCode", { code: format.code(typed) }));
  }

  const failed = (): void => complain(t("shell.loadFailed"));
  const takeScan = (code: string): void => void find(code).then((match) => take(match, code), failed);
  const answered = { onClose: () => setUnknown(null), onSaved: () => unknown && takeScan(unknown.scanned) };
  const question = (
    <>
      {unknown?.is === "label" && <ScaleLabelSheet code={unknown.code} {...answered} />}
      {unknown?.is === "product" && (
        <NewProductSheet
          barcode={unknown.code}
          goodsOnly={goodsOnly}
          onClose={answered.onClose}
          onAdded={answered.onSaved}
        />
      )}
    </>
  );
  return (
    <>
      <SearchBar
        ref={ref}
        label={t(keepsStock ? "pickers.searchProducts" : "common.search")}
        value={text}
        onChangeText={onChangeText}
        onSubmit={(typed) => void takeTyped(typed.trim()).catch(failed)}
        action={
          keepsStock && (
            <IconButton
              variant="tinted"
              icon="barcode-scan"
              label={t("pickers.scan")}
              onPress={() => {
                Keyboard.dismiss();
                setScanning(true);
              }}
            />
          )
        }
      />
      {scanning ? (
        <Scanner
          visible
          continuous={continuous}
          onClose={() => setScanning(false)}
          onCode={(code) => unknown ?? takeScan(code)}
        >
          {scanned}
          {question}
        </Scanner>
      ) : (
        question
      )}
    </>
  );
}
