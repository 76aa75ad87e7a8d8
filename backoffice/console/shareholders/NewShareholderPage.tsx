import { type ReactElement } from "react";
import { STATE_NAMES } from "../../../rules/states";
import Button from "../components/Button";
import Card from "../components/Card";
import Field from "../components/Field";
import Form from "../components/Form";
import Page from "../components/Page";

export default function NewShareholderPage(): ReactElement {
    return (
        <Page section="Shareholders" backTo="/shareholders" title="Add a shareholder">
            <Form action="add">
                <Card
                    title="The person"
                    note="They get an invitation by e-mail, and choose their own user ID and password."
                >
                    <div className="fields">
                        <Field name="name" label="Full name" />
                        <Field name="birthDate" label="Date of birth" type="date" />
                        <Field name="taxId" label="Tax ID" inputMode="numeric" />
                    </div>
                    <div className="fields">
                        <Field name="email" label="E-mail address" type="email" />
                        <Field name="mobile" label="Mobile number (optional)" type="tel" />
                    </div>
                </Card>
                <Card title="Address">
                    <div className="fields">
                        <Field name="address.line1" label="Street" />
                        <Field name="address.line2" label="Apartment or suite (optional)" />
                    </div>
                    <div className="fields">
                        <Field name="address.city" label="City" />
                        <Field
                            name="address.state"
                            label="State"
                            blank="Choose a state"
                            choices={Object.entries(STATE_NAMES)}
                        />
                        <Field name="address.zip" label="ZIP code" inputMode="numeric" />
                    </div>
                </Card>
                <div className="buttons">
                    <Button look="outline" href="/shareholders">
                        Cancel
                    </Button>
                    <Button>Add and invite</Button>
                </div>
            </Form>
        </Page>
    );
}
