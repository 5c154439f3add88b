import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TodayFigures } from "@/ledger/today/queries";
import { screenLock } from "@/services/lock";
import { Button, Row, Rows, SwitchRow, toast } from "@/shared/components";
import { useIsSample } from "@/shared/data/useSample";
import { useDeviceSettings } from "@/shared/data/useShelf";
import { proveOwner } from "./lockState";
import { useChangeSettings } from "./useChangeSettings";

/** Both ways need the owner: nobody may lock them out, or take the lock off a borrowed phone. */
function useSetLock(): (lock: boolean) => Promise<void> {
  const { t } = useTranslation();
  const change = useChangeSettings();
  return async (lock) => {
    const proof = await proveOwner();
    if (proof === "refused") return;
    if (lock && proof === "unguarded") return toast(t("safety.lock.needsScreenLock"), { tone: "error" });
    if ((await change({ lock })) && lock) toast(t("safety.lock.on"));
  };
}

export const canLock = screenLock !== null;

export function LockSwitch(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useDeviceSettings();
  const setLock = useSetLock();
  return (
    <SwitchRow
      icon="lock-outline"
      title={t("safety.lock.title")}
      meta={t("safety.lock.hint")}
      checked={lock === true}
      onChange={(wanted) => void setLock(wanted)}
    />
  );
}

const SALES_WORTH_GUARDING = 3;

/** Asks once somebody owes or trade has begun, on a phone that has a screen lock, until it has an answer. */
export function LockOffer({
  figures: { receivables, takings },
}: {
  figures: TodayFigures;
}): ReactElement | null {
  const { lock } = useDeviceSettings();
  const isSample = useIsSample();
  const worthGuarding =
    receivables.length > 0 || takings.some(({ saleCount }) => saleCount >= SALES_WORTH_GUARDING);
  return canLock && worthGuarding && lock === null && !isSample ? <Offer /> : null;
}

function Offer(): ReactElement | null {
  const { t } = useTranslation();
  const setLock = useSetLock();
  const change = useChangeSettings();
  const possible = useQuery({ queryKey: ["screenLock"], queryFn: () => screenLock?.isSet() ?? false });

  async function decline(): Promise<void> {
    if (await change({ lock: false })) toast(t("safety.lock.later"));
  }

  if (!possible.data) return null;
  return (
    <Rows>
      <Row
        icon="lock-outline"
        title={t("safety.lock.title")}
        meta={t("safety.lock.offer")}
        onPress={() => void setLock(true)}
        action={<Button compact variant="plain" label={t("common.notNow")} onPress={() => void decline()} />}
      />
    </Rows>
  );
}
