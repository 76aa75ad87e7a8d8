import ChartLine from "lucide-react-native/icons/chart-line";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { useFunds } from "../../api/queries";
import EmptyCard from "../../components/cards/EmptyCard";
import Columns from "../../components/layout/Columns";
import Section from "../../components/layout/Section";
import SettingsRow from "../../components/rows/SettingsRow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { minimumWords } from "../trade/ticket";

/** Home for someone with no account: the way to open one, and the funds to look over first. */
export default function FirstSteps(): ReactElement {
    const navigation = useAppNavigation();
    const funds = useFunds().data?.filter(({ status }) => status === "open") ?? [];

    return (
        <Columns
            split="narrowLeft"
            left={
                <EmptyCard
                    icon={Sprout}
                    title="No accounts yet"
                    message="Choose a fund and make your first investment. It takes a few minutes."
                    action={{
                        label: "Open an account",
                        onPress: () => navigation.navigate("OpenAccount"),
                    }}
                />
            }
            right={
                funds.length > 0 && (
                    <Section title="Explore the funds">
                        {funds.map((fund) => (
                            <SettingsRow
                                key={fund.id}
                                icon={ChartLine}
                                title={fund.name}
                                subtitle={`${fund.category ?? fund.ticker} · ${minimumWords(fund)}`}
                                onPress={() => navigation.navigate("Fund", { fundId: fund.id })}
                            />
                        ))}
                    </Section>
                )
            }
        />
    );
}
