type Names = readonly (readonly [sign: RegExp, name: string])[];

// The first match wins: Edge also calls itself Chrome, which also calls itself Safari.
const BROWSERS: Names = [
    [/Edg/, "Edge"],
    [/OPR/, "Opera"],
    [/SamsungBrowser/, "Samsung Internet"],
    [/Firefox|FxiOS/, "Firefox"],
    [/Chrome|CriOS/, "Chrome"],
    [/Safari/, "Safari"],
];

const SYSTEMS: Names = [
    [/iPhone/, "iPhone"],
    [/iPad/, "iPad"],
    [/Android/, "Android"],
    [/Windows/, "Windows"],
    [/Macintosh/, "Mac"],
    [/CrOS/, "ChromeOS"],
    [/Linux/, "Linux"],
];

/** “Safari for iPhone”, when the app did not name the device. */
export function labelFromUserAgent(userAgent: string = ""): string {
    const parts = [BROWSERS, SYSTEMS].flatMap(
        (names) => names.find(([sign]) => sign.test(userAgent))?.[1] ?? [],
    );
    return parts.join(" for ") || "Unnamed device";
}
