import { z } from "zod";
import { id, typedDay, typedLine } from "../../../contract/common";
import { loadProfile } from "../../../server/profile/profile";
import { searchTrail, TRAILS } from "../../../server/staff/auditTrail";
import { readFields } from "../http/forms";
import { type ConsoleRoute } from "../http/route";
import AuditPage from "./AuditPage";

const SEARCH = {
    trail: z.enum(TRAILS).catch("staff"),
    words: typedLine(200, "Enter something to search for.").optional(),
    from: typedDay.optional(),
    to: typedDay.optional(),
    userId: id.optional(),
};

export const auditRoute: ConsoleRoute = {
    path: "/audit",
    async draw({ services, input }) {
        const search = readFields(input, SEARCH);
        const owner = search.userId ? await loadProfile(services, search.userId) : undefined;
        const entries = await searchTrail(services, { ...search, cursor: input.cursor });
        return <AuditPage search={search} ownerName={owner?.name} entries={entries} />;
    },
};
