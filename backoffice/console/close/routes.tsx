import { setTimeout } from "node:timers/promises";
import { typed, typedDay } from "../../../contract/common";
import { today } from "../../../server/clock";
import { closeStatus } from "../../../server/close/closeStatus";
import { checkNav } from "../../../server/corrections/correctNav";
import { listFunds } from "../../../server/funds/funds";
import { readNavFile } from "../../../server/funds/navFile";
import { type NavEntry } from "../../../server/funds/navChecks";
import { listHolds } from "../../../server/holds/findHolds";
import { notFound } from "../../../server/refusals";
import { countPaymentsToSend } from "../../../server/staff/paymentQueue";
import { listRuns, type Run, type RunRequest, startRun } from "../../../server/staff/runs";
import { type EnteredNavs, enterNavs } from "../../../server/staff/secondPerson";
import { describeLoad } from "../../wording";
import { readFields, readId } from "../http/forms";
import { type Call, type ConsoleRoute, type Done } from "../http/route";
import { loadCloseDay } from "./closeDay";
import ClosePage from "./ClosePage";
import NavFilePage from "./NavFilePage";
import { NAV_FIELD } from "./NavTable";
import RunPage from "./RunPage";
import { faultsFoundBy } from "./runWording";

const RUNS_SHOWN = 3;
/** A run that ends this soon goes straight to its result. */
const BRIEF_RUN_MS = 1_500;

async function launch({ services, by }: Call, request: RunRequest): Promise<Done> {
    const { id, finished } = await startRun(services, request, by("Daily close"));
    await Promise.race([finished, setTimeout(BRIEF_RUN_MS, null, { ref: false })]);
    return { goTo: `/close/runs/${id}` };
}

/** Leaves out a NAV that is only shown again because it waits for approval. */
async function typedNavs({ services, input }: Call, day: string): Promise<NavEntry[]> {
    const { funds } = await loadCloseDay(services, day);
    const fields = funds.map(
        ({ ticker }) => [NAV_FIELD + ticker, typed(checkNav).optional()] as const,
    );
    const navs = readFields(input, Object.fromEntries(fields));
    return funds.flatMap(({ ticker, name, askedNav }) => {
        const nav = navs[NAV_FIELD + ticker];
        return nav && nav !== askedNav ? { place: name, ticker, day, nav } : [];
    });
}

function describeEntry(entered: EnteredNavs): string {
    const sentences = entered.asked.map((ticker) => `${ticker} waits for a second person.`);
    if (entered.added > 0 || sentences.length === 0)
        sentences.unshift(describeLoad(entered, "NAV"));
    return sentences.join(" ");
}

async function findRun({ services, input }: Call): Promise<Run> {
    const [run = notFound("run")] = await listRuns(services, { id: readId(input.id, "run") }, 1);
    return run;
}

const dayRoute: ConsoleRoute = {
    path: "/close",
    async draw({ services, input }) {
        const { day } = readFields(input, { day: typedDay.optional() });
        const [closeDay, holds, runs, [lastProof], paymentsToSend] = await Promise.all([
            loadCloseDay(services, day),
            listHolds(services),
            listRuns(services, {}, RUNS_SHOWN),
            listRuns(services, { kind: "proof" }, 1),
            countPaymentsToSend(services),
        ]);
        return (
            <ClosePage
                closeDay={closeDay}
                today={today(services.clock)}
                holds={holds}
                runs={runs}
                paymentsToSend={paymentsToSend}
                proofFaults={faultsFoundBy(lastProof)}
            />
        );
    },
    actions: {
        async enterNavs(call) {
            const { subject: day } = readFields(call.input, { subject: typedDay });
            const entered = await enterNavs(
                call.services,
                await typedNavs(call, day),
                call.by("Daily NAVs"),
            );
            if (call.input.choice === "preview")
                return launch(call, { kind: "preview", through: day });
            return { notice: describeEntry(entered), goTo: `/close?day=${day}` };
        },
        async settle(call) {
            const { closableThrough } = await closeStatus(call.services);
            return launch(call, { kind: "close", through: closableThrough });
        },
        prove: (call) => launch(call, { kind: "proof" }),
    },
};

const navFileRoute: ConsoleRoute = {
    path: "/close/navs",
    config: { role: "operator", takesFiles: true },
    draw: async ({ services }) => <NavFilePage funds={await listFunds(services)} />,
    actions: {
        async upload({ services, input, upload, by }) {
            const entries = await readNavFile(services, upload(), input.ticker);
            return {
                notice: describeEntry(await enterNavs(services, entries, by("Daily NAVs"))),
                goTo: "/close",
            };
        },
    },
};

const runRoute: ConsoleRoute = {
    path: "/close/runs/:id",
    config: { reloads: true },
    async draw(call) {
        const run = await findRun(call);
        if (!run.outcome) call.reply.header("refresh", "1");
        return <RunPage run={run} />;
    },
    actions: {
        async close(call) {
            const { through } = await findRun(call);
            return launch(call, { kind: "close", through: through ?? notFound("preview") });
        },
    },
};

export const closeRoutes = [dayRoute, navFileRoute, runRoute];
