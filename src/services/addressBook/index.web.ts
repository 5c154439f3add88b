import type { AddressBook } from "./types";

type Property = "name" | "tel" | "email";

/** The Contact Picker API, which Chrome has on Android. */
const { contacts } = navigator as {
  contacts?: { select(properties: Property[]): Promise<Partial<Record<Property, string[]>>[]> };
};

export const addressBook: AddressBook | null = contacts
  ? {
      async pick() {
        const [person] = await contacts.select(["name", "tel", "email"]);
        if (!person) return null;
        return { name: person.name?.[0] ?? "", phone: person.tel?.[0] ?? "", email: person.email?.[0] ?? "" };
      },
    }
  : null;
