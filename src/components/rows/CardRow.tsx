import type { ReactElement, ReactNode } from "react";
import Card from "../cards/Card";
import RowHead, { type RowHeadProps } from "./RowHead";

interface CardRowProps extends RowHeadProps {
    onPress?: () => void;
    "aria-label"?: string;
    children?: ReactNode;
}

export default function CardRow({
    onPress,
    "aria-label": label,
    children,
    ...head
}: CardRowProps): ReactElement {
    return (
        <Card aria-label={label} onPress={onPress}>
            <RowHead {...head} />
            {children}
        </Card>
    );
}
