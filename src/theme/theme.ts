// The look as plain values. Every text color reaches 4.5:1 on the page, a card and its own tint.

/** What a color means: indigo is the brand and money in, amber is money out and caution. */
export type Tone = "indigo" | "amber" | "gain" | "loss" | "muted";

/** The least height and width of anything that can be tapped. */
export const TARGET_SIZE = 44;

export const lightTheme = {
    isDark: false,
    colors: {
        page: "#F9FAFB",
        card: "#FFFFFF",
        inset: "#F3F4F6",
        track: "rgba(136, 146, 164, 0.16)",
        wash: "#E6ECFD",
        rule: "#E5E7EB",
        outline: "#8892A4",
        scrim: "rgba(0, 0, 0, 0.5)",
        ink: "#111827",
        muted: "#5F6572",
        indigo: "#4A4DEF",
        amber: "#8D5A06",
        gain: "#0A7350",
        loss: "#CA1111",
        white: "#FFFFFF",
        indigoFill: "#5B5EF0",
        amberFill: "#F59E0B",
        onAmberFill: "#111827",
    },
    tints: {
        indigo: "#DAE2FF",
        amber: "#FFF7ED",
        gain: "#DEF5EC",
        loss: "#FEECEC",
        muted: "#F3F4F6",
    },
    graphics: {
        indigo: "#6366F1",
        amber: "#F59E0B",
        gain: "#10B981",
        loss: "#EF4444",
        muted: "#8892A4",
    },
    gradients: {
        blue: ["#3552F2", "#2F3FD4", "#1E2A8A"] as const,
        navy: ["#1B1E2F", "#2A2F4F", "#1A1D2B"] as const,
    },
    spacing: { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 },
    radii: { field: 12, card: 16, panel: 20, gradient: 24, sheet: 32, wash: 40, round: 999 },
    shadows: {
        card: "0 1px 3px rgba(0, 0, 0, 0.05)",
        raised: "0 2px 6px rgba(0, 0, 0, 0.1)",
        gradient: "0 8px 14px rgba(0, 0, 0, 0.25)",
    },
};

export type Theme = typeof lightTheme;
export type Space = keyof Theme["spacing"];

export const darkTheme: Theme = {
    ...lightTheme,
    isDark: true,
    colors: {
        ...lightTheme.colors,
        page: "#0F172A",
        card: "#1E293B",
        inset: "#0F172A",
        wash: "#171E3C",
        rule: "#334155",
        outline: "#5A7396",
        scrim: "rgba(0, 0, 0, 0.65)",
        ink: "#F8FAFC",
        muted: "#97A6BA",
        indigo: "#9A9CF6",
        amber: "#F59E0B",
        gain: "#10BC83",
        loss: "#F48484",
    },
    tints: {
        indigo: "#1C2348",
        amber: "#322B25",
        gain: "#173A40",
        loss: "#3A2432",
        muted: "#0F172A",
    },
};
