import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Stack from "../../components/layout/Stack";
import Table, { type Column } from "../../components/layout/Table";
import AppText from "../../components/text/AppText";
import { useIsWide } from "../../styles/layout";
import { fonts } from "../../theme/fonts";
import { columnsThatFit, type FigureColumn, widthOf } from "./figureColumns";

interface FigureTableProps<Item> {
    label: string;
    columns: readonly FigureColumn<Item>[];
    rows: readonly Item[];
    /** The rows of every table that should line up with this one. */
    sizedFor?: readonly Item[];
    renderLine: (row: Item, index: number) => ReactElement;
    onPressRow?: (row: Item) => void;
}

/** Rows of figures, as a table wherever they fit and as two-line rows elsewhere. */
export default function FigureTable<Item>({
    label,
    columns,
    rows,
    sizedFor = rows,
    renderLine,
    onPressRow,
}: FigureTableProps<Item>): ReactElement {
    const isWide = useIsWide();
    const { fontScale } = useWindowDimensions();
    const [room, setRoom] = useState(isWide ? Infinity : 0);
    const tableColumns = columnsThatFit(columns, sizedFor, room / fontScale)?.map(
        (column): Column<Item> => {
            const align = column.isWords ? "left" : "right";
            return {
                title: column.title,
                flex: widthOf(column, sizedFor),
                align,
                cell: (row) => (
                    <AppText
                        variant="label"
                        style={[styles.cell, column.isStrong && styles.strong]}
                        color={column.color?.(row)}
                        align={align}
                    >
                        {column.text(row)}
                    </AppText>
                ),
            };
        },
    );

    return (
        // A screen that is covered by another measures zero.
        <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}>
            {tableColumns ? (
                <Table
                    label={label}
                    columns={tableColumns}
                    rows={rows}
                    keyOf={(_row, index) => String(index)}
                    onPressRow={onPressRow}
                />
            ) : (
                <Stack>{rows.map(renderLine)}</Stack>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { paddingVertical: 8 },
    strong: { fontFamily: fonts.bold },
});
