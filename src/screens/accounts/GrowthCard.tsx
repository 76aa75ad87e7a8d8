import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ChartRange } from "../../../contract/performance";
import { formatSignedDollars } from "../../../rules/format";
import { usePerformance } from "../../api/queries";
import Card from "../../components/cards/Card";
import GrowthChart from "../../components/charts/GrowthChart";
import RangeChips from "../../components/charts/RangeChips";
import Divider from "../../components/layout/Divider";
import Row from "../../components/layout/Row";
import QueryState from "../../components/status/QueryState";
import AppText from "../../components/text/AppText";
import { gainColor, returnWords } from "./accountLook";

export const USUAL_RANGE: ChartRange = "1y";

const RANGE_WORDS: Record<ChartRange, string> = {
    "1m": "past month",
    ytd: "this year",
    "1y": "past year",
    "5y": "past 5 years",
    all: "all time",
};

interface GrowthCardProps {
    /** All accounts, unless given. */
    accountId?: string;
}

/** Answers “did I make money?” for a chosen range. */
export default function GrowthCard({ accountId }: GrowthCardProps): ReactElement {
    const [range, setRange] = useState(USUAL_RANGE);
    const query = usePerformance(accountId, range);

    return (
        <Card>
            <Row spread wrap>
                <AppText variant="section" heading={2}>
                    Growth
                </AppText>
                <RangeChips value={range} onChange={setRange} />
            </Row>
            <QueryState query={query}>
                {(performance) => (
                    <>
                        <GrowthChart points={performance.points} />
                        <Divider />
                        <View
                            aria-hidden={query.isPlaceholderData}
                            style={query.isPlaceholderData && styles.outdated}
                        >
                            <Row spread wrap>
                                <View accessible>
                                    <AppText variant="caption" color="muted">
                                        Earnings, {RANGE_WORDS[range]}
                                    </AppText>
                                    <AppText variant="row" color={gainColor(performance.earnings)}>
                                        {formatSignedDollars(performance.earnings)}
                                    </AppText>
                                </View>
                                <View accessible style={styles.atEnd}>
                                    <AppText variant="caption" color="muted" align="right">
                                        Your return
                                    </AppText>
                                    <AppText variant="row" align="right">
                                        {returnWords(performance) ?? "None yet"}
                                    </AppText>
                                </View>
                            </Row>
                        </View>
                    </>
                )}
            </QueryState>
        </Card>
    );
}

const styles = StyleSheet.create({
    // The last range's figures keep their room while the next one's load, but not under its name.
    outdated: { opacity: 0 },
    atEnd: { marginLeft: "auto" },
});
