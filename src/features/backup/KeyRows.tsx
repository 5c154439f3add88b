import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KEY_DIGITS, keyDigitsIn, keyGroups, newBackupKey } from "@/ledger/backup/backupKey";
import { clipboard } from "@/services/clipboard";
import { cryptography } from "@/services/crypto";
import { useChangeSettings } from "@/shared/business/safety/useChangeSettings";
import { Banner, Button, Card, Row, Rows, Sheet, SwitchRow, Text, toast } from "@/shared/components";
import { useDeviceSettings } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";
import { KeyField } from "./KeyField";

export function KeyRows(): ReactElement {
  const { t } = useTranslation();
  const { protect, backupKey } = useDeviceSettings();
  const change = useChangeSettings();
  const [unused] = useState(() => newBackupKey(cryptography));
  const [sheet, setSheet] = useState<"setUp" | "show">();
  const key = backupKey ?? unused;
  const close = (): void => setSheet(undefined);

  async function turnOn(): Promise<void> {
    if (await change({ backupKey: key, protect: true })) close();
  }

  function copy(): void {
    clipboard.copy(keyGroups(key).join(" ")).then(
      () => toast(t("backup.key.copied")),
      () => toast(t("backup.key.notCopied"), { tone: "error" }),
    );
  }

  return (
    <>
      <Rows>
        <SwitchRow
          icon="key-outline"
          title={t("backup.key.protect")}
          meta={t(protect ? "backup.key.on" : "backup.key.off")}
          checked={protect}
          onChange={(wanted) => (wanted ? setSheet("setUp") : void change({ protect: false }))}
        />
        {!!backupKey && (
          <Row icon="eye-outline" title={t("backup.key.show")} onPress={() => setSheet("show")} />
        )}
      </Rows>
      {sheet === "setUp" && <KeySetUp backupKey={key} onConfirmed={turnOn} onClose={close} />}
      <Sheet
        visible={sheet === "show"}
        title={t("backup.key.title")}
        onClose={close}
        footer={
          <Button variant="secondary" icon="content-copy" label={t("backup.key.copy")} onPress={copy} />
        }
      >
        <ShownKey backupKey={key} />
      </Sheet>
    </>
  );
}

interface KeySetUpProps {
  backupKey: string;
  onConfirmed: () => void;
  onClose: () => void;
}

/** A key that is only on the phone is lost with it, so nothing is protected until it has been typed back unseen. */
function KeySetUp({ backupKey, onConfirmed, onClose }: KeySetUpProps): ReactElement {
  const { t } = useTranslation();
  const [checking, setChecking] = useState(false);
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState<string>();
  const check = (): void => (keyDigitsIn(typed) === backupKey ? onConfirmed() : setRefused(typed));

  const footer = checking ? (
    <>
      <Button variant="plain" label={t("backup.key.seeAgain")} onPress={() => setChecking(false)} />
      <Button label={t("backup.key.turnOn")} onPress={check} />
    </>
  ) : (
    <Button label={t("backup.key.written")} onPress={() => setChecking(true)} />
  );
  return (
    <Sheet visible title={t("backup.key.title")} onClose={onClose} footer={footer}>
      {checking ? (
        <KeyField
          label={t("backup.key.typeBack")}
          typed={typed}
          onChange={setTyped}
          onSubmit={check}
          error={refused === typed ? t("backup.key.mismatch") : undefined}
        />
      ) : (
        <ShownKey backupKey={backupKey} />
      )}
    </Sheet>
  );
}

function ShownKey({ backupKey }: { backupKey: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = keyGroups(backupKey);
  return (
    <>
      <Text>{t("backup.key.write", { digits: KEY_DIGITS })}</Text>
      <Card testID="backup-key">
        {[groups.slice(0, 3), groups.slice(3)].map((line, at) => (
          <Text key={at} variant="figure" align="center">
            {format.code(line.join("  "))}
          </Text>
        ))}
      </Card>
      <Banner kind="warning" message={t("backup.key.lost")} />
    </>
  );
}
