import { z } from "zod";
import { typedDay, typedLine } from "../../../contract/common";
import { readDistributionFile } from "../../../server/funds/distributionFile";
import {
    type DistributionEntry,
    listDistributions,
    loadDistributions,
    withdrawDistribution,
} from "../../../server/funds/distributions";
import { listFunds } from "../../../server/funds/funds";
import { notFound } from "../../../server/refusals";
import { describeLoad } from "../../wording";
import { readFields } from "../http/forms";
import { pageAfter } from "../http/pageAfter";
import { type Call, type ConsoleRoute, type Done } from "../http/route";
import DeclarePage from "./DeclarePage";
import DistributionsPage, { SHOWINGS } from "./DistributionsPage";

const PAGE_SIZE = 20;

const perShare = z
    .string()
    .trim()
    .regex(/^\$?(\d{1,6}|\d{0,6}\.\d{1,9})$/, "Enter dollars a share, like 0.4500.")
    .transform((text) => text.replace("$", ""))
    .default("0");

const TERMS = {
    ticker: typedLine(12, "Choose a fund."),
    exDate: typedDay,
    payDate: typedDay.optional(),
    income: perShare,
    shortGain: perShare,
    longGain: perShare,
};

async function load({ services, by }: Call, entries: DistributionEntry[]): Promise<Done> {
    const loaded = await loadDistributions(services, entries, by("Declared distributions"));
    return { notice: describeLoad(loaded, "distribution"), goTo: "/distributions" };
}

const listRoute: ConsoleRoute = {
    path: "/distributions",
    async draw({ services, input }) {
        const all = await listDistributions(services);
        const unpaid = all
            .filter(({ paidAt }) => !paidAt)
            .sort((first, second) => first.exDate.localeCompare(second.exDate));
        const { show } = readFields(input, {
            show: z.enum(SHOWINGS).catch(unpaid.length > 0 ? "declared" : "paid"),
        });
        const shown = show === "paid" ? all.filter(({ paidAt }) => paidAt) : unpaid;
        return (
            <DistributionsPage
                show={show}
                page={pageAfter(shown, input.cursor, PAGE_SIZE)}
                unpaid={unpaid}
            />
        );
    },
    actions: {
        async withdraw({ services, input, by }) {
            const chosen = (await listDistributions(services)).find(({ id }) => id === input.id);
            await withdrawDistribution(services, chosen ?? notFound("distribution"), by());
            return { notice: "The distribution is withdrawn." };
        },
    },
};

const declareRoute: ConsoleRoute = {
    path: "/distributions/new",
    config: { role: "operator", takesFiles: true },
    draw: async ({ services }) => <DeclarePage funds={await listFunds(services)} />,
    actions: {
        declare(call) {
            const terms = readFields(call.input, TERMS);
            return load(call, [
                { ...terms, place: terms.ticker, payDate: terms.payDate ?? terms.exDate },
            ]);
        },
        upload: async (call) =>
            load(call, await readDistributionFile(call.services, call.upload(), call.input.ticker)),
    },
};

export const distributionRoutes = [listRoute, declareRoute];
