import { year as typedYear } from "../../../contract/common";
import { yearOf } from "../../../rules/days";
import {
    type CalendarChange,
    declareClosure,
    listClosures,
    removeClosure,
} from "../../../server/calendar/closures";
import { today } from "../../../server/clock";
import { describeCalendarChange } from "../../wording";
import { readFields } from "../http/forms";
import { type ConsoleRoute, type Done } from "../http/route";
import CalendarPage from "./CalendarPage";

function announce(change: CalendarChange): Done {
    return {
        notice: describeCalendarChange(change),
        goTo: `/calendar?year=${yearOf(change.date)}`,
    };
}

export const calendarRoute: ConsoleRoute = {
    path: "/calendar",
    async draw({ services, input }) {
        const { year } = readFields(input, {
            year: typedYear.catch(yearOf(today(services.clock))),
        });
        return <CalendarPage year={year} closures={await listClosures(services)} />;
    },
    actions: {
        async declare({ services, input: { date = "", reason = "" }, by }) {
            return announce(await declareClosure(services, { date, reason }, by()));
        },
        async remove({ services, input: { date = "" }, by }) {
            return announce(await removeClosure(services, date, by()));
        },
    },
};
