import Big from "big.js";
import { type ReactElement } from "react";
import { type Fund } from "../../../contract/funds";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Form from "../components/Form";
import Page from "../components/Page";
import ReasonField from "../components/ReasonField";

const STATUSES: [string, string][] = [
    ["open", "Open"],
    ["closed", "Closed to purchases"],
];

interface FundFormPageProps {
    /** Absent for a new fund. */
    fund?: Fund;
}

export default function FundFormPage({ fund }: FundFormPageProps): ReactElement {
    const backTo = fund ? `/funds/${fund.ticker}` : "/funds";
    const expensePercent = fund?.expenseRatio && new Big(fund.expenseRatio).times(100).toFixed();

    return (
        <Page
            section={fund?.name ?? "Funds and NAVs"}
            backTo={backTo}
            title={fund ? "Edit the fund" : "Add a fund"}
        >
            <Form action="save">
                <Card title="Terms">
                    <div className="fields">
                        <Field name="name" label="Name" initial={fund?.name} />
                        <Field
                            name="ticker"
                            label="Ticker"
                            initial={fund?.ticker}
                            readOnly={Boolean(fund)}
                            autoCapitalize="characters"
                        />
                    </div>
                    <div className="fields">
                        <Field
                            name="minInitial"
                            label="Smallest first purchase ($)"
                            initial={fund?.minInitial}
                            inputMode="decimal"
                        />
                        <Field
                            name="minSubsequent"
                            label="Smallest later purchase ($)"
                            initial={fund?.minSubsequent}
                            inputMode="decimal"
                        />
                        <Field
                            name="status"
                            label="Status"
                            initial={fund?.status}
                            choices={STATUSES}
                        />
                    </div>
                </Card>
                <Card title="Its page in the app" note="Each of these is optional.">
                    <div className="fields">
                        <Field name="category" label="Category" initial={fund?.category} />
                        <Field
                            name="expenseRatio"
                            label="Expense ratio (%)"
                            initial={expensePercent}
                            inputMode="decimal"
                        />
                    </div>
                    <Field name="objective" label="Objective" initial={fund?.objective} lines={3} />
                    <Field
                        name="prospectusUrl"
                        label="Prospectus link"
                        initial={fund?.prospectusUrl}
                        type="url"
                    />
                </Card>
                {fund && (
                    <Card>
                        <ReasonField />
                    </Card>
                )}
                <div className="buttons">
                    <Button look="outline" href={backTo}>
                        Cancel
                    </Button>
                    <Button>{fund ? "Save changes" : "Add the fund"}</Button>
                </div>
            </Form>
        </Page>
    );
}
