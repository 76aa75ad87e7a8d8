import type { ReactElement } from "react";
import type { IraStanding } from "../../../contract/ira";
import type { Dollars } from "../../../rules/money";
import Segments from "../choices/Segments";
import Field from "../fields/Field";
import Stack from "../layout/Stack";
import ContributionMeter from "./ContributionMeter";

const LABEL = "Contribution year or rollover";
const ROLLOVER_HINT =
    "Money from another IRA or a workplace plan. It doesn’t count toward the yearly limit.";

interface ContributionFieldProps {
    standing: IraStanding;
    /** A year, "rollover", or "" for this year. */
    value: string;
    onChange: (value: string) => void;
    error?: string;
    adding?: Dollars;
}

export default function ContributionField({
    standing,
    value,
    onChange,
    error,
    adding,
}: ContributionFieldProps): ReactElement {
    const years = standing.contributionYears;
    const chosen = value || String(years[0]?.year);
    const contributionYear = years.find(({ year }) => String(year) === chosen);
    const options = [
        ...years.map(({ year }) => ({ value: String(year), label: `For ${year}` })),
        { value: "rollover", label: "Rollover" },
    ];

    return (
        <Stack>
            <Field
                label={LABEL}
                error={error}
                hint={chosen === "rollover" ? ROLLOVER_HINT : undefined}
            >
                <Segments label={LABEL} options={options} value={chosen} onChange={onChange} />
            </Field>
            {contributionYear && (
                <ContributionMeter contributionYear={contributionYear} adding={adding} />
            )}
        </Stack>
    );
}
