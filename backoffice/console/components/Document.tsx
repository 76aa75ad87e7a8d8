import { type ReactElement, type ReactNode } from "react";
import { useVisit } from "../http/visit";

/** A later sheet overrides an earlier. */
const STYLE_SHEETS = ["theme", "text", "buttons", "frame", "cards", "tables", "forms"];

interface DocumentProps {
    title: string;
    children: ReactNode;
}

export default function Document({ title, children }: DocumentProps): ReactElement {
    const { appearance, refusal } = useVisit();
    return (
        <html lang="en" data-appearance={appearance}>
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>{`${refusal ? "Error: " : ""}${title} · Fourbell Operations`}</title>
                <link rel="icon" href="/assets/mark.svg" />
                {STYLE_SHEETS.map((name) => (
                    <link key={name} rel="stylesheet" href={`/assets/styles/${name}.css`} />
                ))}
            </head>
            <body>{children}</body>
        </html>
    );
}
