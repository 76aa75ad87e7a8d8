import type { ReactElement } from "react";
import { FlatList } from "react-native";
import type { ListProps } from "./listProps";

/**
 * FlashList recycles rows without reordering them in the document, so the Tab key and screen
 * readers would meet them shuffled. Scrolling stays on, or a finger on the list could not move the page.
 */
export default function List<Item>(props: ListProps<Item>): ReactElement {
    return <FlatList initialNumToRender={25} {...props} scrollEnabled />;
}
