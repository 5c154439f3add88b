import type { Operation } from "@/ledger/book";
import type { World } from "../world";

export interface Move {
  operation: Operation<unknown, unknown>;
  /** How often it is drawn, against the others. */
  weight: number;
  input: (world: World) => unknown;
}

export const move = <Input>(
  operation: Operation<Input, unknown>,
  weight: number,
  input: (world: World) => NoInfer<Input> | Promise<NoInfer<Input>>,
) => ({ operation, weight, input }) as Move;
