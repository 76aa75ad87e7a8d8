import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { Portfolio } from "../../../contract/accounts";
import { formatDollars, formatPercent, formatSignedDollars, unbroken } from "../../../rules/format";
import { ZERO } from "../../../rules/money";
import { usePerformance } from "../../api/queries";
import GlassPill from "../../components/cards/GlassPill";
import GradientCard from "../../components/cards/GradientCard";
import Sparkline from "../../components/charts/Sparkline";
import Row from "../../components/layout/Row";
import AppText from "../../components/text/AppText";
import BigFigure from "../../components/text/BigFigure";
import { useTheme } from "../../theme/themeContext";
import { asOfWords } from "../accounts/accountLook";
import { USUAL_RANGE } from "../accounts/GrowthCard";

function dayChangeWords({ dayChange, dayReturn }: Portfolio): string {
    const percent = dayReturn === null ? "" : ` (${formatPercent(Math.abs(dayReturn), 2)})`;
    return `${formatSignedDollars(dayChange)}${percent} ${unbroken("on the day")}`;
}

interface TotalCardProps {
    portfolio: Portfolio;
}

export default function TotalCard({ portfolio }: TotalCardProps): ReactElement {
    const { colors } = useTheme();
    const points = usePerformance(undefined, USUAL_RANGE).data?.points ?? [];
    const { totalValue, dayChange, asOf } = portfolio;
    const hasValue = asOf !== null && ZERO.lt(totalValue);
    const Trend = ZERO.gt(dayChange) ? TrendingDown : TrendingUp;

    return (
        <GradientCard
            kind="blue"
            footer={hasValue && <Sparkline values={points.map(({ value }) => value)} />}
        >
            <Row spread wrap>
                <AppText color="white">Total value</AppText>
                {hasValue && <GlassPill label={asOfWords(asOf)} />}
            </Row>
            <BigFigure color="white">{formatDollars(totalValue)}</BigFigure>
            <Row>
                {hasValue && (
                    <View>
                        <Trend size={16} color={colors.white} />
                    </View>
                )}
                <AppText variant="strong" color="white">
                    {hasValue ? dayChangeWords(portfolio) : "Purchases count once they are priced"}
                </AppText>
            </Row>
        </GradientCard>
    );
}
