import type Big from "big.js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Position } from "../../../contract/accounts";
import { groupBy } from "../../../rules/collections";
import { formatPercent } from "../../../rules/format";
import { sum } from "../../../rules/money";
import Card from "../../components/cards/Card";
import ProgressBar from "../../components/feedback/ProgressBar";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import AppText from "../../components/text/AppText";
import type { Tone } from "../../theme/theme";

const BAR_TONES: Tone[] = ["indigo", "amber", "gain", "muted"];

const LEAST_SHOWN = 0.001;

function shareWords(share: Big): string {
    return share.lt(LEAST_SHOWN) ? `<${formatPercent(LEAST_SHOWN)}` : formatPercent(share);
}

interface FundMixProps {
    positions: readonly Position[];
}

/** Each fund's share of the whole, largest first. A single fund is no mix, and shows nothing. */
export default function FundMix({ positions }: FundMixProps): ReactElement | null {
    const total = sum(positions.map(({ value }) => value));
    const funds = [...groupBy(positions, ({ fundId }) => fundId).values()]
        .map((held) => ({ ...held[0], value: sum(held.map(({ value }) => value)) }))
        .sort((first, second) => second.value.cmp(first.value));

    if (funds.length < 2 || total.eq(0)) return null;

    return (
        <Card>
            <AppText variant="row" heading={2}>
                Your mix
            </AppText>
            {funds.map(({ fundId, fundName, value }, index) => (
                <Stack key={fundId} gap="s">
                    <Row spread wrap>
                        <AppText style={styles.name}>{fundName}</AppText>
                        <View>
                            <AppText variant="strong" align="right">
                                {shareWords(value.div(total))}
                            </AppText>
                        </View>
                    </Row>
                    <ProgressBar
                        label={`Share in ${fundName}`}
                        fraction={value.div(total).toNumber()}
                        tone={BAR_TONES[index % BAR_TONES.length]}
                    />
                </Stack>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    name: { flexGrow: 1, flexBasis: "70%" },
});
