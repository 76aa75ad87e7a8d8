// One shareholder's accounts on Thursday, January 7, 2027, at 2:12 pm Eastern.

import { valueOf } from "../../../../rules/money";

export const LOGIN_ID = "mvega";
export const PASSWORD = "ring-the-bell-4";
export const CODE = "246810";
export const DEPOSITS = ["0.12", "0.34"];

function fund(id, ticker, name, nav, status = "open") {
    return {
        id,
        ticker,
        name,
        nav,
        status,
        navDate: "2027-01-06",
        minInitial: "1000.00",
        minSubsequent: "50.00",
        category: "Diversified",
        objective: "Seeks long-term growth.",
        expenseRatio: "0.001400",
        prospectusUrl: null,
    };
}

const FUNDS = [
    fund("market", "FBTMX", "Total Market Index", "58.1200"),
    fund("bond", "FBCBX", "Core Bond", "10.4000"),
    fund("balanced", "FBBLX", "Balanced", "35.0000"),
    fund("small", "FBSCX", "Small Company Growth", "42.5000"),
    fund("frontier", "FBFRX", "Frontier Markets", "17.2500", "closed"),
];

function position(fundId, shares, costBasis) {
    const { name: fundName, ticker, nav, navDate } = FUNDS.find(({ id }) => id === fundId);
    const value = valueOf(shares, nav);
    return {
        fundId,
        fundName,
        ticker,
        nav,
        navDate,
        shares,
        value,
        costBasis,
        availableShares: shares,
        availableValue: value,
    };
}

export function account(id, accountNo, registration, positions, status = "active") {
    return { id, accountNo, registration, positions, status, coOwnerName: null };
}

export function transaction(details) {
    return {
        accountId: "individual",
        kind: "purchase",
        title: "Purchase",
        fundId: "market",
        fundName: "Total Market Index",
        shares: "8.6745",
        amount: "500.00",
        price: "57.6400",
        withheld: "0.00",
        orderId: null,
        orderNo: null,
        isPlanRun: false,
        correction: null,
        note: null,
        ...details,
    };
}

export function bankLink(details) {
    return { accountType: "checking", verified: true, triesLeft: 3, planCount: 0, ...details };
}

function document(id, kind, period, title) {
    return {
        id,
        kind,
        period,
        title,
        accountId: "individual",
        fileName: `${id}.pdf`,
        corrected: false,
        createdAt: "2027-01-05T15:00:00.000Z",
    };
}

const IN_BONDS = { fundId: "bond", fundName: "Core Bond", price: "10.0000" };

export function fixedData() {
    return {
        password: PASSWORD,
        failedLogins: 0,
        token: undefined,
        deviceToken: undefined,
        unlockSecret: undefined,
        company: {
            name: "Fourbell Funds",
            address: "1 Bell Square, Madison, WI 53703",
            supportPhone: "(800) 555-0144",
        },
        market: {
            now: "2027-01-07T19:12:00.000Z",
            today: "2027-01-07",
            tradeDate: "2027-01-07",
            cutoff: "2027-01-07T21:00:00.000Z",
            cutoffTime: "4:00 pm ET",
        },
        profile: {
            id: "marisol",
            loginId: LOGIN_ID,
            name: "Marisol Vega",
            birthDate: "1982-04-19",
            taxIdLast4: "1001",
            email: "mvega@example.com",
            mobile: "+16085550111",
            mobileVerified: true,
            address: {
                line1: "12 Alder Lane",
                line2: null,
                city: "Madison",
                state: "WI",
                zip: "53703",
            },
            disputed: false,
        },
        preferences: {
            edeliveryStatements: true,
            edeliveryTax: true,
            smsTransactions: true,
            smsMaintenance: false,
            smsProfile: true,
        },
        devices: [
            {
                id: "phone",
                label: "Marisol’s phone",
                trusted: true,
                current: true,
                lastSeen: "2027-01-07T19:00:00.000Z",
            },
            {
                id: "laptop",
                label: "Firefox on Windows",
                trusted: true,
                current: false,
                lastSeen: "2027-01-02T16:30:00.000Z",
            },
        ],
        auditEvents: [
            {
                id: "new-device",
                category: "security",
                detail: "A new device signed in: Firefox on Windows.",
                createdAt: "2027-01-02T16:30:00.000Z",
                smsSent: true,
            },
        ],
        bankLinks: [bankLink({ id: "prairie", bankName: "Prairie Credit Union", last4: "0042" })],
        funds: FUNDS.map((each) => ({ ...each })),
        accounts: [
            account("individual", "70004821", "individual", [
                position("market", "812.4410", "37818.20"),
                position("bond", "1502.0673", "15300.00"),
                position("small", "10.0000", "400.00"),
            ]),
            account("ira", "70007730", "ira", [position("balanced", "3470.1571", "98204.11")]),
        ],
        elections: { basisMethod: "average", payout: "reinvest" },
        transactions: [
            transaction({ id: "purchase", date: "2027-01-04", title: "Automatic purchase" }),
            transaction({
                id: "dividend",
                date: "2026-12-18",
                kind: "dividend",
                title: "Dividend reinvested",
                shares: "5.3890",
                amount: "53.89",
                ...IN_BONDS,
            }),
            transaction({
                id: "sale",
                date: "2026-11-16",
                kind: "redemption",
                title: "Sale",
                shares: "-120.0000",
                amount: "-1200.00",
                ...IN_BONDS,
            }),
        ],
        sales: [
            {
                date: "2026-11-16",
                fundId: "bond",
                fundName: "Core Bond",
                term: "long",
                shares: "120.0000",
                proceeds: "1200.00",
                basis: "1150.00",
                washDisallowed: "0.00",
                gain: "50.00",
            },
        ],
        performance: {
            openingValue: "0.00",
            value: "63265.57",
            netMoneyIn: "49500.00",
            earnings: "13765.57",
            periodReturn: 0.278,
            annualReturn: 0.084,
            points: [
                { date: "2024-01-08", value: "40000.00", netMoneyIn: "40000.00" },
                { date: "2025-07-01", value: "51200.00", netMoneyIn: "45000.00" },
                { date: "2027-01-06", value: "63265.57", netMoneyIn: "49500.00" },
            ],
        },
        iraStanding: {
            contributionYears: [
                { year: 2027, limit: "7500.00", used: "1500.00", remaining: "6000.00" },
                { year: 2026, limit: "7500.00", used: "6000.00", remaining: "1500.00" },
            ],
            isEarlyWithdrawal: true,
            requiredDistribution: null,
        },
        orders: [],
        plans: [],
        /** By account. */
        beneficiaries: {},
        documents: [
            document("statement", "statement", "2026-Q4", "Statement, fourth quarter 2026"),
            document("dividends", "tax_form", "2026", "Form 1099-DIV, 2026"),
        ],
    };
}
