import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { IconButton } from "../components";
import { Scanner } from "./Scanner";

/** For the end of a field: opens the scanner for one code. */
export function ScanButton({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setScanning(true);
  }

  return (
    <>
      <IconButton variant="tinted" icon="barcode-scan" label={t("pickers.scan")} onPress={open} />
      <Scanner visible={scanning} onClose={() => setScanning(false)} onCode={onCode} />
    </>
  );
}
