// A ticket is the trade form read against what the shareholder has. The form keeps only what was
// picked; wherever a pick is missing or no longer possible, the first possible choice stands in, so
// the form is always ready for an amount.

import type { Control } from "react-hook-form";
import type { Account, Position } from "../../../contract/accounts";
import type { BankLink } from "../../../contract/banks";
import type { Fund } from "../../../contract/funds";
import { unique } from "../../../rules/collections";
import { formatRoundDollars } from "../../../rules/format";
import { minimumPurchase } from "../../../rules/orders/eligibility";
import type { OrderType } from "../../../rules/terms";

/** Stands among the accounts for one that is still to be opened. */
export const NEW_ACCOUNT = "new";

export type TradeUnit = "dollars" | "shares" | "all";

/** The fields are named as the server names them, so its refusals land beside them. */
export interface TradeValues {
    type: OrderType;
    accountId: string;
    fundId: string;
    toAccountId: string;
    toFundId: string;
    unit: TradeUnit;
    amount: string;
    shares: string;
    bankLinkId: string;
    contribution: string;
    withholdingPercent: string;
}

/** What there is to trade with. */
export interface TradeChoices {
    accounts: Account[];
    funds: Fund[];
    banks: BankLink[];
}

export interface Ticket extends TradeChoices {
    values: TradeValues;
    type: OrderType;
    unit: TradeUnit;
    /** Undefined when buying into a new account, or when no account can do this. */
    account: Account | undefined;
    fund: Fund | undefined;
    position: Position | undefined;
    toAccounts: Account[];
    /** Undefined when exchanging into a new account. */
    toAccount: Account | undefined;
    toFunds: Fund[];
    toFund: Fund | undefined;
    bank: BankLink | undefined;
}

/** What each group of the form's fields takes. */
export interface TicketProps {
    control: Control<TradeValues>;
    ticket: Ticket;
}

/** For a group with a typed field, where Enter goes on to the review. */
export interface TypedTicketProps extends TicketProps {
    onSubmit: () => void;
}

function pickedOrFirst<Item extends { id: string }>(items: Item[], id: string): Item | undefined {
    return id === NEW_ACCOUNT ? undefined : (items.find((item) => item.id === id) ?? items[0]);
}

function positionIn(account: Account | undefined, fund: Fund | undefined): Position | undefined {
    return account?.positions.find(({ fundId }) => fundId === fund?.id);
}

/** The funds that take purchases, those already held first. */
function fundsToBuy(funds: Fund[], account: Account | undefined): Fund[] {
    const open = funds.filter(({ status }) => status === "open");
    return unique([...open.filter((fund) => positionIn(account, fund)), ...open]);
}

/** The account itself, then the owner's others that are registered alike. */
function accountsAlike(accounts: Account[], account: Account): Account[] {
    const alike = accounts.filter(
        ({ registration, coOwnerName }) =>
            registration === account.registration && coOwnerName === account.coOwnerName,
    );
    return unique([account, ...alike]);
}

export function readTicket(values: TradeValues, choices: TradeChoices): Ticket {
    const { type } = values;
    const isBuy = type === "buy";
    const usable = choices.accounts.filter(({ status }) => status !== "closed");
    const accounts = usable.filter(({ positions }) => isBuy || positions.length > 0);
    const account = pickedOrFirst(accounts, values.accountId) ?? (isBuy ? undefined : accounts[0]);
    const funds = isBuy
        ? fundsToBuy(choices.funds, account)
        : choices.funds.filter((fund) => positionIn(account, fund));
    const fund = pickedOrFirst(funds, values.fundId);
    const toAccounts = account ? accountsAlike(usable, account) : [];
    const toFunds =
        type === "exchange"
            ? fundsToBuy(choices.funds, account).filter((other) => other !== fund)
            : [];
    const banks = choices.banks.filter(({ verified }) => verified);
    return {
        values,
        type,
        unit: isBuy && values.unit === "all" ? "dollars" : values.unit,
        accounts,
        account,
        funds,
        fund,
        position: positionIn(account, fund),
        toAccounts,
        toAccount: pickedOrFirst(toAccounts, values.toAccountId),
        toFunds,
        // Where the money goes is never guessed.
        toFund: toFunds.find(({ id }) => id === values.toFundId),
        banks,
        bank: type === "exchange" ? undefined : pickedOrFirst(banks, values.bankLinkId),
    };
}

/** The least that an account may put into a fund now. */
export function minimumWords(fund: Fund, account?: Account): string {
    return `${formatRoundDollars(minimumPurchase(fund, !positionIn(account, fund)))} minimum`;
}
