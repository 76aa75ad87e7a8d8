import { type ReactElement, type ReactNode } from "react";

export interface Column<Item> {
    title: string;
    cell: (item: Item) => ReactNode;
    /** Only prose wraps. A row's total or control comes last, and on a phone sits beside its name. */
    kind?: "figure" | "total" | "control" | "prose";
}

interface TableProps<Item> {
    items: readonly Item[];
    /** The first names its row. In a narrow space each row becomes a block under that name. */
    columns: [Column<Item>, ...Column<Item>[]];
    whenEmpty?: ReactNode;
    /** It fits a phone as it is, unless the text is enlarged. */
    isCompact?: boolean;
}

export default function Table<Item>({
    items,
    columns,
    whenEmpty,
    isCompact,
}: TableProps<Item>): ReactElement {
    const [naming, ...others] = columns;
    if (items.length === 0) return <>{whenEmpty}</>;
    return (
        <div className={isCompact ? "table compact" : "table"}>
            <table>
                <thead>
                    <tr>
                        {columns.map(({ title, kind }) => (
                            <th key={title} scope="col" className={kind}>
                                <span className={kind === "control" ? "unseen" : undefined}>
                                    {title}
                                </span>
                            </th>
                        ))}
                    </tr>
                </thead>
                <tbody>
                    {items.map((item, place) => (
                        <tr key={place}>
                            <th scope="row" className={naming.kind}>
                                {naming.cell(item)}
                            </th>
                            {others.map(({ title, kind, cell }) => (
                                <td key={title} className={kind} data-title={title}>
                                    {cell(item)}
                                </td>
                            ))}
                        </tr>
                    ))}
                </tbody>
            </table>
        </div>
    );
}
