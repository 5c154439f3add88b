import { router } from "expo-router";
import type { ReactElement } from "react";
import type { AccountLine } from "@/ledger/accounts/lines";
import { Amount, Row, type IconName } from "@/shared/components";
import { useVoice } from "../hooks/useVoice";
import { describePayment } from "../wording";

/** A long note is read on the payment's own screen. */
const LONGEST_META = 90;

function iconOf({ kind, direction, documentId }: AccountLine): IconName {
  if (kind === "transfer") return "swap-horizontal";
  if (kind === "difference") return "scale-unbalanced";
  if (documentId !== null) return "receipt-text-outline";
  return direction === "in" ? "cash-plus" : "cash-minus";
}

export function PaymentRow({ payment }: { payment: AccountLine }): ReactElement {
  const voice = useVoice();
  const { id, kind, direction, amount, currency, balance, documentId, voided } = payment;
  const [title, ...rest] = describePayment(voice, payment);
  const meta = Array.from(rest.join(" · "));
  const cameIn = direction === "in" && !voided;
  return (
    <Row
      icon={iconOf(payment)}
      tone={kind === "difference" && !voided ? "warning" : cameIn ? "success" : "neutral"}
      title={title}
      meta={meta.slice(0, LONGEST_META).join("") + (meta.length > LONGEST_META ? "…" : "")}
      pill={!!voided && { label: voice.t("payments.voided"), tone: "neutral" }}
      value={
        <Amount
          value={direction === "in" ? amount : -amount}
          currency={currency}
          struck={!!voided}
          color={voided ? "muted" : cameIn ? "success" : "text"}
        />
      }
      valueMeta={voice.format.money(balance, currency)}
      onPress={() => router.navigate(documentId === null ? `/payments/${id}` : `/documents/${documentId}`)}
    />
  );
}
