import { typed, typedDay } from "../../../contract/common";
import { type Fund } from "../../../contract/funds";
import { checkNav, type NavCorrection } from "../../../server/corrections/correctNav";
import {
    addFund,
    fundByTicker,
    listFunds,
    type NewFund,
    updateFund,
} from "../../../server/funds/funds";
import { listNavs, measureFund } from "../../../server/staff/fundRecords";
import {
    askNavCorrection,
    findWrongNav,
    previewNavCorrection,
} from "../../../server/staff/secondPerson";
import { readFields } from "../http/forms";
import { type Call, type ConsoleRoute } from "../http/route";
import { type Input } from "../http/visit";
import CorrectionPage from "./CorrectionPage";
import FundFormPage from "./FundFormPage";
import FundPage from "./FundPage";
import FundsPage from "./FundsPage";

function fundOf({ services, input }: Call): Promise<Fund> {
    return fundByTicker(services, input.ticker ?? "");
}

/** The operations check each field, and name the one at fault. */
function typedFund(input: Input): NewFund {
    const objective = input.objective?.replace(/\s+/g, " ");
    return { ticker: "", name: "", minInitial: "", minSubsequent: "", ...input, objective };
}

function typedCorrection(input: Input): NavCorrection {
    return {
        ticker: input.ticker ?? "",
        ...readFields(input, { day: typedDay, nav: typed(checkNav) }),
    };
}

const listRoute: ConsoleRoute = {
    path: "/funds",
    draw: async ({ services }) => <FundsPage funds={await listFunds(services)} />,
};

const newRoute: ConsoleRoute = {
    path: "/funds/new",
    config: { role: "operator" },
    draw: () => <FundFormPage />,
    actions: {
        async save({ services, input, by }) {
            const { name, ticker } = await addFund(services, typedFund(input), by("New fund"));
            return { notice: `${name} is added.`, goTo: `/funds/${ticker}` };
        },
    },
};

const fundRoute: ConsoleRoute = {
    path: "/funds/:ticker",
    async draw(call) {
        const fund = await fundOf(call);
        const [size, navs] = await Promise.all([
            measureFund(call.services, fund.id),
            listNavs(call.services, fund.id, call.input.cursor),
        ]);
        return <FundPage fund={fund} size={size} navs={navs} dayToCorrect={call.input.day} />;
    },
    actions: {
        async previewCorrection({ services, input }) {
            const { ticker, day, nav } = await findWrongNav(services, typedCorrection(input));
            return { goTo: `/funds/${ticker}/correction?${new URLSearchParams({ day, nav })}` };
        },
    },
};

const editRoute: ConsoleRoute = {
    path: "/funds/:ticker/edit",
    config: { role: "operator" },
    draw: async (call) => <FundFormPage fund={await fundOf(call)} />,
    actions: {
        async save({ services, input, by }) {
            const change = typedFund(input);
            const { name, ticker } = await updateFund(services, change.ticker, change, by());
            return { notice: `${name} is saved.`, goTo: `/funds/${ticker}` };
        },
    },
};

const correctionRoute: ConsoleRoute = {
    path: "/funds/:ticker/correction",
    config: { role: "operator" },
    draw: async ({ services, input }) => (
        <CorrectionPage correction={await previewNavCorrection(services, typedCorrection(input))} />
    ),
    actions: {
        async ask({ services, input, by }) {
            await askNavCorrection(services, typedCorrection(input), by());
            return { notice: "The correction waits for a second person.", goTo: "/approvals" };
        },
    },
};

export const fundRoutes = [listRoute, newRoute, fundRoute, editRoute, correctionRoute];
