import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { themedStyles } from "../../styles/themedStyles";

function unwrapFragment(node: ReactNode): ReactNode {
    const isFragment = isValidElement<{ children: ReactNode }>(node) && node.type === Fragment;
    return isFragment ? node.props.children : node;
}

interface EvenRowProps {
    /** Below this width, at the usual text size, a child moves to the next line. */
    leastWidth: number;
    children: ReactNode;
}

/** Shares a line equally among its children. */
export default function EvenRow({ leastWidth, children }: EvenRowProps): ReactElement {
    const styles = useStyles();
    const flexBasis = leastWidth * useWindowDimensions().fontScale;

    return (
        <View style={styles.row}>
            {Children.map(
                unwrapFragment(children),
                (child) => child && <View style={[styles.share, { flexBasis }]}>{child}</View>,
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    row: { flexDirection: "row", flexWrap: "wrap", rowGap: theme.spacing.m, columnGap: 10 },
    share: { flexGrow: 1, flexShrink: 1 },
}));
