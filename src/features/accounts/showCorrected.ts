import { router } from "expo-router";
import { toast } from "@/shared/components";
import { i18n } from "@/shared/i18n";

/** Going back would show the payment that was just voided, so the new one takes its place. */
export function showCorrected(paymentId: number): void {
  toast(i18n.t("payments.corrected"));
  router.dismissTo(`/payments/${paymentId}`);
}
