// The same components as victory-native wraps, at less than a third of its size.

export { VictoryArea } from "victory-area";
export { VictoryAxis } from "victory-axis";
export { VictoryBar } from "victory-bar";
export { VictoryLine } from "victory-line";
