import { type ReactElement } from "react";
import { toQR } from "toqr";

/** Scanners need this many blank squares around the code. */
const MARGIN = 4;

interface QrCodeProps {
    text: string;
    label: string;
}

export default function QrCode({ text, label }: QrCodeProps): ReactElement {
    const squares = toQR(text);
    const side = Math.sqrt(squares.length);
    const outline = Array.from(squares, (isDark, place) =>
        isDark ? `M${MARGIN + (place % side)} ${MARGIN + Math.floor(place / side)}h1v1h-1z` : "",
    );
    const size = side + 2 * MARGIN;
    return (
        <svg className="qr" role="img" aria-label={label} viewBox={`0 0 ${size} ${size}`}>
            <path d={outline.join("")} />
        </svg>
    );
}
