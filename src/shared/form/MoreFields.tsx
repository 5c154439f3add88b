import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "../components";

interface MoreFieldsProps {
  /** The labels of the main fields inside. False entries are skipped. */
  holds: readonly (string | false)[];
  startsOpen?: boolean;
  children: ReactNode;
}

/** Fields that few records need, behind one row. Once open they stay, so nothing typed is ever out of sight. */
export function MoreFields({ holds, startsOpen = false, children }: MoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(startsOpen);
  if (open) return <>{children}</>;
  return (
    <Rows>
      <Row
        icon="chevron-down"
        title={t("form.moreDetails")}
        meta={holds.filter(Boolean).join(" · ")}
        chevron={false}
        onPress={() => setOpen(true)}
      />
    </Rows>
  );
}
