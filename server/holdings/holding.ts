// One fund in one account: its lots, and the two choices that its owner makes for it.

import { type Holding, type HoldingChange } from "../../contract/holdings";
import { termOf } from "../../rules/basis/holdingPeriod";
import { masked } from "../../rules/format";
import { valueOf } from "../../rules/money";
import { fieldRefusal } from "../../rules/refusal";
import { type BasisMethod, type Payout, type Registration } from "../../rules/terms";
import { today } from "../clock";
import { lockUser } from "../db/locks";
import { inTransaction } from "../db/transaction";
import { electBasisMethod, electPayout } from "../ledger/elections";
import { listOpenLots } from "../ledger/openLots";
import { recordEvents } from "../messages/events";
import { notFound, refuse } from "../refusals";
import { type Services } from "../services";

interface HoldingKey {
    userId: string;
    accountId: string;
    fundId: string;
}

interface Position extends HoldingKey {
    accountNo: string;
    registration: Registration;
    fundName: string;
    nav: string | null;
    basisMethod: BasisMethod;
    payout: Payout;
}

const METHOD_NAMES: Record<BasisMethod, string> = {
    average: "average cost",
    fifo: "first in, first out",
};

const PAYOUT_NAMES: Record<Payout, string> = { reinvest: "reinvested", cash: "paid in cash" };

async function findPosition(services: Services, key: HoldingKey): Promise<Position> {
    const position = await services.db
        .selectFrom("positions")
        .innerJoin("accounts", "accounts.id", "positions.accountId")
        .innerJoin("funds", "funds.id", "positions.fundId")
        .select(["accountNo", "registration", "name as fundName", "nav", "basisMethod", "payout"])
        .where("userId", "=", key.userId)
        .where("accountId", "=", key.accountId)
        .where("fundId", "=", key.fundId)
        .executeTakeFirst();
    return { ...key, ...(position ?? notFound("holding")) };
}

export async function showHolding(services: Services, key: HoldingKey): Promise<Holding> {
    const { basisMethod, payout, nav } = await findPosition(services, key);
    const day = today(services.clock);
    const lots = (await listOpenLots(services, key)).map((lot) => ({
        ...lot,
        term: termOf(lot.holdingFrom, day),
        value: valueOf(lot.shares, nav ?? 0),
    }));
    return { basisMethod, payout, lots };
}

function nameOf({ fundName, accountNo }: Position): string {
    return `${fundName} in account ${masked(accountNo)}`;
}

async function changeBasisMethod(
    tx: Services,
    position: Position,
    method: BasisMethod,
): Promise<void> {
    if (position.registration === "ira") {
        const message = "Sales in an IRA have no taxable gain, so there is no method to choose.";
        refuse(fieldRefusal("not_for_ira", "basisMethod", message));
    }
    await electBasisMethod(tx, position, method);
    const detail = `The cost basis method for ${nameOf(position)} is now ${METHOD_NAMES[method]}.`;
    await recordEvents(tx, [{ userId: position.userId, category: "maintenance", detail }]);
}

async function requireCashPayable(tx: Services, position: Position): Promise<void> {
    if (position.registration === "ira") {
        const message =
            "An IRA reinvests its distributions. To take money out, sell or add a withdrawal plan.";
        refuse(fieldRefusal("not_for_ira", "payout", message));
    }
    const bank = await tx.db
        .selectFrom("bankLinks")
        .select("id")
        .where("userId", "=", position.userId)
        .where("verified", "=", true)
        .where("removedAt", "is", null)
        .executeTakeFirst();
    if (!bank) {
        const message = "Verify a bank in Profile first, so that we have somewhere to pay you.";
        refuse(fieldRefusal("bank_not_verified", "payout", message));
    }
}

async function changePayout(tx: Services, position: Position, payout: Payout): Promise<void> {
    if (payout === "cash") await requireCashPayable(tx, position);
    await electPayout(tx, position, payout);
    const detail = `Distributions from ${nameOf(position)} will now be ${PAYOUT_NAMES[payout]}.`;
    await recordEvents(tx, [{ userId: position.userId, category: "maintenance", detail }]);
}

export function changeHolding(
    services: Services,
    key: HoldingKey,
    { basisMethod, payout }: HoldingChange,
): Promise<Holding> {
    return inTransaction(services, async (tx) => {
        await lockUser(tx, key.userId);
        const position = await findPosition(tx, key);
        if (basisMethod && basisMethod !== position.basisMethod) {
            await changeBasisMethod(tx, position, basisMethod);
        }
        if (payout && payout !== position.payout) await changePayout(tx, position, payout);
        return showHolding(tx, key);
    });
}
