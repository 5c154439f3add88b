import { setDeviceNote } from "@/ledger/business/deviceNotes";
import { setPro, updateBusiness } from "@/ledger/business/operations";
import { notePreference, setPreference } from "@/ledger/business/preferences";
import { setUpBusiness } from "@/ledger/business/setUp";
import { discardWork, keepWork } from "@/ledger/work/unfinished";
import { move } from "./move";

export const SET_UP = move(setUpBusiness, 0, (w) => ({
  name: "Simulated shop",
  baseCurrency: "EUR",
  country: "DE",
  defaultVat: 19_000,
  pricesIncludeVat: w.dice.chance(0.5),
  language: "en",
  warehouseName: "Main",
  accountName: "Cash",
}));

export const BUSINESS = [
  SET_UP,
  move(updateBusiness, 1, (w) => ({ name: w.name("Shop"), pricesIncludeVat: w.dice.chance(0.5) })),
  move(setPro, 1, (w) => w.dice.chance(0.7)),
  move(setPreference, 1, (w) => ({ name: "paper", value: { width: w.dice.pick([58, 80]) } })),
  move(notePreference, 1, (w) => ({ name: "sort", value: w.dice.pick(["name", "amount"]) })),
  move(setDeviceNote, 1, (w) => ({ name: "alerts", value: w.dice.pick([null, true]) })),
  move(keepWork, 1, (w) => ({
    kind: "cart",
    key: w.dice.maybe(0.5, w.name("Table")),
    token: w.name("token"),
    content: { lines: [] },
  })),
  move(discardWork, 1, () => ({ kind: "cart" })),
];
