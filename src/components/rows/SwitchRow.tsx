import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import Card from "../cards/Card";
import RowHead, { type RowHeadProps } from "./RowHead";
import Toggle from "./Toggle";
import type { ToggleProps } from "./toggleProps";

type SwitchRowProps = Pick<RowHeadProps, "icon" | "title" | "subtitle"> &
    Omit<ToggleProps, "label">;

export default function SwitchRow({
    icon,
    title,
    subtitle,
    ...toggle
}: SwitchRowProps): ReactElement {
    const styles = useStyles();

    return (
        <Card style={styles.card}>
            {/* The words widen the switch's target, as a label does. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={toggle.disabled}
                onPress={() => toggle.onChange(!toggle.value)}
                style={styles.label}
            >
                <RowHead icon={icon} title={title} subtitle={subtitle} />
            </Pressable>
            <Toggle label={title} {...toggle} />
        </Card>
    );
}

const useStyles = themedStyles((theme) => ({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: theme.spacing.m },
    label: { flex: 1 },
}));
