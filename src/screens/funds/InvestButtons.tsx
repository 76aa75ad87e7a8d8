import type { ReactElement } from "react";
import { usePortfolio } from "../../api/queries";
import Button from "../../components/buttons/Button";
import EvenRow from "../../components/layout/EvenRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";

interface InvestButtonsProps {
    fundId: string;
}

export default function InvestButtons({ fundId }: InvestButtonsProps): ReactElement {
    const navigation = useAppNavigation();
    const hasAccount = usePortfolio().data?.items.some(({ status }) => status !== "closed");

    return (
        <EvenRow leastWidth={130}>
            {hasAccount && (
                <Button
                    capitals
                    label="Buy"
                    onPress={() => navigation.navigate("Trade", { type: "buy", fundId })}
                />
            )}
            <Button
                capitals
                kind={hasAccount ? "outline" : "primary"}
                label="Open an account"
                onPress={() => navigation.navigate("OpenAccount", { fundId })}
            />
        </EvenRow>
    );
}
