import { z } from "zod";
import { loadPortfolio } from "../../../server/accounts/portfolio";
import { DISPUTE_ITEM } from "../../../server/alerts/dispute";
import { postFee } from "../../../server/corrections/fees";
import { listTransactions } from "../../../server/history/listTransactions";
import { listOrders } from "../../../server/orders/findOrders";
import { listStaffItems } from "../../../server/payments/staffItems";
import { addShareholder } from "../../../server/shareholders/add";
import { inviteShareholder } from "../../../server/shareholders/invite";
import { type ShareholderDetails } from "../../../server/shareholders/records";
import { clearDispute, unlockShareholder } from "../../../server/shareholders/recover";
import { findShareholders } from "../../../server/shareholders/search";
import { onlyOnce } from "../../../server/staff/onlyOnce";
import { askPhoneRecovery } from "../../../server/staff/secondPerson";
import { readFields, readId } from "../http/forms";
import { type ConsoleRoute } from "../http/route";
import { type Input } from "../http/visit";
import NewShareholderPage from "./NewShareholderPage";
import { loadOwner } from "./owner";
import SearchPage from "./SearchPage";
import ShareholderPage from "./ShareholderPage";

const ORDERS_SHOWN = 5;
const HISTORY_PAGE_SIZE = 10;

function userIdIn(input: Input): string {
    return readId(input.userId, "shareholder");
}

/** The operation checks each field, and names the one at fault. */
function typedShareholder(input: Input): ShareholderDetails {
    const { name = "", birthDate = "", taxId = "", email = "", mobile } = input;
    const part = (field: string): string => input[`address.${field}`] ?? "";
    const address = {
        line1: part("line1"),
        line2: part("line2"),
        city: part("city"),
        state: part("state"),
        zip: part("zip"),
    };
    return { name, birthDate, taxId, email, mobile, address };
}

const searchRoute: ConsoleRoute = {
    path: "/shareholders",
    async draw({ services, input: { words = "" } }) {
        const [found, items] = await Promise.all([
            findShareholders(services, words),
            words ? [] : listStaffItems(services),
        ]);
        return (
            <SearchPage
                words={words}
                found={found}
                reports={items.filter(({ kind }) => kind === DISPUTE_ITEM)}
            />
        );
    },
};

const newRoute: ConsoleRoute = {
    path: "/shareholders/new",
    config: { role: "operator" },
    draw: () => <NewShareholderPage />,
    actions: {
        async add({ services, input, by }) {
            const { id } = await addShareholder(
                services,
                typedShareholder(input),
                by("New shareholder"),
            );
            return {
                notice: "The shareholder is added, and their invitation is on its way.",
                goTo: `/shareholders/${id}`,
            };
        },
    },
};

const shareholderRoute: ConsoleRoute = {
    path: "/shareholders/:userId",
    async draw({ services, input }) {
        const userId = userIdIn(input);
        const [owner, portfolio, orders, history] = await Promise.all([
            loadOwner(services, userId),
            loadPortfolio(services, userId),
            listOrders(services, userId, { limit: ORDERS_SHOWN }),
            listTransactions(
                services,
                { userId },
                { limit: HISTORY_PAGE_SIZE, cursor: input.cursor },
            ),
        ]);
        return (
            <ShareholderPage
                owner={owner}
                portfolio={portfolio}
                orders={orders.items}
                history={history}
            />
        );
    },
    actions: {
        async invite({ services, input, by }) {
            await inviteShareholder(
                services,
                { userId: userIdIn(input), email: input.email },
                by(),
            );
            return { notice: "A new invitation is on its way." };
        },
        async unlock({ services, input, by }) {
            await unlockShareholder(services, userIdIn(input), by());
            return { notice: "Their sign-in is unlocked." };
        },
        async recoverPhone({ services, input, by }) {
            await askPhoneRecovery(
                services,
                { userId: userIdIn(input), mobile: input.mobile ?? "" },
                by(),
            );
            return { notice: "The phone recovery waits for a second person." };
        },
        async clearDispute({ services, input, by }) {
            await clearDispute(services, userIdIn(input), by());
            return { notice: "The report is cleared. Sales already held still need a decision." };
        },
        async postFee({ services, input, by }) {
            const { holding } = readFields(input, { holding: z.string("Choose a holding.") });
            const [accountNo = "", ticker = ""] = holding.split(" ");
            const fee = { accountNo, ticker, amount: input.amount ?? "" };
            await onlyOnce(services, JSON.stringify([input.formId, fee]), (tx) =>
                postFee(tx, fee, by()),
            );
            return { notice: "The fee is posted." };
        },
    },
};

export const shareholderRoutes = [searchRoute, newRoute, shareholderRoute];
