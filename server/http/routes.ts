import { type Services } from "../services";
import { aboutRoutes } from "./aboutRoutes";
import { type Api } from "./api";

export function mountRoutes(api: Api, services: Services): void {
    aboutRoutes(api, services);
}
