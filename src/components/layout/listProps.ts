import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

export interface ListProps<Item> {
    data: readonly Item[];
    keyExtractor: (item: Item) => string;
    renderItem: (row: { item: Item }) => ReactElement;
    /** Rows of one type are recycled into each other. */
    getItemType?: (item: Item) => string;
    /** False inside a page that scrolls. */
    scrollEnabled?: boolean;
    ListHeaderComponent?: ReactElement;
    ListEmptyComponent?: ReactElement;
    ListFooterComponent?: ReactElement;
    contentContainerStyle?: ViewStyle;
    refreshing?: boolean;
    onRefresh?: () => void;
    onEndReached?: () => void;
}
