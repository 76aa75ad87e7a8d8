import { type ReactElement, useEffect } from "react";
import { useDevices } from "../../api/queries";
import { useRefreshAll } from "../../api/useRefreshAll";
import Notice from "../../components/feedback/Notice";
import InnerPage from "../../components/layout/InnerPage";
import Stack from "../../components/layout/Stack";
import QueryState from "../../components/status/QueryState";
import StaleBanner from "../../components/status/StaleBanner";
import { recoverFocus } from "../../device/pageFocus";
import DeviceCard from "./DeviceCard";

export default function DevicesScreen(): ReactElement {
    const query = useDevices();
    const refresh = useRefreshAll();

    // A sheet returns the focus to the button that opened it, which the new list may lack.
    useEffect(recoverFocus, [query.data]);

    return (
        <InnerPage title="Devices" subtitle="Where you have signed in" onRefresh={refresh}>
            <StaleBanner query={query} />
            <QueryState query={query}>
                {(devices) => (
                    <Stack>
                        {devices.map((device) => (
                            <DeviceCard key={device.id} device={device} />
                        ))}
                        <Notice>
                            A trusted device usually signs in without a code. If you don’t know one
                            of these, remove it and change your password.
                        </Notice>
                    </Stack>
                )}
            </QueryState>
        </InnerPage>
    );
}
