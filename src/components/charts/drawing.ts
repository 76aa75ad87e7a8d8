// What a chart asks to have drawn, as plain numbers. Only `Plot` knows the chart library.

interface Point {
    x: number;
    y: number;
}

export type Span = [least: number, greatest: number];

export interface Series {
    shape: "area" | "steps" | "bars";
    color: string;
    points: Point[];
    /** In units of x. */
    barWidth?: number;
}

export interface Drawing {
    series: Series[];
    domain: { x: Span; y: Span };
    /** Rules across the chart, each labeled in a margin at the left. */
    scale?: { margin: number; label: (y: number) => string };
}

/** The span of some values with a tenth to spare at each end, never below zero unless they are. */
export function roomySpan(values: readonly number[]): Span {
    const least = Math.min(...values);
    const greatest = Math.max(...values);
    const room = (greatest - least || Math.abs(greatest) || 1) / 10;
    return [least >= 0 ? Math.max(least - room, 0) : least - room, greatest + room];
}

/** How far along a span a value lies, from 0 to 1. */
export function shareOf(value: number, [least, greatest]: Span): number {
    return (value - least) / (greatest - least);
}
