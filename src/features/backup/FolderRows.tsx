import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { Folders } from "@/services/folders";
import { useAutomatic } from "@/shared/business/safety/automatic";
import { useAutomaticBackup } from "@/shared/business/safety/useAutomaticBackup";
import { useChangeSettings } from "@/shared/business/safety/useChangeSettings";
import { ActionSheet, Row, Rows, toast } from "@/shared/components";
import { useDeviceSettings } from "@/shared/data/useShelf";
import { useFormat } from "@/shared/format/useFormat";

interface FolderRowsProps {
  folders: Folders;
  onSaveOnce: () => void;
}

export function FolderRows({ folders, onSaveOnce }: FolderRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { folder, filed } = useDeviceSettings();
  const { running, trouble } = useAutomatic();
  const { run } = useAutomaticBackup();
  const change = useChangeSettings();
  const [managing, setManaging] = useState(false);

  async function choose(): Promise<void> {
    const picked = await folders
      .pick()
      .catch(() => void toast(t("backup.automatic.notPicked"), { tone: "error" }));
    // Files in another folder are left there, and are no longer the app's to delete.
    if (picked && (await change({ folder: picked, filed: picked.id === folder?.id ? filed : [] }))) run();
  }

  async function turnOff(): Promise<void> {
    if (await change({ folder: null, filed: [] })) useAutomatic.setState({ trouble: null });
  }

  function status(): string {
    const last = filed.findLast(({ checked }) => checked);
    if (!folder) return t("backup.automatic.hint");
    if (trouble && !running) return t(`backup.automatic.troubles.${trouble}`);
    if (running || !last) return t("backup.working");
    return t("backup.automatic.last", { date: format.date(last.on) });
  }

  return (
    <>
      <Rows>
        <Row
          icon="folder-sync-outline"
          tone={folder ? (trouble ? "danger" : "success") : undefined}
          title={
            folder?.name ? t("backup.automatic.to", { folder: folder.name }) : t("backup.automatic.title")
          }
          meta={status()}
          onPress={() => (folder ? setManaging(true) : void choose())}
        />
        {/* Android's share sheet may have no way to save a file. */}
        {Platform.OS === "android" && (
          <Row
            icon="folder-download-outline"
            title={t("backup.toFolder.title")}
            meta={t("backup.toFolder.hint")}
            onPress={onSaveOnce}
          />
        )}
      </Rows>
      <ActionSheet
        visible={managing}
        onClose={() => setManaging(false)}
        title={t("backup.automatic.title")}
        actions={[
          { icon: "folder-sync-outline", label: t("backup.automatic.now"), onPress: run },
          { icon: "folder-open-outline", label: t("backup.automatic.another"), onPress: () => void choose() },
          {
            icon: "folder-off-outline",
            label: t("backup.automatic.off"),
            hint: t("backup.automatic.offHint"),
            onPress: () => void turnOff(),
          },
        ]}
      />
    </>
  );
}
