import { approve, decline, listApprovals } from "../../../server/staff/approvals";
import { listStaff } from "../../../server/staff/members";
import { readId } from "../http/forms";
import { type ConsoleRoute } from "../http/route";
import ApprovalsPage from "./ApprovalsPage";

export const approvalsRoute: ConsoleRoute = {
    path: "/approvals",
    draw: async ({ services }) => (
        <ApprovalsPage
            approvals={await listApprovals(services)}
            members={await listStaff(services)}
        />
    ),
    actions: {
        async decide({ services, staff, input, by }) {
            const id = readId(input.subject, "request");
            if (input.choice === "approve") {
                const { summary } = await approve(services, id, staff);
                return { notice: `Approved and done: ${summary}.` };
            }
            await decline(services, id, by());
            return { notice: "The request is declined." };
        },
        async withdraw({ services, input, by }) {
            await decline(services, readId(input.subject, "request"), by("No longer wanted"));
            return { notice: "The request is withdrawn." };
        },
    },
};
