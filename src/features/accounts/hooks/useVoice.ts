import { useTranslation } from "react-i18next";
import { useFormat } from "@/shared/format/useFormat";
import type { Voice } from "../wording";

export const useVoice = (): Voice => ({ t: useTranslation().t, format: useFormat() });
