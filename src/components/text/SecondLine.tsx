import type { ReactElement } from "react";
import AppText from "./AppText";

interface SecondLineProps {
    align?: "left" | "right";
    children: string | undefined;
}

/** The small muted line under a title or an amount, when there is one. */
export default function SecondLine({ align, children }: SecondLineProps): ReactElement | null {
    if (!children) return null;
    return (
        <AppText variant="caption" color="muted" align={align}>
            {children}
        </AppText>
    );
}
