import { device } from "../../contract/access";
import { byId, done, listOf } from "../../contract/common";
import { type Api } from "../http/api";
import { type Services } from "../services";
import { listDevices, removeDevice } from "./devices";

export function deviceRoutes(api: Api, services: Services): void {
    api.get(
        "/devices",
        { schema: { summary: "Devices that have signed in", response: { 200: listOf(device) } } },
        async ({ session }) => ({
            items: await listDevices(services, session.userId, session.deviceId),
        }),
    );

    api.delete(
        "/devices/:id",
        {
            schema: {
                summary: "Remove a device and end its sign-ins",
                params: byId,
                response: { 200: done },
            },
        },
        async ({ session, params }) => {
            await removeDevice(services, session.userId, params.id);
            return {};
        },
    );
}
