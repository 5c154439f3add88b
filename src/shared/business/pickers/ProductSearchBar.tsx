import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { findProducts, productByCode, type FoundProduct } from "@/ledger/products/search";
import { haptics } from "@/services/haptics";
import { IconButton, SearchBar, toast } from "@/shared/components";
import { useBook } from "@/shared/data";
import { Scanner } from "@/shared/scanner";
import { NewProductSheet } from "./NewProductSheet";
import { seedOf, type ProductChoice, type ProductSeed } from "./productChoice";
import { useFreeLimit } from "./useFreeLimit";

interface ProductSearchBarProps extends ProductChoice {
  text: string;
  onChangeText: (text: string) => void;
  /** The scanner stays open for item after item. */
  continuous?: boolean;
  /** Shown beneath the camera, such as what has been added so far. */
  scanned?: ReactNode;
}

/** A search field with a scan button. A code and Enter, or a scan, picks that product or offers to create it. */
export function ProductSearchBar(props: ProductSearchBarProps): ReactElement {
  const { text, onChangeText, onPick, goodsOnly, withArchived, continuous, scanned, beforeLeaving } = props;
  const { t } = useTranslation();
  const book = useBook();
  const [scanning, setScanning] = useState(false);
  const [seed, setSeed] = useState<ProductSeed | null>(null);
  const withRoom = useFreeLimit("products", () => {
    setScanning(false);
    beforeLeaving?.();
  });

  function complain(message: string): void {
    haptics.failure();
    toast(message, { tone: "error" });
  }

  function pick(product: FoundProduct): void {
    if (product.archived && !withArchived) return complain(t("refusals.archived", { name: product.name }));
    if (product.kind === "service" && goodsOnly) return complain(t("refusals.serviceHasNoStock"));
    onPick(product);
  }

  async function takeScan(code: string): Promise<void> {
    if (seed) return;
    const product = await productByCode(book, code);
    if (product) pick(product);
    else withRoom(() => setSeed({ barcode: code.trim() }));
  }

  async function takeTyped(typed: string): Promise<void> {
    if (typed === "") return Keyboard.dismiss();
    // At once, because a handheld scanner may already be typing the next code.
    onChangeText("");
    const product = await productByCode(book, typed);
    if (product) return pick(product);
    const [match, another] = (await findProducts(book, { text: typed, goodsOnly, withArchived })).rows;
    const isCode = seedOf(typed).barcode !== undefined;
    if (!match && isCode) return withRoom(() => setSeed({ barcode: typed }));
    // A code that is only part of another product's must not sell that product.
    if (match && !another && !isCode) return pick(match);
    onChangeText(typed);
  }

  const failed = (): void => complain(t("shell.loadFailed"));
  const newProduct = seed && (
    <NewProductSheet {...seed} goodsOnly={goodsOnly} onClose={() => setSeed(null)} onAdded={onPick} />
  );
  return (
    <>
      <SearchBar
        label={t("pickers.searchProducts")}
        value={text}
        onChangeText={onChangeText}
        onSubmit={(typed) => void takeTyped(typed.trim()).catch(failed)}
        action={
          <IconButton
            variant="tinted"
            icon="barcode-scan"
            label={t("pickers.scan")}
            onPress={() => {
              Keyboard.dismiss();
              setScanning(true);
            }}
          />
        }
      />
      <Scanner
        visible={scanning}
        continuous={continuous}
        onClose={() => setScanning(false)}
        onCode={(code) => void takeScan(code).catch(failed)}
      >
        {scanned}
        {scanning && newProduct}
      </Scanner>
      {!scanning && newProduct}
    </>
  );
}
