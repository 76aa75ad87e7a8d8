import { type ReactElement } from "react";
import { formatDollars, masked } from "../../../rules/format";
import { formatEastern } from "../../../server/clock";
import { type StaffItem } from "../../../server/payments/staffItems";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import Facts from "../components/Facts";
import Field from "../components/Field";
import Form from "../components/Form";
import Page from "../components/Page";
import ReasonField from "../components/ReasonField";
import { useMayAct } from "../http/visit";
import { type Owner } from "../shareholders/owner";
import ProfileCards from "../shareholders/ProfileCards";
import { ITEM_ADVICE, itemTitle } from "./itemKinds";

interface ItemPageProps {
    item: StaffItem;
    owner?: Owner;
}

export default function ItemPage({ item, owner }: ItemPageProps): ReactElement {
    const mayAct = useMayAct();
    const banks = owner?.banks.filter(({ verified }) => verified) ?? [];
    const canPay = item.isPayable && banks.length > 0;

    return (
        <Page
            section="Bank files"
            backTo="/bank-files"
            title={itemTitle(item)}
            side={owner && <ProfileCards owner={owner} isLinked />}
        >
            <Card title="What happened">
                <p>{item.detail}</p>
                <Facts
                    facts={{
                        Amount: item.amount && formatDollars(item.amount),
                        Listed: formatEastern(item.createdAt),
                    }}
                />
                {item.isPayable && !canPay && (
                    <Banner tone="amber">
                        It can be paid from here once the shareholder has a verified bank.
                    </Banner>
                )}
            </Card>
            {mayAct && (
                <Card title="Follow it up" note={ITEM_ADVICE[item.kind]}>
                    <Form action="settle" needsChoice>
                        {canPay && (
                            <Field
                                name="bankLinkId"
                                label="Pay to"
                                blank="Choose a bank"
                                choices={banks.map(({ id, bankName, last4 }) => [
                                    id,
                                    `${bankName} ${masked(last4)}`,
                                ])}
                            />
                        )}
                        <ReasonField hint="Say what you did or found." />
                        <div className="buttons">
                            <Button look={canPay ? "outline" : "solid"} choice="resolve">
                                Mark as dealt with
                            </Button>
                            {canPay && <Button choice="pay">Pay in the next file</Button>}
                        </div>
                    </Form>
                </Card>
            )}
        </Page>
    );
}
