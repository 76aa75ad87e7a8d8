import type { ReactElement } from "react";
import { formatDollars } from "../../../rules/format";
import { withholdingOn } from "../../../rules/ira";
import type { Dollars } from "../../../rules/money";
import PercentField from "../fields/PercentField";
import type { TypedInputProps } from "../fields/TextField";
import { checkWithholding, USUAL_WITHHOLDING } from "./iraChoices";

function withholdingHint(text: string, gross: Dollars | undefined): string {
    const percent = checkWithholding(text);
    if (!gross || !percent.ok)
        return `We withhold ${USUAL_WITHHOLDING}% unless you choose another whole percent.`;
    const { withheld, net } = withholdingOn(gross, percent.value);
    return `${formatDollars(withheld)} goes to the IRS and ${formatDollars(net)} to your bank.`;
}

interface WithholdingFieldProps extends Omit<TypedInputProps, "label"> {
    /** The amount before tax, once it is known. */
    gross?: Dollars;
}

export default function WithholdingField({ gross, ...field }: WithholdingFieldProps): ReactElement {
    return (
        <PercentField
            label="Federal tax to withhold"
            hint={withholdingHint(field.value, gross)}
            {...field}
        />
    );
}
