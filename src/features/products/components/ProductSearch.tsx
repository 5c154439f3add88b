import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { findByCode } from "@/ledger/codes/lookup";
import { confirm, SearchBar, toast } from "@/shared/components";
import { useBook, useTrade } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useFreeLimit } from "@/shared/business/pickers";
import { seedOf } from "@/shared/business/pickers/productChoice";
import { ScanButton } from "@/shared/scanner";

interface ProductSearchProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** A scan, or a code and Enter, opens its product or offers to create it. */
export function ProductSearch({ text, onChangeText }: ProductSearchProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useBook();
  const { keepsStock } = useTrade();
  const withRoom = useFreeLimit("products");

  async function open(typed: string, offerToCreate: boolean): Promise<void> {
    Keyboard.dismiss();
    const match = await findByCode(book, { code: typed });
    // Old books may have several products with one SKU, which the search then lists.
    if (match.found === "several") return onChangeText(match.sku);
    if (match.found === "one") {
      onChangeText("");
      return router.navigate(`/products/${match.product.id}`);
    }
    const question = {
      title: t("pickers.unknownCode", { code: format.code(match.code) }),
      confirmLabel: t("pickers.createWithCode"),
    };
    if (offerToCreate && (await confirm(question))) {
      withRoom(() => router.navigate({ pathname: "/products/new", params: { barcode: match.code } }));
    }
  }

  const failed = (): void => toast(t("shell.loadFailed"), { tone: "error" });
  return (
    <SearchBar
      label={t(keepsStock ? "pickers.searchProducts" : "common.search")}
      value={text}
      onChangeText={onChangeText}
      onSubmit={(typed) => void open(typed.trim(), "barcode" in seedOf(typed.trim())).catch(failed)}
      action={keepsStock && <ScanButton onCode={(code) => void open(code, true).catch(failed)} />}
    />
  );
}
