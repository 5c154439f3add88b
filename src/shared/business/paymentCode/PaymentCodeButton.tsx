import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Amount, Button, Chip, Text } from "@/shared/components";
import { TextFlowView } from "@/shared/components/TextFlowView";
import { Overlay } from "@/shared/components/Overlay";
import { useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { makeStyles, SchemeContext, size, space } from "@/shared/theme";
import { CodeCard } from "./CodeCard";
import type { PaymentCode, PaymentRequest } from "./model";
import { paymentCodeFor } from "./payloads";

/** Shows the owner's code on the whole screen, and records nothing. It is absent when no code fits the currency. */
export function PaymentCodeButton({
  asChip,
  ...request
}: PaymentRequest & { asChip?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const focused = useIsFocused();
  const code = paymentCodeFor(useShop(), request);
  if (!code) return null;

  const close = (): void => setShown(false);
  const button = {
    icon: "qrcode",
    label: t("payments.code.show"),
    onPress() {
      Keyboard.dismiss();
      setShown(true);
    },
  } as const;
  return (
    <>
      {asChip ? (
        <Chip {...button} label={t("payments.code.title")} accessibilityLabel={button.label} />
      ) : (
        <Button compact variant="secondary" {...button} />
      )}
      {shown && focused && (
        <Overlay label={t("payments.code.title")} onClose={close}>
          <SchemeContext value="light">
            <WholeScreen code={code} request={request} onClose={close} />
          </SchemeContext>
        </Overlay>
      )}
    </>
  );
}

interface WholeScreenProps {
  code: PaymentCode;
  request: PaymentRequest;
  onClose: () => void;
}

function WholeScreen({ code, request: { amount, currency }, onClose }: WholeScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <TextFlowView style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.middle}>
        <CodeCard code={code} writer={{ t, format }}>
          {amount !== null && amount > 0 && <Amount variant="display" value={amount} currency={currency} />}
        </CodeCard>
      </ScrollView>
      <View style={styles.footer}>
        <Text variant="meta" align="center">
          {t("payments.code.checkArrived")}
        </Text>
        <Button label={t("common.close")} onPress={onClose} />
      </View>
    </TextFlowView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  middle: { flexGrow: 1, justifyContent: "center" },
  footer: { width: "100%", maxWidth: size.content, alignSelf: "center", gap: space.sm, padding: space.lg },
}));
