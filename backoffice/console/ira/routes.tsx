import { yearOf } from "../../../rules/days";
import { today } from "../../../server/clock";
import { listIraLimits, setIraLimit } from "../../../server/ira/limits";
import { type ConsoleRoute } from "../http/route";
import IraLimitsPage from "./IraLimitsPage";

export const iraLimitsRoute: ConsoleRoute = {
    path: "/ira-limits",
    draw: async ({ services }) => (
        <IraLimitsPage
            limits={await listIraLimits(services)}
            thisYear={yearOf(today(services.clock))}
        />
    ),
    actions: {
        async set({ services, input: { year = "", contribution = "", catchUp = "" }, by }) {
            const limit = await setIraLimit(services, { year, contribution, catchUp }, by());
            return { notice: `The limits for ${limit.year} are saved.` };
        },
    },
};
