import { z } from "zod";
import { today } from "../../../server/clock";
import { findHold, listHolds } from "../../../server/holds/findHolds";
import { Refused } from "../../../server/refusals";
import { listApprovals } from "../../../server/staff/approvals";
import { previewRelease, rejectHeldOrder, releaseOrAsk } from "../../../server/staff/secondPerson";
import { readFields } from "../http/forms";
import { type ConsoleRoute } from "../http/route";
import { loadOwner } from "../shareholders/owner";
import HoldPage from "./HoldPage";
import HoldsPage from "./HoldsPage";

/** An order that cannot be released can still be looked at, and rejected. */
function withoutPreview(error: unknown): undefined {
    if (!(error instanceof Refused)) throw error;
}

const listRoute: ConsoleRoute = {
    path: "/holds",
    draw: async ({ services }) => (
        <HoldsPage holds={await listHolds(services)} today={today(services.clock)} />
    ),
};

const holdRoute: ConsoleRoute = {
    path: "/holds/:orderNo",
    async draw({ services, input }) {
        const hold = await findHold(services, input.orderNo ?? "");
        const [owner, approvals, release] = await Promise.all([
            loadOwner(services, hold.userId),
            listApprovals(services, { status: "waiting" }),
            previewRelease(services, hold.orderNo).catch(withoutPreview),
        ]);
        const asked = approvals.find(
            ({ request }) => request.kind === "release" && request.orderNo === hold.orderNo,
        );
        return (
            <HoldPage
                hold={hold}
                owner={owner}
                today={today(services.clock)}
                asked={asked}
                release={release}
            />
        );
    },
    actions: {
        async decide({ services, input, by }) {
            const { orderNo, choice } = readFields(input, {
                orderNo: z.string(),
                choice: z.enum(["release", "reject"], "Choose to release or reject it."),
            });
            if (choice === "reject") {
                await rejectHeldOrder(services, orderNo, by());
                return {
                    notice: `Order ${orderNo} is rejected, and its owner has been told.`,
                    goTo: "/holds",
                };
            }
            const outcome = await releaseOrAsk(services, orderNo, by());
            const notice =
                outcome === "released"
                    ? `Order ${orderNo} is released. Its money moves once it is settled, under Daily close.`
                    : `The release of order ${orderNo} waits for a second person.`;
            return { notice, goTo: "/holds" };
        },
    },
};

export const holdRoutes = [listRoute, holdRoute];
