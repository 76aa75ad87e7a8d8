import { type ReactElement } from "react";
import { type Fund } from "../../../contract/funds";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import FileForm from "../components/FileForm";
import Form from "../components/Form";
import FundField from "../components/FundField";
import Page from "../components/Page";
import { useVisit } from "../http/visit";

interface DeclarePageProps {
    funds: Fund[];
}

export default function DeclarePage({ funds }: DeclarePageProps): ReactElement {
    // Coming back from a preview, the address holds what was typed.
    const { input } = useVisit();
    const fromFile = (
        <Card title="From a file" note="A bad line loads nothing.">
            <FileForm
                label="Distribution file"
                hint="Columns: ticker, ex date and income; pay date, short gain and long gain if there are any."
                button="Preview the file"
                funds={funds}
            />
        </Card>
    );

    return (
        <Page
            section="Distributions"
            backTo="/distributions"
            title="Declare a distribution"
            side={fromFile}
        >
            <Card title="By hand" note="Amounts are dollars a share.">
                <Form action="declare">
                    <FundField funds={funds} initial={input.ticker} />
                    <div className="fields">
                        <Field name="exDate" initial={input.exDate} label="Ex-date" type="date" />
                        <Field
                            name="payDate"
                            initial={input.payDate}
                            label="Pay date"
                            type="date"
                            hint="The ex-date, unless given."
                        />
                    </div>
                    <div className="fields">
                        <Field
                            name="income"
                            initial={input.income}
                            label="Income"
                            inputMode="decimal"
                        />
                        <Field
                            name="shortGain"
                            initial={input.shortGain}
                            label="Short-term gain"
                            inputMode="decimal"
                        />
                        <Field
                            name="longGain"
                            initial={input.longGain}
                            label="Long-term gain"
                            inputMode="decimal"
                        />
                    </div>
                    <div className="buttons">
                        <Button>Preview</Button>
                    </div>
                </Form>
            </Card>
        </Page>
    );
}
