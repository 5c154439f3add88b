import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import type { ContactProfile } from "@/ledger/contacts/profile";
import { Button, Inline } from "@/shared/components";
import { AreaContext } from "@/shared/theme";
import { CreditSheet, PaymentSheet } from "./DeedSheets";
import { deedOf, type Deed, type Noted } from "./noted";
import { NotedBar } from "./NotedBar";

interface GaveAndGotProps {
  contact: ContactProfile;
  side: Side;
  onSaved: () => void;
}

/** The foot of a contact's page. Money is green, here as among the entries. */
export function GaveAndGot({ contact, side, onSaved }: GaveAndGotProps): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Deed | null>(null);
  const [noted, setNoted] = useState<Noted | null>(null);
  const sheet = {
    contact,
    side,
    onClose: () => setAsked(null),
    onSaved(saved: Noted) {
      setNoted(saved);
      onSaved();
    },
  };

  function buttonOf(word: "gave" | "got"): ReactElement | false {
    const deed = deedOf(side, word);
    return (
      (deed === "payment" || !contact.archived) && (
        <AreaContext value={deed === "payment" ? "money" : "contacts"}>
          <Button
            icon={word === "gave" ? "arrow-up" : "arrow-down"}
            label={t(`contacts.passbook.${word}`)}
            onPress={() => setAsked(deed)}
          />
        </AreaContext>
      )
    );
  }

  return (
    <>
      {noted && (
        <NotedBar
          key={`${noted.deed} ${noted.id}`}
          contact={contact}
          noted={noted}
          onEnd={() => setNoted(null)}
        />
      )}
      <Inline>
        {buttonOf("gave")}
        {buttonOf("got")}
      </Inline>
      {asked === "credit" && <CreditSheet {...sheet} />}
      {asked === "payment" && (
        <AreaContext value="money">
          <PaymentSheet {...sheet} />
        </AreaContext>
      )}
    </>
  );
}
