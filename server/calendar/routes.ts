import { market, type Market } from "../../contract/orders";
import { formatCutoff } from "../../rules/calendar";
import { easternDay } from "../clock";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { loadClosures } from "./calendar";
import { cutoffOn, tradeDateAt } from "./cutoff";

async function marketNow(services: Services): Promise<Market> {
    const closures = await loadClosures(services);
    const now = services.clock.now();
    const tradeDate = tradeDateAt(now, closures);
    return {
        now: now.toISOString(),
        today: easternDay(now),
        tradeDate,
        cutoff: cutoffOn(tradeDate).toISOString(),
        cutoffTime: formatCutoff(tradeDate),
    };
}

export function calendarRoutes(api: Api, services: Services): void {
    api.get(
        "/market",
        { schema: { summary: "The time, and the next cutoff", response: { 200: market } } },
        () => marketNow(services),
    );
}
