export { VictoryArea, VictoryAxis, VictoryBar, VictoryLine } from "victory-native";
