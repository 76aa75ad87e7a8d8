import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import { fonts } from "../../theme/fonts";
import { TARGET_SIZE } from "../../theme/theme";
import Tappable from "../buttons/Tappable";
import AppText from "../text/AppText";

export interface Column<Item> {
    title: string;
    flex?: number;
    /** The first column is set to the left and the others to the right, unless given. */
    align?: "left" | "right";
    cell: (row: Item) => ReactNode;
}

interface TableProps<Item> {
    label: string;
    columns: readonly Column<Item>[];
    rows: readonly Item[];
    keyOf: (row: Item, index: number) => string;
    onPressRow?: (row: Item) => void;
}

/** Rows of figures for wide windows. It draws no ground of its own, so it goes in a card. */
export default function Table<Item>({
    label,
    columns,
    rows,
    keyOf,
    onPressRow,
}: TableProps<Item>): ReactElement {
    const styles = useStyles();
    const laidOut = columns.map((column, index) => ({
        ...column,
        flex: column.flex ?? 1,
        align: column.align ?? (index === 0 ? "left" : "right"),
    }));

    function renderCells(row: Item): ReactElement[] {
        return laidOut.map(({ title, flex, align, cell }, index) => {
            const value = cell(row);
            const content =
                typeof value === "string" ? <AppText align={align}>{value}</AppText> : value;
            // The whole row takes a click; its first cell is the button for keyboards and readers.
            const isButton = onPressRow && index === 0;
            return (
                <View key={title} role="cell" style={[styles[align], { flex }]}>
                    {isButton ? (
                        <Tappable onPress={() => onPressRow(row)} style={styles.button}>
                            {content}
                        </Tappable>
                    ) : (
                        content
                    )}
                </View>
            );
        });
    }

    return (
        <View role="table" aria-label={label}>
            <View role="row" style={styles.head}>
                {laidOut.map(({ title, flex, align }) => (
                    <AppText
                        key={title}
                        role="columnheader"
                        variant="caption"
                        color="muted"
                        align={align}
                        style={[styles.title, { flex }]}
                    >
                        {title}
                    </AppText>
                ))}
            </View>
            {rows.map((row, index) =>
                onPressRow ? (
                    <Tappable
                        key={keyOf(row, index)}
                        role="row"
                        accessible={false}
                        tabIndex={-1}
                        onPress={() => onPressRow(row)}
                        style={styles.row}
                    >
                        {renderCells(row)}
                    </Tappable>
                ) : (
                    <View key={keyOf(row, index)} role="row" style={styles.row}>
                        {renderCells(row)}
                    </View>
                ),
            )}
        </View>
    );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
    head: { flexDirection: "row", gap: spacing.m, paddingBottom: spacing.s },
    title: { fontFamily: fonts.medium },
    row: {
        minHeight: TARGET_SIZE,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.m,
        borderRadius: 0,
        borderTopWidth: 1,
        borderTopColor: colors.rule,
        backgroundColor: colors.card,
    },
    left: { alignItems: "flex-start" },
    right: { alignItems: "flex-end" },
    button: { minHeight: TARGET_SIZE, alignSelf: "stretch", justifyContent: "center" },
}));
