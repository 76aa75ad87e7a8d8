import ChartPie from "lucide-react-native/icons/chart-pie";
import type { ReactElement } from "react";
import { ORDER_TYPES } from "../../../rules/terms";
import type { Read } from "../../api/allOf";
import { useIsOnline } from "../../api/connection";
import Button, { type Action } from "../../components/buttons/Button";
import EmptyCard from "../../components/cards/EmptyCard";
import Segments from "../../components/choices/Segments";
import InnerPage from "../../components/layout/InnerPage";
import LeaveGuard from "../../components/overlays/LeaveGuard";
import OfflineNotice from "../../components/status/OfflineNotice";
import StaleBanner from "../../components/status/StaleBanner";
import WriteError from "../../components/status/WriteError";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { accountName } from "../../utils/accountNames";
import { ORDER_TYPE_NAMES } from "./orderWords";
import ReviewSheet from "./ReviewSheet";
import type { TradeChoices, TradeValues } from "./ticket";
import TradeFields from "./TradeFields";
import UnansweredOrders from "./UnansweredOrders";
import { isUnsent } from "./usePlacement";
import { useTrade } from "./useTrade";

const TYPE_OPTIONS = ORDER_TYPES.map((type) => ({ value: type, label: ORDER_TYPE_NAMES[type] }));

interface TradeFormProps {
    choices: TradeChoices;
    startingValues: TradeValues;
    /** What the choices were read by, to say how old they are. */
    query: Read<unknown>;
}

export default function TradeForm({
    choices,
    startingValues,
    query,
}: TradeFormProps): ReactElement {
    const navigation = useAppNavigation();
    const isConnected = useIsOnline();
    const { control, ticket, reviewing, reviewed, placement, changeType, startReview, backToForm } =
        useTrade(choices, startingValues);
    const { values, account, fund, bank } = ticket;
    const hasNoShares = ticket.type !== "buy" && !account;

    /** Where the form cannot be reviewed yet, its button leads to what is missing. */
    function nextAction(): Action {
        if (!account) {
            const start = { fundId: fund?.id, amount: values.amount || undefined };
            return {
                label: "Open an account",
                onPress: () => navigation.replace("OpenAccount", start),
            };
        }
        if (ticket.type !== "exchange" && !bank) {
            return { label: "Set up a bank", onPress: () => navigation.navigate("Banks") };
        }
        return { label: "Review order", onPress: startReview };
    }

    const next = nextAction();
    const footer = (
        <>
            {isConnected && <WriteError write={reviewing} />}
            {!reviewed && <OfflineNotice />}
            <Button {...next} busy={reviewing.isBusy} disabled={!isConnected} />
        </>
    );

    return (
        <InnerPage
            title="Trade"
            subtitle={account && accountName(account)}
            footer={!hasNoShares && footer}
        >
            <StaleBanner query={query} />
            {!reviewed && !placement.doubt && <UnansweredOrders />}
            <Segments
                label="Kind of trade"
                options={TYPE_OPTIONS}
                value={ticket.type}
                onChange={changeType}
            />
            {hasNoShares ? (
                <EmptyCard
                    icon={ChartPie}
                    title={`Nothing to ${ticket.type} yet`}
                    message="You hold no shares. A purchase becomes shares once it is priced at the day’s close."
                    action={{ label: "Buy a fund", onPress: () => changeType("buy") }}
                />
            ) : (
                <TradeFields control={control} ticket={ticket} onSubmit={next.onPress} />
            )}
            {reviewed && (
                <ReviewSheet reviewed={reviewed} placement={placement} onEdit={backToForm} />
            )}
            <LeaveGuard
                title="Discard this order?"
                when={Boolean(values.amount || values.shares) && isUnsent(placement)}
            />
        </InnerPage>
    );
}
