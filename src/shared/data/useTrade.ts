import { tradeOf, type Trade } from "@/ledger/business/trade";
import { useShop } from "./useBook";

/** Whether to offer VAT and stock. It costs no query. A record that holds either always shows it. */
export function useTrade(): Trade {
  return tradeOf(useShop());
}
