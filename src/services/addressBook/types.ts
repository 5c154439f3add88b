/** What the address book lacks is empty. */
export interface PickedPerson {
  name: string;
  phone: string;
  email: string;
}

export interface AddressBook {
  /** Opens the system's picker, which needs no permission. Null when the owner backs out. */
  pick(): Promise<PickedPerson | null>;
}
