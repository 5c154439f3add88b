import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SIDES, type Side } from "@/ledger/contacts/model";
import { DOCUMENT_TYPES } from "@/ledger/documents/model";
import { kindName } from "@/shared/business/papers";
import { Row, Rows, Segmented, Sheet } from "@/shared/components";
import { TYPE_ICONS } from "../labels";
import { useOfferedKind } from "../offered";
import { openNewDocument } from "../routes";

/** It is open while mounted. */
export function NewDocumentSheet({
  side: first,
  onClose,
}: {
  side: Side;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOffered = useOfferedKind();
  const [side, setSide] = useState(first);
  return (
    <Sheet visible onClose={onClose} title={t("documents.list.new")}>
      <Segmented
        label={t("common.type")}
        options={SIDES.map((value) => ({ value, label: t(`documents.sides.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      <Rows>
        {DOCUMENT_TYPES.filter((type) => isOffered({ type })).map((type) => (
          <Row
            key={type}
            icon={TYPE_ICONS[type]}
            title={kindName(t, { type, side })}
            meta={t(`documents.list.hints.${type}`)}
            onPress={() => {
              onClose();
              openNewDocument({ type, side });
            }}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
