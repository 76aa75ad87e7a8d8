import type { List } from "../../../contract/common";
import type { Order } from "../../../contract/orders";
import { LIMITS } from "../../../rules/limits";
import type { Read } from "../../api/allOf";
import { useOrders } from "../../api/queries";

/** In one page, since a plan counts on all that is on its way to a holding. */
export function useOpenOrders(): Read<List<Order>> {
    return useOrders({ state: "open", limit: LIMITS.rowsPerPage });
}
