import { keyBy, mustGet } from "../../rules/collections";
import { listFunds } from "../funds/funds";
import { type Services } from "../services";

export type FundNames = (fundId: string) => string;

export async function loadFundNames(services: Services): Promise<FundNames> {
    const funds = keyBy(await listFunds(services), (fund) => fund.id);
    return (fundId) => mustGet(funds, fundId).name;
}
