import { useContext } from "react";
import { useRefreshLedger } from "@/shared/data";
import { ShopContext } from "@/shared/data/useBook";
import { useDeviceSettings, useShelf } from "@/shared/data/useShelf";
import { backUpAutomatically, useAutomatic } from "./automatic";

interface AutomaticBackup {
  /** There is a folder, and it lacks some of the books. */
  isWanted: boolean;
  run: () => void;
}

export function useAutomaticBackup(): AutomaticBackup {
  const { shelf, today } = useShelf();
  const shop = useContext(ShopContext);
  const { folder, filed } = useDeviceSettings();
  const hasTrouble = useAutomatic(({ trouble }) => trouble !== null);
  const refresh = useRefreshLedger();
  return {
    isWanted:
      !!folder && !!shop && (!!shop.unfiledSince || hasTrouble || !filed.some(({ checked }) => checked)),
    run: () => void (shop && backUpAutomatically(shelf, today, shop.name).then(refresh)),
  };
}
