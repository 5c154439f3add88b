import { requireOptionalNativeModule } from "expo";
import type { AddressBook, PickedPerson } from "./types";

export type * from "./types";

/** `modules/address-book`. expo-contacts would need the right to read every contact on Android. */
const picker = requireOptionalNativeModule<{ pick(): Promise<PickedPerson | null | undefined> }>(
  "AddressBook",
);

export const addressBook: AddressBook | null = picker && { pick: async () => (await picker.pick()) ?? null };
