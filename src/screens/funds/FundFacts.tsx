import Big from "big.js";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import type { Fund } from "../../../contract/funds";
import { formatPercent, formatRoundDollars } from "../../../rules/format";
import Button from "../../components/buttons/Button";
import Card from "../../components/cards/Card";
import ReceiptPanel, { type ReceiptLine } from "../../components/cards/ReceiptPanel";
import { useToast } from "../../components/overlays/toastContext";
import AppText from "../../components/text/AppText";

const EXAMPLE_HOLDING = new Big(10_000);

function expenseLines(expenseRatio: string | null): ReceiptLine[] {
    if (expenseRatio === null) return [];
    // The cheapest funds differ only in the third place: 0.015%.
    const places = new Big(expenseRatio).round(4).eq(expenseRatio) ? 2 : 3;
    return [
        { label: "Expense ratio", value: formatPercent(expenseRatio, places) },
        {
            label: `Yearly cost on ${formatRoundDollars(EXAMPLE_HOLDING)}`,
            value: formatRoundDollars(EXAMPLE_HOLDING.times(expenseRatio)),
        },
    ];
}

interface FundFactsProps {
    fund: Fund;
}

export default function FundFacts({ fund }: FundFactsProps): ReactElement {
    const { objective, category, expenseRatio, minInitial, minSubsequent, prospectusUrl } = fund;
    const showToast = useToast();

    function openProspectus(url: string): void {
        Linking.openURL(url).catch(() => showToast("This device couldn’t open the link"));
    }

    return (
        <>
            {objective !== null && (
                <Card>
                    <AppText variant="row" heading={2}>
                        Objective
                    </AppText>
                    <AppText>{objective}</AppText>
                </Card>
            )}
            <ReceiptPanel
                onPage
                lines={[
                    category !== null && { label: "Category", value: category },
                    ...expenseLines(expenseRatio),
                    { label: "Minimum first purchase", value: formatRoundDollars(minInitial) },
                    { label: "Minimum after that", value: formatRoundDollars(minSubsequent) },
                ]}
            />
            {prospectusUrl !== null && (
                <Button
                    kind="outline"
                    icon={ExternalLink}
                    label="Read the prospectus"
                    onPress={() => openProspectus(prospectusUrl)}
                />
            )}
        </>
    );
}
