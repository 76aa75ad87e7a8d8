import { type ReactElement } from "react";
import Field from "./Field";

interface FundFieldProps {
    funds: { ticker: string; name: string }[];
    blank?: string;
    initial?: string;
}

export default function FundField({
    funds,
    blank = "Choose a fund",
    initial,
}: FundFieldProps): ReactElement {
    const choices = funds.map(({ ticker, name }): [string, string] => [
        ticker,
        `${name} (${ticker})`,
    ]);
    return <Field name="ticker" label="Fund" blank={blank} initial={initial} choices={choices} />;
}
