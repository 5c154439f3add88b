import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addressBook, type PickedPerson } from "@/services/addressBook";
import { Button, toast } from "@/shared/components";

/** Absent where the device has no picker. `onPicking` is given the pick as it begins, which ends in null for nobody. */
export function AddressBookButton({
  onPicking,
}: {
  onPicking: (pick: Promise<PickedPerson | null>) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const book = addressBook;
  if (!book) return null;

  function fail(): null {
    toast(t("contacts.addressBookFailed"), { tone: "error" });
    return null;
  }

  return (
    <Button
      compact
      variant="secondary"
      icon="contacts-outline"
      label={t("contacts.fromAddressBook")}
      onPress={() => onPicking(book.pick().catch(fail))}
    />
  );
}
