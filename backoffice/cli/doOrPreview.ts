import { preview } from "../../server/db/transaction";
import { type Services } from "../../server/services";
import { type Ops } from "./ops";

/** Does the work or, for a preview, does it and takes it back. */
export async function doOrPreview(
    ops: Ops,
    isPreview: boolean | undefined,
    work: (services: Services) => Promise<void>,
): Promise<void> {
    const services = await ops.open();
    if (!isPreview) return work(services);
    await preview(services, work);
    ops.say("That was a preview. Nothing was changed.");
}
