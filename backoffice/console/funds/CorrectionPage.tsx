import { type ReactElement } from "react";
import { formatDay } from "../../../rules/format";
import { type CorrectionPreview } from "../../../server/staff/secondPerson";
import Button from "../components/Button";
import Card from "../components/Card";
import Form from "../components/Form";
import Page from "../components/Page";
import ReasonField from "../components/ReasonField";
import CorrectionEffects from "./CorrectionEffects";

interface CorrectionPageProps {
    correction: CorrectionPreview;
}

export default function CorrectionPage({ correction }: CorrectionPageProps): ReactElement {
    const { fundName, ticker, day, wrongNav, nav, effects } = correction;
    return (
        <Page
            section={fundName}
            backTo={`/funds/${ticker}`}
            title={`Correct the NAV for ${formatDay(day)}`}
        >
            <Card
                title={`From ${wrongNav} to ${nav}`}
                note="This is a preview. Nothing has been changed yet."
            >
                <CorrectionEffects effects={effects} />
            </Card>
            <Card
                title="A second person approves it"
                note="Owners are then told, cash paid short goes in the next bank file, and cash overpaid is listed under Bank files."
            >
                <Form action="ask">
                    <ReasonField />
                    <div className="buttons">
                        <Button>Ask for approval</Button>
                    </div>
                </Form>
            </Card>
        </Page>
    );
}
