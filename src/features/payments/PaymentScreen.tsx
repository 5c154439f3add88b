import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paymentDetails, type PaymentDetails } from "@/ledger/payments/details";
import { QueryView, Screen } from "@/shared/components";
import { useBook, useLedgerQuery, useShop } from "@/shared/data";
import { ShareButtons } from "@/shared/business/debts";
import { useSharing } from "@/shared/print";
import { PaymentActions } from "./components/PaymentActions";
import { PaymentCard } from "./components/PaymentCard";
import { PaymentLinks } from "./components/PaymentLinks";
import { hasReceipt, receiptPage, receiptText } from "./receipt";

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const details = useLedgerQuery(paymentDetails, Number(id), { keepPrevious: false });
  const { data } = details;
  return (
    <Screen
      title={t(data?.otherHalf ? "payments.transfer" : "collections.entries.payment")}
      footer={data && hasReceipt(data) && <ShareReceipt details={data} />}
    >
      <QueryView query={details}>
        {(found) => (
          <>
            <PaymentCard details={found} />
            <PaymentActions details={found} />
            <PaymentLinks details={found} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareReceipt({ details }: { details: PaymentDetails }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const { today } = useBook();
  const { shareText, sharePdf, busy } = useSharing(details.party?.contact.language);
  const title = t(`payments.receipt.${details.payment.direction}`);
  const receipt = { ...details, shop, today };
  return (
    <ShareButtons
      busy={busy}
      onText={() => shareText((translator) => receiptText(translator, receipt), title)}
      onPdf={() => sharePdf((translator) => receiptPage(translator, receipt))}
    />
  );
}
