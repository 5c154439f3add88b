import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { findDocuments, waitingDocuments } from "@/ledger/documents/list";
import { unfinishedDocuments } from "@/ledger/documents/unfinished";
import { Button, EmptyState, PagedList, Screen, SearchBar } from "@/shared/components";
import { useLedgerPages, useLedgerQuery, useShop } from "@/shared/data";
import { openNewDocument } from "../routes";
import { DocumentRow } from "./DocumentRow";
import { Filters } from "./Filters";
import { NewDocumentSheet } from "./NewDocumentSheet";
import { changeFilter, NO_FILTER, useFilter } from "./useFilter";
import { UnfinishedRows } from "./UnfinishedRows";

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isNew } = useShop();
  const filter = useFilter();
  const [text, setText] = useState("");
  const [adding, setAdding] = useState(false);
  const documents = useLedgerPages(findDocuments, { ...filter, text });
  const { data: counts } = useLedgerQuery(waitingDocuments);
  const { data: works = [] } = useLedgerQuery(unfinishedDocuments);
  const narrowed = text !== "" || Object.values(filter).some(Boolean);

  function showAll(): void {
    setText("");
    changeFilter(NO_FILTER);
  }

  const showsWorks = works.length > 0 && (!narrowed || filter.status === "draft");
  const empty = narrowed ? (
    <EmptyState
      icon="file-search-outline"
      title={t("common.noMatches")}
      action={{ label: t("documents.list.showAll"), variant: "secondary", onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon="file-document-multiple-outline"
      title={t("documents.list.emptyTitle")}
      message={t("documents.list.emptyMessage")}
      action={{
        label: t("documents.list.firstQuote"),
        variant: "secondary",
        onPress: () => openNewDocument({ type: "quote", side: "sale" }),
      }}
    />
  );

  return (
    <Screen
      title={t("shell.tabs.documents")}
      icon="file-document-outline"
      scroll={false}
      actions={narrowed ? [{ word: t("common.clear"), label: t("common.clear"), onPress: showAll }] : []}
      toolbar={
        (!isNew || narrowed) && (
          <>
            <SearchBar label={t("documents.list.search")} value={text} onChangeText={setText} />
            <Filters filter={filter} counts={counts} />
          </>
        )
      }
      footer={<Button icon="plus" label={t("documents.list.new")} onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={documents}
        keyOf={({ id }) => id}
        renderRow={(document) => <DocumentRow document={document} />}
        header={showsWorks && <UnfinishedRows works={works} />}
        empty={empty}
      />
      {adding && <NewDocumentSheet side={filter.side ?? "sale"} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
