import { Suspense, type ReactElement, type ReactNode, type Ref } from "react";
import { useWindowDimensions, View } from "react-native";
import { Spinner, Text } from "@/shared/components";
import { useShop } from "@/shared/data";
import type { Translator } from "@/shared/i18n/translator";
import { makeStyles, SchemeContext, space } from "@/shared/theme";
import { CodeSquare } from "./CodeSquare";
import type { PaymentCode } from "./model";
import { payeeLine } from "./writing";

const WIDEST = 340;

interface CodeCardProps {
  code: PaymentCode;
  /** In the payer's language. */
  writer: Pick<Translator, "t" | "format">;
  /** Between the shop's name and the code: what is to be paid. */
  children?: ReactNode;
  /** The drawing loads when it is first shown. */
  onDrawn?: () => void;
  ref?: Ref<View>;
}

/** The code as a payer sees it, on the owner's screen or in a picture. It is always light. */
export function CodeCard(props: CodeCardProps): ReactElement {
  return (
    <SchemeContext value="light">
      <LightCard {...props} />
    </SchemeContext>
  );
}

function LightCard({ code, writer, children, onDrawn, ref }: CodeCardProps): ReactElement {
  const styles = useStyles();
  const { t } = writer;
  const window = useWindowDimensions();
  const width = Math.floor(Math.min(WIDEST, window.width - 2 * space.xl, window.height * 0.45));
  const line = payeeLine(writer, code.payee);
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <Text variant="section" align="center" style={styles.text}>
        {useShop().name}
      </Text>
      {children}
      <View
        accessible
        role="img"
        aria-label={t("payments.code.title")}
        style={[styles.square, { width, height: width }]}
      >
        <Suspense fallback={<Spinner />}>
          <CodeSquare text={code.text} width={width} onDrawn={onDrawn} />
        </Suspense>
      </View>
      <Text variant="label" align="center" style={styles.text}>
        {t(code.holdsAmount ? "payments.code.scan" : "payments.code.scanAndType")}
      </Text>
      {line !== null && (
        <Text variant="meta" align="center" style={styles.text}>
          {line}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    alignItems: "center",
    gap: 2,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
  },
  square: { justifyContent: "center" },
  text: { maxWidth: "100%" },
}));
