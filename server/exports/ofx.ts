// An OFX investment statement for each account: its transactions, then what it holds today.

import { type HistoryFilter } from "../../contract/history";
import { type Day, laterOf } from "../../rules/days";
import { today } from "../clock";
import { type Scope, accountsInScope } from "../history/scope";
import { type FundLookup, type FundSummary, loadFundLookup } from "../holdings/fundLookup";
import { type PastHolding, holdingsOn } from "../performance/valuation";
import { type Services } from "../services";
import { historyPages } from "./historyPages";
import {
    type Elements,
    OFX_HEADER,
    closing,
    markup,
    ofxDay,
    opening,
    securityId,
} from "./ofxMarkup";
import { ofxTransaction } from "./ofxTransactions";

const SUCCESS = { CODE: "0", SEVERITY: "INFO" };
const LONGEST_BROKER_ID = 22;

function position(holding: PastHolding, fund: FundSummary, asOf: Day): Elements {
    return {
        INVPOS: {
            SECID: securityId(fund.ticker),
            HELDINACCT: "CASH",
            POSTYPE: "LONG",
            UNITS: holding.shares,
            UNITPRICE: holding.nav,
            MKTVAL: holding.value,
            DTPRICEASOF: ofxDay(fund.navDate ?? asOf),
        },
    };
}

function security({ name, ticker }: FundSummary): Elements {
    return {
        SECINFO: { SECID: securityId(ticker), SECNAME: name, TICKER: ticker },
        MFTYPE: "OPENEND",
    };
}

async function* transactionsAndPositions(
    services: Services,
    scope: Required<Scope>,
    filter: HistoryFilter,
    fundOf: FundLookup,
): AsyncGenerator<string> {
    const asOf = today(services.clock);
    const lastDay = filter.to ?? laterOf(asOf, filter.from ?? asOf);
    const first = await services.db
        .selectFrom("transactions")
        .select("date")
        .where("accountId", "=", scope.accountId)
        .where("date", "<=", lastDay)
        .orderBy("date")
        .limit(1)
        .executeTakeFirst();
    const firstDay = filter.from ?? first?.date ?? lastDay;

    yield opening("INVTRANLIST", { DTSTART: ofxDay(firstDay), DTEND: ofxDay(lastDay) });
    for await (const page of historyPages(services, scope, filter)) {
        yield page
            .map((entry) => markup(ofxTransaction(entry, fundOf(entry.fundId).ticker)))
            .join("");
    }
    yield closing("INVTRANLIST");

    const holdings = await holdingsOn(services, [scope.accountId], asOf);
    const positions = holdings.map((holding) => position(holding, fundOf(holding.fundId), asOf));
    if (positions.length > 0) yield markup({ INVPOSLIST: { POSMF: positions } });
}

async function* statements(
    services: Services,
    scope: Scope,
    filter: HistoryFilter,
    fundOf: FundLookup,
): AsyncGenerator<string> {
    const accounts = await accountsInScope(services, scope);
    if (accounts.length === 0) return;
    const brokerId = new URL(services.company.appUrl).hostname.slice(-LONGEST_BROKER_ID);
    yield opening("INVSTMTMSGSRSV1");
    for (const { id, accountNo } of accounts) {
        yield opening("INVSTMTTRNRS", { TRNUID: "0", STATUS: SUCCESS });
        yield opening("INVSTMTRS", {
            DTASOF: ofxDay(today(services.clock)),
            CURDEF: "USD",
            INVACCTFROM: { BROKERID: brokerId, ACCTID: accountNo },
        });
        yield* transactionsAndPositions(services, { ...scope, accountId: id }, filter, fundOf);
        yield closing("INVSTMTRS", "INVSTMTTRNRS");
    }
    yield closing("INVSTMTMSGSRSV1");
}

export async function* ofxText(
    services: Services,
    scope: Scope,
    filter: HistoryFilter,
): AsyncGenerator<string> {
    const fundOf = await loadFundLookup(services);
    const mentioned = new Set<string>();
    const signOn = { STATUS: SUCCESS, DTSERVER: ofxDay(today(services.clock)), LANGUAGE: "ENG" };

    yield OFX_HEADER + opening("OFX", { SIGNONMSGSRSV1: { SONRS: signOn } });
    yield* statements(services, scope, filter, (fundId) => {
        mentioned.add(fundId);
        return fundOf(fundId);
    });
    const securities = [...mentioned].map((fundId) => security(fundOf(fundId)));
    if (securities.length > 0)
        yield markup({ SECLISTMSGSRSV1: { SECLIST: { MFINFO: securities } } });
    yield closing("OFX");
}
