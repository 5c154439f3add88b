import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FREE_LIMIT, hasRoom, planUsage } from "@/ledger/business/plan";
import { addContact } from "@/ledger/contacts/operations";
import { Banner, toast } from "@/shared/components";
import { useBook, useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { FormScreen, useAppForm } from "@/shared/form";
import { ContactFields } from "./components/ContactFields";
import { CONTACT_TYPES, contactOf, contactSchema, valuesOf, type ValidContact } from "./validation";

export function NewContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useBook();
  const params = useLocalSearchParams<{ type?: string }>();
  const type = CONTACT_TYPES.find((known) => known === params.type) ?? "customer";
  const { baseCurrency: currency, paymentTermDays } = useShop();
  const blank = { name: "", type, currency, paymentTermDays };
  const form = useAppForm(contactSchema, valuesOf(blank, today));
  const add = useLedgerOperation(addContact);
  const usage = useLedgerQuery(planUsage).data;

  /** The next page of a debt book is of the same kind and day. All else is the shop's own again. */
  async function addAndGoOn(values: ValidContact): Promise<void> {
    await add.run(contactOf(values));
    add.renew();
    toast(t("common.added", { name: values.name }));
    form.reset(valuesOf({ ...blank, type: values.type }, values.date));
    // Resetting forgets the fields until they have rendered again.
    requestAnimationFrame(() => form.setFocus("name"));
  }

  return (
    <FormScreen
      form={form}
      title={t("pickers.new.contact")}
      icon="account-plus-outline"
      onSave={(values) => add.run(contactOf(values))}
      onSaveAndAddAnother={addAndGoOn}
    >
      {usage && !hasRoom(usage, "contacts") && (
        <Banner
          kind="warning"
          message={t("refusals.freeLimit", { limit: FREE_LIMIT })}
          action={{
            label: t("upgrade.title"),
            onPress: () => router.navigate("/upgrade?reason=contacts"),
          }}
        />
      )}
      <ContactFields form={form} />
    </FormScreen>
  );
}
