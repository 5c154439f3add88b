import { z } from "zod";
import { rules } from "@/shared/form";

export const warehouseSchema = z.object({ name: rules.text() });
