import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { ListProps } from "./listProps";

/**
 * FlashList recycles rows without reordering them in the document, so the Tab key and screen
 * readers would meet them shuffled. Scrolling stays on, or a finger on the list could not move the page.
 */
export default function List<Item>(props: ListProps<Item>): ReactElement {
    return <FlatList initialNumToRender={25} {...props} scrollEnabled style={styles.list} />;
}

const styles = StyleSheet.create({
    // The list clips what it holds, so it keeps room for a row's focus ring.
    list: { margin: -4, padding: 4 },
});
