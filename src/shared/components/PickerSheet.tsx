import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { fold, searchWords } from "@/ledger/text/search";
import { makeStyles, radius, size, space } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { SearchBar } from "./SearchBar";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** A second line, which is searched too. */
  detail?: string;
  icon?: IconName;
}

export interface PickerSheetProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  /** The sheet closes itself after this. */
  onSelect: (value: Value) => void;
  /** For options that a query finds: the caller holds the search text, and the sheet does not filter. */
  search?: { text: string; onChange: (text: string) => void };
  onEndReached?: () => void;
  /** Pinned beneath the list, such as an "Add new" button. */
  footer?: ReactNode;
}

const MOST_WITHOUT_SEARCH = 8;

export function PickerSheet<Value>(props: PickerSheetProps<Value>): ReactElement {
  const { visible, onClose, title, options, search, footer } = props;
  const searchable = search !== undefined || options.length > MOST_WITHOUT_SEARCH;
  return (
    <Sheet visible={visible} onClose={onClose} title={title} footer={footer} fill={searchable}>
      {searchable ? (
        <SearchedOptions {...props} />
      ) : (
        <View>
          {options.map((option) => (
            <Option key={String(option.value)} option={option} picker={props} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function SearchedOptions<Value>(picker: PickerSheetProps<Value>): ReactElement {
  const { options, search, onEndReached } = picker;
  const styles = useStyles();
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const words = searchWords(typed);
  const found = options.filter(({ label, detail }) =>
    words.every((word) => fold(`${label} ${detail ?? ""}`).includes(word)),
  );
  return (
    <>
      <View style={styles.search}>
        <SearchBar value={search?.text ?? typed} onChangeText={search?.onChange ?? setTyped} />
      </View>
      <FlatList
        data={found}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => <Option option={item} picker={picker} />}
        initialNumToRender={14}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.nothing}>
            {t("common.noMatches")}
          </Text>
        }
      />
    </>
  );
}

function Option<Value>({
  option,
  picker,
}: {
  option: PickerOption<Value>;
  picker: PickerSheetProps<Value>;
}): ReactElement {
  const styles = useStyles();
  const chosen = option.value === picker.value;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.option, chosen && styles.chosen]}
      onPress={() => {
        picker.onSelect(option.value);
        picker.onClose();
      }}
    >
      {option.icon && <Icon name={option.icon} color="accent" />}
      <View style={styles.texts}>
        <Text variant="row">{option.label}</Text>
        {!!option.detail && (
          <Text variant="meta" color="secondary">
            {option.detail}
          </Text>
        )}
      </View>
      {chosen && <Icon name="check" color="accent" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  nothing: { padding: space.xl },
  option: {
    minHeight: size.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.accentTile },
  texts: { flex: 1 },
}));
