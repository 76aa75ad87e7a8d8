import { type Closures } from "../../rules/calendar";
import { type Services } from "../services";

export async function loadClosures(services: Services): Promise<Closures> {
    const closures = await services.db.selectFrom("closures").select("date").execute();
    return new Set(closures.map(({ date }) => date));
}
