import { useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { UnitPrice } from "@/ledger/money/unitPrice";
import {
  changeablePrices,
  changePrices,
  type ChangeablePrice,
  type PriceScope,
} from "@/ledger/prices/change";
import { groupLists } from "@/ledger/prices/queries";
import { checkRule, repriced, type PriceRule } from "@/ledger/prices/rules";
import { labelsInUse } from "@/ledger/products/list";
import { attempted, Refusal } from "@/ledger/refusal";
import { searchWords } from "@/ledger/text/search";
import {
  Amount,
  Button,
  CheckboxRow,
  Chip,
  ChipBar,
  FilterChip,
  PagedList,
  PickerSheet,
  Screen,
  SearchBar,
  Section,
  Text,
  toast,
} from "@/shared/components";
import { useLedgerOperation, useLedgerQuery, useShop } from "@/shared/data";
import { useFormat } from "@/shared/format/useFormat";
import { useErrorMessage } from "@/shared/i18n/useErrorMessage";
import { PastChanges } from "./components/PastChanges";
import { RuleFields, type TypedRule } from "./components/RuleFields";

const keyOf = ({ place, id }: ChangeablePrice): string => `${place} ${id}`;

/** All are chosen until they are cleared. `others` are those that differ from that. */
interface Selection {
  all: boolean;
  others: ReadonlySet<string>;
}

const EVERYTHING: Selection = { all: true, others: new Set() };
const NOTHING: Selection = { all: false, others: new Set() };

const isIn = ({ all, others }: Selection, price: ChangeablePrice): boolean =>
  all !== others.has(keyOf(price));

function toggled({ all, others }: Selection, prices: readonly ChangeablePrice[], chosen: boolean): Selection {
  const changed = new Set(others);
  for (const key of prices.map(keyOf)) {
    if (chosen === all) changed.delete(key);
    else changed.add(key);
  }
  return { all, others: changed };
}

/** Changes a category, a list or a selection of prices by one rule, showing each old and new price first. */
export function ChangePricesScreen(): ReactElement {
  const { t } = useTranslation();
  const messageOf = useErrorMessage();
  const { baseCurrency } = useShop();
  const params = useLocalSearchParams<{ category?: string; listId?: string }>();
  const [scope, setScope] = useState<PriceScope>({
    of: Number(params.listId) || "products",
    category: params.category || null,
  });
  const [typed, setTyped] = useState<TypedRule>({ by: "rise", percent: null });
  const [selection, setSelection] = useState(EVERYTHING);
  const [text, setText] = useState("");
  const prices = useLedgerQuery(changeablePrices, scope, { keepPrevious: false });
  const change = useLedgerOperation(changePrices, { repeatable: true });

  // Thousands of prices take a moment to work out, which typing should not wait for.
  const settled = useDeferredValue(typed);
  const { percent } = settled;
  const checked = percent === null ? null : attempted(() => checkRule({ ...settled, percent }));
  const rule = checked instanceof Refusal ? null : checked;
  const previews = (prices.data ?? []).map((price) => ({
    ...price,
    becomes: rule ? repriced(price, rule) : price.price,
  }));
  const words = searchWords(text);
  const shown = previews.filter(({ search }) => words.every((word) => search.includes(word)));
  // A search narrows "all", but what was picked by hand stays picked from one search to the next.
  const chosen = (selection.all ? shown : previews).filter((price) => isIn(selection, price));
  const changing = chosen.filter(({ becomes, price }) => becomes !== price);
  const anyChosen = shown.some((price) => isIn(selection, price));

  function apply(applied: PriceRule): void {
    Keyboard.dismiss();
    const changes = changing.map(({ place, id, price, becomes }) => ({
      place,
      id,
      was: price,
      price: becomes,
    }));
    change.attempt({ rule: applied, changes }, () => {
      // The same rule would now preview a second rise on top of the first.
      setTyped({ ...typed, percent: null });
      toast(t("prices.change.done", { count: changes.length }));
    });
  }

  const header = (
    <>
      <RuleFields
        rule={typed}
        currency={prices.data?.[0]?.currency ?? baseCurrency}
        error={checked instanceof Refusal ? messageOf(checked) : undefined}
        onChange={setTyped}
      />
      {typed.percent === null && <PastChanges />}
      <ScopeChips
        scope={scope}
        onChange={(next) => {
          setScope(next);
          setSelection(EVERYTHING);
        }}
      />
      <SearchBar value={text} onChangeText={setText} />
      {shown.length > 0 && (
        <Section
          title={t("prices.count", { count: chosen.length })}
          action={{
            label: t(anyChosen ? "common.clear" : "common.all"),
            onPress: () => setSelection(anyChosen ? NOTHING : toggled(selection, shown, true)),
          }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t("prices.change.title")}
      scroll={false}
      footer={
        <Button
          label={
            changing.length > 0
              ? t("prices.change.apply", { count: changing.length })
              : t("prices.change.title")
          }
          disabled={changing.length === 0 || settled !== typed || prices.isFetching}
          busy={change.busy}
          onPress={() => rule && apply(rule)}
        />
      }
    >
      <PagedList
        query={{ ...prices, data: prices.data && shown }}
        keyOf={keyOf}
        renderRow={(price) => (
          <PreviewRow
            price={price}
            lacksCost={settled.by === "margin" && price.cost === null}
            namesList={scope.of === "customers"}
            checked={isIn(selection, price)}
            onChange={(ticked) => setSelection(toggled(selection, [price], ticked))}
          />
        )}
        header={header}
        empty={
          <Text color="secondary">{t(words.length > 0 ? "common.noMatches" : "prices.change.none")}</Text>
        }
      />
    </Screen>
  );
}

function ScopeChips({
  scope,
  onChange,
}: {
  scope: PriceScope;
  onChange: (scope: PriceScope) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: lists = [] } = useLedgerQuery(groupLists);
  const { data: categories = [] } = useLedgerQuery(labelsInUse, "category");
  const [choosing, setChoosing] = useState(false);
  const options: { value: PriceScope["of"]; label: string }[] = [
    { value: "products", label: t("prices.lists.none") },
    ...lists.map(({ id, name }) => ({ value: id, label: name })),
    { value: "customers", label: t("prices.lists.customers") },
  ];
  return (
    <ChipBar>
      <Chip
        kind="picker"
        selected
        label={options.find(({ value }) => value === scope.of)?.label ?? t("prices.change.ofCustomer")}
        onPress={() => setChoosing(true)}
      />
      {categories.length > 0 && (
        <FilterChip
          label={t("common.category")}
          options={categories.map((each) => ({ value: each, label: each }))}
          value={scope.category ?? null}
          onChange={(category) => onChange({ ...scope, category })}
        />
      )}
      {choosing && (
        <PickerSheet
          visible
          title={t("prices.change.which")}
          options={options}
          value={scope.of}
          onSelect={(of) => onChange({ ...scope, of })}
          onClose={() => setChoosing(false)}
        />
      )}
    </ChipBar>
  );
}

interface PreviewRowProps {
  price: ChangeablePrice & { becomes: UnitPrice };
  lacksCost: boolean;
  namesList: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

function PreviewRow({ price, lacksCost, namesList, checked, onChange }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, packName, listName, currency, becomes } = price;
  const changes = checked && becomes !== price.price;
  return (
    <CheckboxRow
      title={name}
      meta={[packName, namesList && listName, lacksCost && t("products.costUnknown")]
        .filter(Boolean)
        .join(" · ")}
      value={
        <Amount
          value={changes ? becomes : price.price}
          currency={currency}
          color={changes ? "accent" : "secondary"}
        />
      }
      valueMeta={changes ? t("prices.change.was", { price: format.money(price.price, currency) }) : undefined}
      {...{ checked, onChange }}
    />
  );
}
