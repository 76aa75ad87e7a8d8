/** Each is a class in the style sheet that sets a tint and the text that reads on it. */
export type Tone = "indigo" | "amber" | "gain" | "loss" | "plain";
