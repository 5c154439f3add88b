import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "@/ledger/contacts/model";
import { recentContacts } from "@/ledger/contacts/recent";
import { contactById, findContacts, type FoundContact } from "@/ledger/contacts/search";
import { Amount, Button, EmptyState, PagedList, Row, SearchBar } from "@/shared/components";
import { useBook, useLedgerPages, useLedgerQuery } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { heldPill } from "../debts/wording";
import { NewContactSheet, type TypedContact } from "./NewContactSheet";
import { SearchSheet } from "./SearchSheet";
import { useFreeLimit } from "./useFreeLimit";

export const SIDE_NAMES = { sale: "customer", purchase: "supplier", any: "contact" } as const;

interface ContactSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  side?: Side;
  withArchived?: boolean;
  /** A button above the list that chooses nobody. */
  none?: { label: string; onPress: () => void };
  /** The sheet closes itself after this. */
  onPick: (contact: FoundContact) => void;
}

/** Finds a contact, the recent ones first, or adds one. */
export function ContactSheet(props: ContactSheetProps): ReactElement | null {
  return props.visible ? <OpenContactSheet {...props} /> : null;
}

function OpenContactSheet({
  onClose,
  title,
  side,
  withArchived,
  none,
  onPick,
}: ContactSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const book = useBook();
  const [text, setText] = useState("");
  const [adding, setAdding] = useState<TypedContact | "inAddressBook" | null>(null);
  const withRoom = useFreeLimit("contacts", onClose);
  const found = useLedgerPages(findContacts, { text, side, withArchived });
  const latest = useLedgerQuery(recentContacts, side ?? null);

  const searching = text.trim() !== "";
  const recent = searching ? [] : (latest.data ?? []);
  const isRecent = ({ id }: FoundContact): boolean => recent.some((each) => each.id === id);
  // Rows that arrived apart would shift under the thumb.
  const rows = latest.isPending
    ? undefined
    : found.data && [...recent, ...found.data.filter((each) => !isRecent(each))];

  function pick(contact: FoundContact | null): void {
    if (contact) onPick(contact);
    onClose();
  }

  if (adding === "inAddressBook") return null;
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={<SearchBar value={text} onChangeText={setText} />}
      footer={
        <Button
          variant="secondary"
          icon="account-plus-outline"
          label={t(`pickers.new.${SIDE_NAMES[side ?? "any"]}`)}
          onPress={() => withRoom(() => setAdding({ name: text.trim() }))}
        />
      }
    >
      <PagedList
        query={{ ...found, data: rows }}
        header={
          none && (
            <Button
              compact
              variant="secondary"
              label={none.label}
              onPress={() => {
                none.onPress();
                onClose();
              }}
            />
          )
        }
        keyOf={({ id }) => id}
        headingOf={(contact) =>
          recent.length ? t(isRecent(contact) ? "pickers.recent" : "pickers.others") : ""
        }
        renderRow={(contact) => <ContactRow contact={contact} side={side} onPress={() => pick(contact)} />}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(searching ? "common.noMatches" : "pickers.nobodyYet")}
          />
        }
      />
      {adding && (
        <NewContactSheet
          title={t(`pickers.new.${SIDE_NAMES[side ?? "any"]}`)}
          type={side && SIDE_NAMES[side]}
          start={adding}
          onPicking={(values) => {
            setAdding("inAddressBook");
            void values.then(setAdding);
          }}
          onClose={() => setAdding(null)}
          onAdded={async (id) => pick(await contactById(book, id))}
        />
      )}
    </SearchSheet>
  );
}

function ContactRow({
  contact,
  side,
  onPress,
}: {
  contact: FoundContact;
  side?: Side;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const shownSide = side ?? (contact.type === "supplier" ? "purchase" : "sale");
  const balance = shownSide === "sale" ? contact.receivable : contact.payable;
  const theyOwe = balance > 0 === (shownSide === "sale");
  return (
    <Row
      icon={shownSide === "sale" ? "account-outline" : "truck-outline"}
      title={contact.name}
      meta={contact.phone && format.code(contact.phone)}
      pill={[
        contact.archived === 1 && { label: t("common.archived") },
        shownSide === "sale" && heldPill({ t, format }, contact.heldOnSale, contact.currency),
      ].filter((pill) => pill !== false)}
      value={balance !== 0 && <Amount value={Math.abs(balance)} currency={contact.currency} />}
      valueMeta={balance === 0 ? undefined : t(theyOwe ? "contacts.owed.sale" : "contacts.owed.purchase")}
      chevron={false}
      onPress={onPress}
    />
  );
}
