import { z } from "zod";
import { notFound } from "../../../server/refusals";
import { SET_UP_PATH } from "../../../server/staff/credentials";
import {
    addStaff,
    changeStaff,
    listStaff,
    resetStaff,
    type StaffListing,
} from "../../../server/staff/members";
import { STAFF_ROLES } from "../../../server/staff/roles";
import { readFields } from "../http/forms";
import { type Call, type ConsoleRoute } from "../http/route";
import MemberPage from "./MemberPage";
import SetUpLinkPage from "./SetUpLinkPage";
import StaffPage from "./StaffPage";

const role = z.enum(STAFF_ROLES, "Choose a role.");

function setUpLink({ reply: { request } }: Call, setUpToken: string): string {
    return `${request.protocol}://${request.host}${SET_UP_PATH}${setUpToken}`;
}

async function findMember({ services, input }: Call): Promise<StaffListing> {
    return (await listStaff(services)).find(({ id }) => id === input.id) ?? notFound("staff login");
}

const listRoute: ConsoleRoute = {
    path: "/staff",
    config: { role: "administrator" },
    draw: async ({ services }) => <StaffPage members={await listStaff(services)} />,
    actions: {
        async add(call) {
            const { name = "", loginId = "" } = call.input;
            const member = { name, loginId, ...readFields(call.input, { role }) };
            const { setUpToken } = await addStaff(
                call.services,
                member,
                call.by("New member of staff"),
            );
            return <SetUpLinkPage name={name} link={setUpLink(call, setUpToken)} />;
        },
    },
};

const memberRoute: ConsoleRoute = {
    path: "/staff/:id",
    config: { role: "administrator" },
    draw: async (call) => <MemberPage member={await findMember(call)} />,
    actions: {
        async change(call) {
            const { loginId, name } = await findMember(call);
            const chosen = readFields(call.input, {
                role,
                access: z.enum(["on", "off"], "Choose their access."),
            });
            await changeStaff(
                call.services,
                loginId,
                { role: chosen.role, active: chosen.access === "on" },
                call.by(),
            );
            return {
                notice: `The login of ${name} is saved.`,
                goTo: loginId === call.staff.loginId ? "/me" : "/staff",
            };
        },
        async reset(call) {
            const { loginId, name } = await findMember(call);
            const setUpToken = await resetStaff(call.services, loginId, call.by());
            return <SetUpLinkPage name={name} link={setUpLink(call, setUpToken)} />;
        },
    },
};

export const staffRoutes = [listRoute, memberRoute];
