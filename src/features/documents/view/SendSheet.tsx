import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateBusiness } from "@/ledger/business/operations";
import type { Preference } from "@/ledger/business/preferences";
import type { DocumentView } from "@/ledger/documents/view";
import type { Papers } from "@/shared/business/papers";
import { LetterheadFields, letterheadOf, letterheadSchema } from "@/shared/business/papers/LetterheadFields";
import { ActionSheet, Button, choose, Text } from "@/shared/components";
import { useLedgerOperation, usePreference, useShop, useTrade } from "@/shared/data";
import { FormSheet, useAppForm } from "@/shared/form";
import { ROLL_WIDTHS } from "@/shared/print";

const ASKED_FOR_LETTERHEAD: Preference<boolean> = { name: "askedForLetterhead", unset: false };

interface SendSheetProps {
  view: DocumentView;
  /** From the screen, since the sheet has closed by the time that the paper goes. */
  papers: Papers;
  onClose: () => void;
}

/** Before the first paper goes to a customer, it asks once for what the business's own half lacks. */
export function SendSheet({ view, papers, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { usesVat } = useTrade();
  const [asked, setAsked] = usePreference(ASKED_FOR_LETTERHEAD);
  const { id, contact, type } = view;
  const isToCustomer = view.side === "sale" && contact !== null;
  const [lacks] = useState(!shop.address || (usesVat && !shop.taxNumber));
  if (isToCustomer && lacks && !asked)
    return <LetterheadSheet onDone={() => setAsked(true)} onClose={onClose} />;

  async function print(): Promise<void> {
    const options = ROLL_WIDTHS.map((value) => ({
      value,
      label: t("documents.send.roll", { width: value }),
    }));
    const width = await choose({ title: t("documents.send.rollTitle"), options });
    if (width) papers.print(id, width);
  }

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={t("common.share")}
      actions={[
        { icon: "file-pdf-box", label: t("print.sharePdf"), onPress: () => papers.sharePdf(id) },
        { icon: "message-text-outline", label: t("print.shareText"), onPress: () => papers.shareText(id) },
        view.side === "sale" &&
          (type === "invoice" || type === "return") && {
            icon: "printer-pos-outline",
            label: t("documents.send.print"),
            onPress: () => void print(),
          },
        isToCustomer &&
          !contact.address && {
            icon: "account-edit-outline",
            label: t("documents.send.addTheirs"),
            onPress: () => router.navigate(`/contacts/${view.contactId}/edit`),
          },
        isToCustomer && {
          icon: "storefront-outline",
          label: t("documents.send.yours"),
          onPress: () => router.navigate("/settings/business"),
        },
      ]}
    />
  );
}

function LetterheadSheet({ onDone, onClose }: Record<"onDone" | "onClose", () => void>): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm(letterheadSchema, letterheadOf(useShop()));
  const update = useLedgerOperation(updateBusiness);
  return (
    <FormSheet
      form={form}
      title={t("documents.letterhead.title")}
      onSave={(details) => update.run(details).then(onDone)}
      onClose={onClose}
      beside={!form.isDirty && <Button variant="secondary" label={t("common.notNow")} onPress={onDone} />}
    >
      <Text color="secondary">{t("documents.letterhead.intro")}</Text>
      <LetterheadFields form={form} />
    </FormSheet>
  );
}
