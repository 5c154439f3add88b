import type { ReactElement } from "react";
import { sideShown, type Side } from "@/ledger/contacts/model";
import { contactProfile, type ContactProfile } from "@/ledger/contacts/profile";
import { LoadingScreen } from "@/shared/components";
import { useLedgerQuery } from "@/shared/data";
import { useContactRoute } from "@/shared/business/debts";

interface WithContactProps {
  /** Shown until the contact has loaded. */
  title: string;
  children: (contact: ContactProfile, side: Side) => ReactElement;
}

/** Loads the route's contact, and gives the route's side if the contact has it, else its other one. */
export function WithContact({ title, children }: WithContactProps): ReactElement {
  const { contactId, side } = useContactRoute();
  const profile = useLedgerQuery(contactProfile, contactId, { keepPrevious: false });
  if (!profile.data) return <LoadingScreen title={title} query={profile} />;
  return children(profile.data, sideShown(profile.data.type, side));
}
