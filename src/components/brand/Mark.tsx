import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "../../theme/themeContext";

interface MarkProps {
    size: number;
}

export default function Mark({ size }: MarkProps): ReactElement {
    const { indigoFill, amberFill, white } = useTheme().colors;

    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
            <Rect width={64} height={64} rx={20} fill={indigoFill} />
            <Path
                d="M32 11c-9 0-14 7-14 16 0 9-4 12-5 16h38c-1-4-5-7-5-16 0-9-5-16-14-16z"
                fill={white}
            />
            <Path d="M26 47a6 6 0 0 0 12 0z" fill={amberFill} />
            <Path
                d="M24.5 38v-4M29.5 38v-8M34.5 38V27M39.5 38V23"
                stroke={indigoFill}
                strokeWidth={3}
                strokeLinecap="round"
            />
        </Svg>
    );
}
