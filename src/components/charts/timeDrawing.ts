import { type Day, daysBetween } from "../../../rules/days";
import { type Drawing, roomySpan, shareOf, type Span } from "./drawing";

const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 10;
const EDGE_SHARE = 0.05;

export interface TimeLine {
    name: string;
    shape: "area" | "steps";
    color: string;
    /** One for each day of the chart. */
    values: readonly string[];
}

function unitOf([least, greatest]: Span): [dollars: number, suffix: string] {
    const spread = greatest - least;
    if (greatest >= 1_000_000 && spread >= 50_000) return [1_000_000, "M"];
    return spread >= 5000 ? [1000, "k"] : [1, ""];
}

/** $180k or $10.40, with as many places as it takes to tell the chart's rules apart. */
export function scaleLabel(dollars: number, [least, greatest]: Span): string {
    const spread = greatest - least;
    const [unit, suffix] = unitOf([least, greatest]);
    const digits = (Math.abs(dollars) / unit).toLocaleString("en-US", {
        minimumFractionDigits: spread < 5 ? 2 : 0,
        maximumFractionDigits: spread < 0.05 ? 4 : 2,
    });
    return `${dollars < 0 ? "−" : ""}$${digits}${dollars === 0 ? "" : suffix}`;
}

/** Room for the longest label, which is that of a round figure near the top of the scale. */
function scaleMargin(span: Span): number {
    const step = 10 ** Math.floor(Math.log10((span[1] - span[0]) / 3));
    const lengths = span.map((end) => scaleLabel(Math.ceil(end / step) * step, span).length);
    return Math.max(...lengths, 5) * LABEL_CHARACTER_WIDTH + LABEL_GAP;
}

/** A label there would be cut in half. */
function isNearEdge(dollars: number, span: Span): boolean {
    const share = shareOf(dollars, span);
    return Math.min(share, 1 - share) < EDGE_SHARE;
}

export function timeDrawing(days: readonly Day[], lines: readonly TimeLine[]): Drawing {
    const offsets = days.map((day) => daysBetween(days[0] ?? day, day));
    const span = roomySpan(lines.flatMap(({ values }) => values.map(Number)));

    return {
        series: lines.map(({ shape, color, values }) => ({
            shape,
            color,
            points: offsets.map((x, index) => ({ x, y: Number(values[index]) })),
        })),
        domain: { x: [0, offsets.at(-1) ?? 0], y: span },
        scale: {
            margin: scaleMargin(span),
            label: (dollars) => (isNearEdge(dollars, span) ? "" : scaleLabel(dollars, span)),
        },
    };
}
