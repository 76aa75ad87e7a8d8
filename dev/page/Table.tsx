import { type ReactElement, type ReactNode } from "react";

interface TableProps {
    headings: readonly string[];
    rows: readonly (readonly ReactNode[])[];
}

export default function Table({ headings, rows }: TableProps): ReactElement {
    if (rows.length === 0) return <p>None yet.</p>;
    return (
        <table>
            <thead>
                <tr>
                    {headings.map((heading) => (
                        <th key={heading}>{heading}</th>
                    ))}
                </tr>
            </thead>
            <tbody>
                {rows.map((cells, row) => (
                    <tr key={row}>
                        {cells.map((cell, column) => (
                            <td key={column} data-heading={headings[column]}>
                                {cell}
                            </td>
                        ))}
                    </tr>
                ))}
            </tbody>
        </table>
    );
}
