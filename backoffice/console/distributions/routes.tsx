import { type ReactElement } from "react";
import { z } from "zod";
import { typed, typedDay, typedLine } from "../../../contract/common";
import { formatCount } from "../../../rules/format";
import { preview } from "../../../server/db/transaction";
import { type SourceFile } from "../../../server/files/sourceFile";
import { readDistributionFile } from "../../../server/funds/distributionFile";
import {
    checkPerShare,
    type DistributionEntry,
    listDistributions,
    loadDistributions,
    withdrawDistribution,
} from "../../../server/funds/distributions";
import { listFunds } from "../../../server/funds/funds";
import { notFound } from "../../../server/refusals";
import { loadAndMeasure } from "../../../server/staff/measureDistributions";
import { describeLoad } from "../../wording";
import { addressOf } from "../http/addressOf";
import { carried, readFields } from "../http/forms";
import { pageAfter } from "../http/pageAfter";
import { type Call, type ConsoleRoute, type Done } from "../http/route";
import { type Input } from "../http/visit";
import DeclarePage from "./DeclarePage";
import DistributionsPage, { SHOWINGS } from "./DistributionsPage";
import PreviewPage from "./PreviewPage";

const PAGE_SIZE = 20;

const perShare = typed(checkPerShare).default("0");

const TERMS = {
    ticker: typedLine(12, "Choose a fund."),
    exDate: typedDay,
    payDate: typedDay.optional(),
    income: perShare,
    shortGain: perShare,
    longGain: perShare,
};

/** Shows what the entries come to, and loads them once that is confirmed. */
async function previewOrLoad(
    { services, input, by }: Call,
    entries: DistributionEntry[],
    entered: Input,
    file?: SourceFile,
): Promise<Done | ReactElement> {
    const action = by("Declared distributions");
    if (input.choice !== "confirm") {
        const previewed = await preview(services, (tx) => loadAndMeasure(tx, entries, action));
        const fields = { ...entered, ...(file && (await carried(file))) };
        return (
            <PreviewPage
                previewed={previewed}
                fields={fields}
                formAddress={addressOf("/distributions/new", entered)}
            />
        );
    }
    const loaded = await loadDistributions(services, entries, action);
    const { positions } = loaded.corrected;
    const paid =
        positions > 0 ? ` ${formatCount(positions, "holding was", "holdings were")} paid.` : "";
    return {
        notice: describeLoad(loaded, "distribution") + paid,
        goTo: positions > 0 ? "/distributions?show=paid" : "/distributions",
    };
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
            const { id } = readFields(input, { id: z.uuid("Choose a distribution.") });
            const chosen = (await listDistributions(services)).find((each) => each.id === id);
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
            const entry = { ...terms, place: terms.ticker, payDate: terms.payDate ?? terms.exDate };
            return previewOrLoad(
                call,
                [entry],
                Object.fromEntries(Object.keys(TERMS).map((name) => [name, call.input[name]])),
            );
        },
        async upload(call) {
            const { ticker } = call.input;
            const file = call.upload();
            const entries = await readDistributionFile(call.services, file, ticker);
            return previewOrLoad(call, entries, { ticker }, file);
        },
    },
};

export const distributionRoutes = [listRoute, declareRoute];
