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

const LONGEST_LABEL = 80;

/** “Safari on iPhone” */
function labelFromUserAgent(userAgent: string): string {
    const parts = [BROWSERS, SYSTEMS].flatMap(
        (names) => names.find(([sign]) => sign.test(userAgent))?.[1] ?? [],
    );
    return parts.join(" on ") || "Unnamed device";
}

/** The app's name for the device is tidied and never refused, so that no name blocks a sign-in. */
export function labelDevice(givenName: string = "", userAgent: string = ""): string {
    const line = givenName.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
    return [...line].slice(0, LONGEST_LABEL).join("") || labelFromUserAgent(userAgent);
}
