// The work that comes due with time. Each chore finds for itself what is due by the handed-in clock,
// so it does not matter how often it runs, from how many workers, or how long none ran.

import { purgeExpired } from "../access/purge";
import { today } from "../clock";
import { issueDueDocuments } from "../documents/issue";
import { purgeRequestCounts } from "../http/limitRequests";
import { deliverWaiting } from "../messages/deliver";
import { reverseUnfundedPurchases } from "../payments/unfunded";
import { runTodaysPlans } from "../plans/runPlans";
import { type Services } from "../services";

export const CHORES: Record<string, (services: Services) => Promise<unknown>> = {
    runPlans: runTodaysPlans,
    issueDocuments: (services) => issueDueDocuments(services, today(services.clock)),
    reverseUnfundedPurchases,
    deliverWaiting,
    purgeExpired,
    purgeRequestCounts,
};
