// A fee that staff charge. It sells shares at the last closed day's NAV, after that day's trades.

import Big from "big.js";
import { type Day } from "../../rules/days";
import { formatDay, formatDollars, masked } from "../../rules/format";
import { type Dollars, sharesFor, valueOf } from "../../rules/money";
import { fieldRefusal } from "../../rules/refusal";
import { checkDollars } from "../../rules/typedAmounts";
import { inTransaction } from "../db/transaction";
import { lastClosedDay } from "../ledger/closedDays";
import { lockOwners } from "../ledger/locks";
import { type Holding, type Position, findPositions } from "../ledger/positions";
import { loadPrices } from "../ledger/prices";
import { recordEvents } from "../messages/events";
import { type StaffAction, recordStaffAction } from "../messages/staffActions";
import { accepted, notFound, refuse } from "../refusals";
import { type Services } from "../services";
import { restate } from "./restate";
import { type CorrectionSummary } from "./summary";

export interface FeeRequest {
    accountNo: string;
    ticker: string;
    amount: string;
}

async function findHolding(
    services: Services,
    { accountNo, ticker }: FeeRequest,
): Promise<Holding & { userId: string; accountNo: string; fundName: string }> {
    const holding = await services.db
        .selectFrom("positions")
        .innerJoin("accounts", "accounts.id", "accountId")
        .innerJoin("funds", "funds.id", "fundId")
        .select(["accountId", "fundId", "userId", "accountNo", "funds.name as fundName"])
        .where("accountNo", "=", accountNo.trim())
        .where("ticker", "=", ticker.trim().toUpperCase())
        .executeTakeFirst();
    return holding ?? notFound("fund in that account");
}

/** The day that the fee is charged on, once it is sure that the position can pay it in full. */
async function chargeableDay(tx: Services, position: Position, amount: Dollars): Promise<Day> {
    const day = await lastClosedDay(tx);
    if (!day || day < (position.pricedThrough ?? position.openedOn ?? day)) {
        refuse({
            code: "not_closed",
            message: "This holding has a day that is not closed yet. Run the close first.",
        });
    }
    const { navOf } = await loadPrices(tx, [position.fundId], day, day);
    const nav = navOf(position.fundId, day);
    if (!nav)
        refuse({ code: "no_nav", message: `Load this fund’s NAV for ${formatDay(day)} first.` });

    const value = valueOf(position.shares, nav);
    if (new Big(amount).gt(value)) {
        refuse(
            fieldRefusal(
                "fee_too_large",
                "amount",
                `The holding is worth only ${formatDollars(value)}.`,
            ),
        );
    }
    if (new Big(sharesFor(amount, nav)).eq(0)) {
        refuse(fieldRefusal("fee_too_small", "amount", "That is less than 0.0001 of a share."));
    }
    return day;
}

/** The owner sees `by.reason` beside the fee in their history. */
export async function postFee(
    services: Services,
    request: FeeRequest,
    by: StaffAction,
): Promise<CorrectionSummary> {
    const amount = accepted(checkDollars(request.amount), "amount");
    const { userId, accountNo, fundName, ...holding } = await findHolding(services, request);
    const fee = `fee of ${formatDollars(amount)}`;

    return inTransaction(services, async (tx) => {
        await lockOwners(tx, [userId]);
        const [position = notFound("holding")] = await findPositions(tx, [holding]);
        const date = await chargeableDay(tx, position, amount);
        await tx.db.insertInto("fees").values({ positionId: position.id, date, amount }).execute();

        const detail = `A ${fee} was taken from ${fundName} in account ${masked(accountNo)}.`;
        await recordEvents(tx, [{ userId, category: "transaction", detail }]);
        await recordStaffAction(tx, by, {
            userId,
            detail: `Charged account ${accountNo} a ${fee} in ${fundName}.`,
        });
        return restate(tx, { from: date, holdings: [position], reason: by.reason });
    });
}
