import { useTranslation } from "react-i18next";
import { useFormat } from "@/shared/format/useFormat";
import { quantityText, type QuantityText } from "./quantityText";

export function useQuantityText(): QuantityText {
  const { t } = useTranslation();
  const format = useFormat();
  return quantityText({ t, format });
}
