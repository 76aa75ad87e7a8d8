import Bell from "lucide-react-native/icons/bell";
import { type ReactElement, useState } from "react";
import type { AuditEvent } from "../../../contract/alerts";
import { groupBy } from "../../../rules/collections";
import type { Day } from "../../../rules/days";
import { useAuditEvents, useMarket } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import EmptyCard from "../../components/cards/EmptyCard";
import InnerPage from "../../components/layout/InnerPage";
import List from "../../components/layout/List";
import { useRefresh } from "../../components/layout/useRefresh";
import MoreRows from "../../components/status/MoreRows";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { localDay } from "../../utils/instants";
import DayLabel from "../activity/DayLabel";
import DisputeNotice from "./DisputeNotice";
import EventRow from "./EventRow";
import EventSheet from "./EventSheet";

function underTheirDays(events: AuditEvent[]): (Day | AuditEvent)[] {
    return [...groupBy(events, (event) => localDay(event.createdAt))].flat(2);
}

/** The bell: everything that has happened on the shareholder's accounts. */
export default function EventsScreen(): ReactElement {
    const query = useAuditEvents();
    const today = useMarket().data?.today;
    const refresh = useRefreshAll();
    const pullToRefresh = useRefresh(refresh);
    const [opened, setOpened] = useState<AuditEvent>();

    return (
        <InnerPage
            title="Notifications"
            subtitle="Open any that you don’t recognize"
            scroll={false}
            onRefresh={refresh}
        >
            <StaleBanner query={query} />
            <QueryState query={query}>
                {({ items }) => (
                    <List
                        data={underTheirDays(items)}
                        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
                        getItemType={(row) => typeof row}
                        renderItem={({ item }) =>
                            typeof item === "string" ? (
                                <DayLabel day={item} today={today} />
                            ) : (
                                <EventRow event={item} onPress={() => setOpened(item)} />
                            )
                        }
                        ListHeaderComponent={<DisputeNotice />}
                        ListEmptyComponent={
                            <EmptyCard
                                icon={Bell}
                                title="Nothing yet"
                                message="Orders, changes and sign-ins from new devices will show here."
                            />
                        }
                        ListFooterComponent={<MoreRows query={query} />}
                        {...pullToRefresh}
                    />
                )}
            </QueryState>
            {opened && <EventSheet event={opened} onClose={() => setOpened(undefined)} />}
        </InnerPage>
    );
}
