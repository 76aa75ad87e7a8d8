import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import type { ListProps } from "./listProps";

export default function List<Item>(props: ListProps<Item>): ReactElement {
    return (
        <FlashList
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            {...props}
        />
    );
}
