import type { ReactElement } from "react";
import type { Holding, HoldingChange } from "../../../contract/holdings";
import type { BasisMethod, Payout } from "../../../rules/terms";
import { useWrite } from "../../api/useWrite";
import Card from "../../components/cards/Card";
import type { Option } from "../../components/choices/option";
import Segments from "../../components/choices/Segments";
import Field from "../../components/fields/Field";
import { useToast } from "../../components/overlays/toastContext";
import WriteError from "../../components/status/WriteError";
import AppText from "../../components/text/AppText";

const PAYOUT_OPTIONS: Option<Payout>[] = [
    { value: "reinvest", label: "Reinvest" },
    { value: "cash", label: "Pay in cash" },
];

const PAYOUT_HINTS: Record<Payout, string> = {
    reinvest: "Each one buys more shares of this fund.",
    cash: "Each one is paid to your verified bank.",
};

const METHOD_OPTIONS: Option<BasisMethod>[] = [
    { value: "average", label: "Average cost" },
    { value: "fifo", label: "FIFO" },
];

const METHOD_HINTS: Record<BasisMethod, string> = {
    average: "Every share you sell counts at the average price you paid.",
    fifo: "First in, first out: each share you sell counts at its own lot’s cost.",
};

interface ElectionsProps {
    accountId: string;
    fundId: string;
    holding: Holding;
}

/** The owner's standing choices for one fund. Each is saved as it is made. */
export default function Elections({ accountId, fundId, holding }: ElectionsProps): ReactElement {
    const showToast = useToast();
    const save = useWrite(
        (api, change: HoldingChange) => api.changeHolding(accountId, fundId, change),
        {
            onSuccess: () => showToast("Saved. It applies from now on."),
        },
    );
    const payout = save.input?.payout ?? holding.payout;
    const basisMethod = save.input?.basisMethod ?? holding.basisMethod;

    return (
        <Card>
            <AppText variant="row" heading={2}>
                Your choices
            </AppText>
            <Field label="Dividends and capital gains" hint={PAYOUT_HINTS[payout]}>
                <Segments
                    label="Dividends and capital gains"
                    options={PAYOUT_OPTIONS}
                    value={payout}
                    onChange={(chosen) => chosen !== payout && save.run({ payout: chosen })}
                />
            </Field>

            <Field label="Cost basis method" hint={METHOD_HINTS[basisMethod]}>
                <Segments
                    label="Cost basis method"
                    options={METHOD_OPTIONS}
                    value={basisMethod}
                    onChange={(chosen) =>
                        chosen !== basisMethod && save.run({ basisMethod: chosen })
                    }
                />
            </Field>
            <WriteError write={save} />
        </Card>
    );
}
