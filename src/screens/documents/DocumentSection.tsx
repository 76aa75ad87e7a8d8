import FileSearch from "lucide-react-native/icons/file-search";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useDocuments, usePortfolio } from "../../api/queries";
import EmptyCard from "../../components/cards/EmptyCard";
import Section from "../../components/layout/Section";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import DocumentFilterChips from "./DocumentFilterChips";
import { type DocumentFilters, documentQuery, isFiltered, NO_FILTERS } from "./documentFilters";
import DocumentRow from "./DocumentRow";

interface DocumentSectionProps {
    /** Every year that has a document, whatever the filters. */
    years: readonly number[];
    filters: DocumentFilters;
    onFilter: (filters: DocumentFilters) => void;
}

export default function DocumentSection({
    years,
    filters,
    onFilter,
}: DocumentSectionProps): ReactElement {
    const documents = useDocuments(documentQuery(filters));
    const accounts = usePortfolio().data?.items ?? [];

    const whenEmpty = isFiltered(filters) ? (
        <EmptyCard
            icon={FileSearch}
            title="No documents match"
            message="Try another kind, year or account."
            action={{ label: "Show all documents", onPress: () => onFilter(NO_FILTERS) }}
        />
    ) : (
        <EmptyCard
            icon={FileText}
            title="No documents yet"
            message="A confirmation comes when an order settles, a statement after each quarter, and tax forms after the year ends."
        />
    );

    return (
        <Section title="Your documents">
            {years.length > 0 && (
                <DocumentFilterChips
                    accounts={accounts}
                    years={years}
                    filters={filters}
                    onFilter={onFilter}
                />
            )}
            <QueryState query={documents}>
                {({ items }) =>
                    items.length === 0
                        ? whenEmpty
                        : items.map((document) => (
                              <DocumentRow
                                  key={document.id}
                                  document={document}
                                  account={accounts.find(({ id }) => id === document.accountId)}
                              />
                          ))
                }
            </QueryState>
            <MoreRows query={documents} />
        </Section>
    );
}
