import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import type { Market } from "../../../contract/orders";
import { MINUTE_MS } from "../../../rules/days";
import { formatLongWeekday, formatShortDay } from "../../../rules/format";
import { useIsOnline } from "../../api/connection";
import { useMarket } from "../../api/queries";
import Notice from "../../components/feedback/Notice";

/** 1 h 48 min, rounded down so that it never promises time that is not there. */
function timeLeft({ now, cutoff }: Market): string {
    const minutes = Math.floor((Date.parse(cutoff) - Date.parse(now)) / MINUTE_MS);
    if (minutes < 1) return "Under a minute";
    return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Which day's price an order would get, by the server's clock and never the device's. */
export default function CutoffNotice(): ReactElement | null {
    const { data: market, isError } = useMarket();
    const isConnected = useIsOnline();

    if (!market || isError || !isConnected) return null;

    if (market.tradeDate === market.today) {
        return (
            <Notice icon={Clock} title={`${timeLeft(market)} to today’s cutoff.`}>
                Place it before {market.cutoffTime} to get today’s closing price.
            </Notice>
        );
    }

    return (
        <Notice icon={Clock} title={`Trades on ${formatLongWeekday(market.tradeDate)}.`}>
            The market is closed for today. Place it before {market.cutoffTime} on{" "}
            {formatShortDay(market.tradeDate)} to get that day’s closing price.
        </Notice>
    );
}
