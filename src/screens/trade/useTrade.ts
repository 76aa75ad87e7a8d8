// The trade form from its first field to a placed order: fill in, review, place.

import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Order, OrderDraft, OrderReview } from "../../../contract/orders";
import type { OrderType } from "../../../rules/terms";
import type { Api } from "../../api/api";
import { useWrite, type WriteStatus } from "../../api/useWrite";
import { hideKeyboard } from "../../utils/hideKeyboard";
import { draftOrder } from "./draftOrder";
import {
    readTicket,
    type Ticket,
    type TicketProps,
    type TradeChoices,
    type TradeUnit,
    type TradeValues,
} from "./ticket";
import { type Placement, usePlacement } from "./usePlacement";

const SIZE_PATHS = ["amount", "shares", "allShares"];
const SIZE_FIELDS: Record<TradeUnit, keyof TradeValues> = {
    dollars: "amount",
    shares: "shares",
    all: "unit",
};

/** An order as it stood when the server reviewed it. This, not the form, is what gets placed. */
export interface ReviewedOrder {
    ticket: Ticket;
    draft: OrderDraft;
    review: OrderReview;
}

interface Trade extends TicketProps {
    reviewing: WriteStatus;
    reviewed: ReviewedOrder | undefined;
    placement: Placement<OrderDraft>;
    changeType: (type: OrderType) => void;
    startReview: () => void;
    backToForm: () => void;
}

function sendOrder(api: Api, draft: OrderDraft, clientId: string): Promise<Order> {
    // The button that places an order into a new account has asked for the consent.
    return api.placeOrder({ ...draft, clientId, consent: draft.toNewAccount });
}

export function useTrade(choices: TradeChoices, defaultValues: TradeValues): Trade {
    const form = useForm({ defaultValues });
    const { control, clearErrors } = form;
    const values = useWatch({ control, compute: (all: TradeValues) => ({ ...all }) });
    const ticket = readTicket(values, choices);
    const [reviewed, setReviewed] = useState<ReviewedOrder>();
    const placement = usePlacement(sendOrder);
    const reviewing = useWrite((api, draft: OrderDraft) => api.reviewOrder(draft), {
        form,
        fieldFor: (path) => (SIZE_PATHS.includes(path) ? SIZE_FIELDS[ticket.unit] : path),
        refreshes: false,
        onSuccess: (review, draft) => setReviewed({ ticket, draft, review }),
    });

    // A refusal was about one order, and says nothing of another.
    useEffect(
        () => clearErrors(),
        [
            clearErrors,
            values.type,
            values.accountId,
            values.fundId,
            values.toAccountId,
            values.toFundId,
            values.contribution,
        ],
    );

    /** What is on show stays, even where it only stood in for a pick that was not possible. */
    function changeType(type: OrderType): void {
        if (ticket.account) form.setValue("accountId", ticket.account.id);
        if (ticket.fund) form.setValue("fundId", ticket.fund.id);
        form.setValue("type", type);
        reviewing.reset();
    }

    const startReview = form.handleSubmit(() => {
        hideKeyboard();
        reviewing.run(draftOrder(ticket));
    });

    function backToForm(): void {
        placement.reset();
        setReviewed(undefined);
    }

    return {
        control,
        ticket,
        reviewing,
        reviewed,
        placement,
        changeType,
        startReview: () => void startReview(),
        backToForm,
    };
}
