import type { ReactElement } from "react";
import { required, useField } from "../../components/fields/useField";
import AccountPicker from "./AccountPicker";
import FundPicker from "./FundPicker";
import { minimumWords, type TicketProps } from "./ticket";

const checkChosen = required("Choose the fund to exchange into.");

/** Where an exchange goes. */
export default function ExchangeFields({ control, ticket }: TicketProps): ReactElement {
    const { toAccounts, toAccount, toFunds, toFund } = ticket;
    const toFundId = useField(control, "toFundId", () => checkChosen(toFund !== undefined));
    const toAccountId = useField(control, "toAccountId");

    return (
        <>
            <FundPicker
                label="To fund"
                funds={toFunds}
                fund={toFund}
                hint={toFund && minimumWords(toFund, toAccount)}
                {...toFundId}
            />
            <AccountPicker
                label="To account"
                accounts={toAccounts}
                account={toAccount}
                offersNew
                {...toAccountId}
            />
        </>
    );
}
