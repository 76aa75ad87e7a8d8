import { type ReactElement, type ReactNode } from "react";
import { useVisit } from "../http/visit";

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
                <link rel="stylesheet" href="/assets/console.css" />
            </head>
            <body>{children}</body>
        </html>
    );
}
