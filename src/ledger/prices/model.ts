/** The id of the list that is `$contactId`'s alone. One from before their currency was changed is left aside. */
export const OWN_LIST = `(SELECT own.id FROM contacts owner CROSS JOIN price_lists own
  ON own.contact_id = owner.id AND own.currency = owner.currency WHERE owner.id = $contactId)`;

export const GROUP_LIST = "(SELECT price_list_id FROM contacts WHERE id = $contactId)";

/** For `price_lists l`. A customer's own list goes by their name as it is now. */
export const LIST_NAME = "coalesce((SELECT name FROM contacts WHERE id = l.contact_id), l.name)";
