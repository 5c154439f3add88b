import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { preferenceOf, setPreference } from "@/ledger/business/preferences";
import { LONGEST_NAME } from "@/ledger/text/fields";
import { CodeCard } from "@/shared/business/paymentCode";
import { PAYEE, SCHEMES } from "@/shared/business/paymentCode/model";
import { codeOf, currencyOf } from "@/shared/business/paymentCode/payloads";
import { Banner, Button, confirm, Rows, Text, toast } from "@/shared/components";
import { useLedgerOperation, useShop } from "@/shared/data";
import { FormScreen, Select, TextField, useAppForm } from "@/shared/form";
import { useFormat } from "@/shared/format/useFormat";
import { Scanner } from "@/shared/scanner";
import { needsBic } from "./ids";
import { payeeIn } from "./reading";
import { hasName, payeeSchema, valuesOf, type PayeeValues } from "./validation";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export default function PayeeForm(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const stored = preferenceOf(shop, PAYEE);
  const form = useAppForm(payeeSchema, valuesOf(stored, shop));
  const save = useLedgerOperation(setPreference, { repeatable: true });
  const [scanning, setScanning] = useState(false);
  const values = useWatch({ control: form.control }) as PayeeValues;
  const { scheme } = values;
  const payee = payeeSchema.safeParse(values).data;
  const currency = currencyOf(payee ?? { scheme });
  const preview = payee && codeOf(payee, { amount: null, currency: currency ?? shop.baseCurrency });

  const change = (next: PayeeValues): void => form.reset(next, { keepDefaultValues: true });

  function take(code: string): void {
    const found = payeeIn(code);
    if (typeof found === "string") toast(t(`payments.code.faults.${found}`), { tone: "error" });
    else change(valuesOf(found, shop));
  }

  async function offerToRemove(): Promise<void> {
    const question = { title: t("payments.code.removeTitle"), confirmLabel: t("common.remove") };
    if (await confirm({ ...question, destructive: true }))
      save.attempt({ name: PAYEE.name, value: null }, () => form.reset(valuesOf(null, shop)));
  }

  return (
    <FormScreen
      form={form}
      title={t("payments.code.title")}
      icon="qrcode"
      onSave={(value) => save.run({ name: PAYEE.name, value })}
    >
      <Text color="secondary">{t("payments.code.intro")}</Text>
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t("payments.code.scanOwn")}
        onPress={() => setScanning(true)}
      />
      <Select
        label={t("payments.code.scheme")}
        options={SCHEMES.map((value) => ({ value, label: t(`payments.code.schemes.${value}`) }))}
        value={scheme}
        onChange={(next) => change({ ...values, scheme: next })}
        hint={currency && t("payments.code.onlyIn", { currency })}
      />
      <TextField
        form={form}
        name="id"
        label={t(`payments.code.ids.${scheme}`)}
        hint={t(`payments.code.hints.${scheme}`)}
        multiline={scheme === "other"}
        {...VERBATIM}
      />
      {scheme === "epc" && needsBic(values.id) && (
        <TextField form={form} name="bic" label={t("payments.code.bic")} {...VERBATIM} />
      )}
      {hasName(scheme) && (
        <TextField form={form} name="name" label={t("payments.code.holder")} maxLength={LONGEST_NAME} />
      )}
      {scheme === "pix" && (
        <TextField form={form} name="city" label={t("payments.code.city")} maxLength={LONGEST_NAME} />
      )}
      {preview && (
        <>
          <Banner message={t("payments.code.tryIt")} />
          <Rows>
            <CodeCard code={preview} writer={{ t, format }} />
          </Rows>
        </>
      )}
      {stored && (
        <Button variant="danger" label={t("payments.code.remove")} onPress={() => void offerToRemove()} />
      )}
      <Scanner visible={scanning} onClose={() => setScanning(false)} onCode={take} />
    </FormScreen>
  );
}
