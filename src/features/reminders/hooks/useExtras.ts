import { z } from "zod";
import { useDraft } from "@/shared/data";
import type { DraftState } from "@/shared/data/draftStore";
import { NO_EXTRAS, type Extras } from "../message";

const schema = z.object({ invoices: z.boolean(), paymentDetails: z.boolean() });

/** The two switches stay as the owner last left them, from one reminder to the next. */
export const useExtras = (): DraftState<Extras> =>
  useDraft({ name: "reminderExtras", schema, blank: NO_EXTRAS });
