import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";
import AppText from "../text/AppText";
import Row from "./Row";

interface SectionProps {
    title: string;
    action?: ReactNode;
    /** A small label in capitals, as over a group of settings. */
    quiet?: boolean;
    children?: ReactNode;
}

export default function Section({ title, action, quiet, children }: SectionProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.section}>
            <Row spread wrap>
                <AppText
                    heading={2}
                    variant={quiet ? "overline" : "section"}
                    color={quiet ? "muted" : "ink"}
                >
                    {title}
                </AppText>
                {action && <View style={styles.action}>{action}</View>}
            </Row>
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    section: { gap: theme.spacing.m, marginTop: theme.spacing.s },
    // The action keeps its full target without making the title's line taller.
    action: { marginVertical: -10, flexShrink: 1 },
}));
