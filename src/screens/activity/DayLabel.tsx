import type { ReactElement } from "react";
import { type Day, yearOf } from "../../../rules/days";
import { formatWeekday } from "../../../rules/format";
import AppText from "../../components/text/AppText";
import { themedStyles } from "../../styles/themedStyles";

interface DayLabelProps {
    day: Day;
    today: Day | undefined;
}

/** Heads a day's transactions. It names the year unless that is this one. */
export default function DayLabel({ day, today }: DayLabelProps): ReactElement {
    const styles = useStyles();
    const isThisYear = today !== undefined && yearOf(day) === yearOf(today);

    return (
        <AppText variant="overline" color="muted" style={styles.label}>
            {formatWeekday(day) + (isThisYear ? "" : `, ${yearOf(day)}`)}
        </AppText>
    );
}

const useStyles = themedStyles(({ spacing }) => ({
    label: { paddingTop: spacing.m, paddingBottom: spacing.xs + 2 },
}));
