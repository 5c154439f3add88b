import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { productByCode } from "@/ledger/products/search";
import { confirm, SearchBar, toast } from "@/shared/components";
import { useBook } from "@/shared/data";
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
  const withRoom = useFreeLimit("products");

  async function open(code: string, offerToCreate: boolean): Promise<void> {
    Keyboard.dismiss();
    const product = await productByCode(book, code);
    if (product) {
      onChangeText("");
      return router.navigate(`/products/${product.id}`);
    }
    const question = {
      title: t("pickers.unknownCode", { code: format.code(code) }),
      confirmLabel: t("pickers.createWithCode"),
    };
    if (offerToCreate && (await confirm(question))) {
      withRoom(() => router.navigate({ pathname: "/products/new", params: { barcode: code } }));
    }
  }

  const failed = (): void => toast(t("shell.loadFailed"), { tone: "error" });
  return (
    <SearchBar
      label={t("pickers.searchProducts")}
      value={text}
      onChangeText={onChangeText}
      onSubmit={(typed) => void open(typed.trim(), "barcode" in seedOf(typed.trim())).catch(failed)}
      action={<ScanButton onCode={(code) => void open(code, true).catch(failed)} />}
    />
  );
}
