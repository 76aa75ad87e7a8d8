import Scale from "lucide-react-native/icons/scale";
import { type ReactElement, useState } from "react";
import type { Gains } from "../../../contract/holdings";
import { unique } from "../../../rules/collections";
import { formatSignedDollars } from "../../../rules/format";
import { useGains } from "../../api/queries";
import EmptyCard from "../../components/cards/EmptyCard";
import FigureTiles from "../../components/cards/FigureTiles";
import Chips from "../../components/choices/Chips";
import Notice from "../../components/feedback/Notice";
import Stack from "../../components/layout/Stack";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { useOpenTab } from "../../navigation/useAppNavigation";
import { TERM_NAMES } from "./accountLook";
import SaleList from "./SaleList";

interface GainsByYearProps {
    accountId: string;
    thisYear: number;
}

export default function GainsByYear({ accountId, thisYear }: GainsByYearProps): ReactElement {
    const openTab = useOpenTab();
    const [chosenYear, setChosenYear] = useState<number>();
    const saleYears = useGains(accountId, thisYear).data?.years ?? [];
    // At tax time the sales that matter are last year's.
    const year = chosenYear ?? saleYears[0] ?? thisYear;
    const gains = useGains(accountId, year);
    const options = unique([thisYear, ...saleYears])
        .map(String)
        .map((value) => ({ value, label: value }));

    function renderGains({ shortGain, longGain, items }: Gains): ReactElement {
        if (items.length === 0) {
            return (
                <EmptyCard
                    icon={Scale}
                    title={`No sales in ${year}`}
                    message="A gain or a loss is realized when you sell or exchange shares."
                />
            );
        }
        return (
            <Stack>
                <FigureTiles
                    figures={[
                        { label: `${TERM_NAMES.long} gain`, value: formatSignedDollars(longGain) },
                        {
                            label: `${TERM_NAMES.short} gain`,
                            value: formatSignedDollars(shortGain),
                        },
                    ]}
                />
                <SaleList sales={items} />
                <Notice
                    action={{
                        label: "See tax forms",
                        onPress: () => openTab("Documents", { accountId, kind: "tax_form" }),
                    }}
                >
                    Shares held more than a year are long-term. For your tax return, use Form
                    1099-B, which comes in early February.
                </Notice>
            </Stack>
        );
    }

    return (
        <>
            <StaleBanner query={gains} />
            {options.length > 1 && (
                <Chips
                    label="Year"
                    options={options}
                    value={String(year)}
                    onChange={(chosen) => setChosenYear(Number(chosen))}
                />
            )}
            <QueryState query={gains}>{renderGains}</QueryState>
        </>
    );
}
