import { type Services } from "../../server/services";
import { type Terminal } from "./terminal";

/** What a command works with. Settings are read only when it asks, so `--help` needs none. */
export interface Ops extends Terminal {
    databaseUrl(): string;
    open(): Promise<Services>;
}
