import type { ReactElement } from "react";
import { Divider as PaperDivider } from "react-native-paper";
import { paperTheme } from "../../theme/paperTheme";
import { useTheme } from "../../theme/themeContext";

export default function Divider(): ReactElement {
    return <PaperDivider bold theme={paperTheme(useTheme())} />;
}
