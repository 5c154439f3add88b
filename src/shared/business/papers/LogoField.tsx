import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";
import { businessLogo, LOGO_LIMITS, setLogo } from "@/ledger/documents/letterhead";
import { Button, Field } from "@/shared/components";
import { useLedgerOperation, useLedgerQuery } from "@/shared/data";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { makeStyles, radius, space } from "@/shared/theme";

const pickLogo = async (): Promise<string | null> => (await import("@/services/logo")).pickLogo();

/** A logo is saved as soon as it is chosen. */
export function LogoField(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const { data: logo } = useLedgerQuery(businessLogo);
  const saving = useLedgerOperation(setLogo, { repeatable: true });
  const [picking, setPicking] = useState<{ busy?: boolean; problem?: string }>({});

  function choose(): void {
    setPicking({ busy: true });
    pickLogo()
      .then((picture) => (picture ? saving.run(picture) : undefined))
      .then(
        () => setPicking({}),
        (error: unknown) => setPicking({ problem: messageOf(error) }),
      );
  }

  return (
    <Field
      label={t("documents.letterhead.logo")}
      hint={logo ? undefined : t("documents.letterhead.logoHint", { limit: LOGO_LIMITS.fileMegabytes })}
      error={picking.problem}
    >
      <View style={styles.row}>
        {!!logo && (
          <View style={styles.paper}>
            <Image
              alt={t("documents.letterhead.logo")}
              source={{ uri: logo }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
        )}
        <Button
          compact
          variant="secondary"
          icon={logo ? undefined : "image-plus-outline"}
          label={t(logo ? "common.change" : "documents.letterhead.addLogo")}
          busy={picking.busy}
          onPress={choose}
        />
        {!!logo && (
          <Button compact variant="plain" label={t("common.remove")} onPress={() => saving.attempt(null)} />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  // White in the dark too, as on the page.
  paper: {
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.onGradient,
  },
  logo: { width: 96, height: 48 },
}));
