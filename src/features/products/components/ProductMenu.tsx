import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ProductDetail } from "@/ledger/products/detail";
import { archiveProduct, deleteProduct } from "@/ledger/products/operations";
import { Refusal } from "@/ledger/refusal";
import { ActionSheet, confirm, toast } from "@/shared/components";
import { useLedgerOperation } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { useGoBack } from "@/shared/navigation";
import { BATCH_ICONS } from "@/shared/business/stock";

interface ProductMenuProps {
  product: ProductDetail;
  visible: boolean;
  onClose: () => void;
}

export function ProductMenu({ product, ...sheet }: ProductMenuProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack("/products");
  const messageOf = useErrorMessage();
  const archive = useLedgerOperation(archiveProduct, { repeatable: true });
  const remove = useLedgerOperation(deleteProduct);
  const { id, name, archived } = product;
  const isGoods = product.kind === "product";

  const toggleArchived = (): void =>
    archive.attempt({ id, archived: !archived }, () =>
      toast(t(archived ? "products.unarchived" : "products.archived", { name })),
    );

  function deleted(): void {
    toast(t("common.deleted", { name }));
    goBack();
  }

  // A product without movements may still be on a quote or a draft, which only the operation finds out.
  function notDeleted(error: unknown): void {
    const offerArchive = error instanceof Refusal && error.code === "inUse" && !archived;
    const action = offerArchive ? { label: t("common.archive"), onPress: toggleArchived } : undefined;
    toast(messageOf(error), { tone: "error", action });
  }

  async function askToDelete(): Promise<void> {
    const question = { title: t("common.deleteQuestion", { name }), confirmLabel: t("common.delete") };
    if (await confirm({ ...question, destructive: true })) await remove.run(id).then(deleted, notDeleted);
  }

  return (
    <ActionSheet
      {...sheet}
      title={name}
      actions={[
        isGoods && {
          icon: BATCH_ICONS.spoilage,
          label: t("stock.adjust.title"),
          hint: t("stock.adjust.hint"),
          onPress: () => router.navigate(`/stock/adjust?productId=${id}`),
        },
        {
          icon: archived ? "archive-arrow-up-outline" : "archive-outline",
          label: t(archived ? "common.unarchive" : "common.archive"),
          hint: archived ? undefined : t("products.archivedHint"),
          onPress: toggleArchived,
        },
        product.firstMovedOn === null && {
          icon: "delete-outline",
          label: t("common.delete"),
          destructive: true,
          onPress: () => void askToDelete(),
        },
      ]}
    />
  );
}
