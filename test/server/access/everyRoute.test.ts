// Walks the routes that the server really mounts. A new route fails here until it is listed: in
// OPEN_ROUTES if it needs no sign-in, or in `requestsWith` if its schemas take an id.

import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { codeSentTo, confirmed } from "../../support/codes";
import { givenFund, givenShareholder, signInAs } from "../../support/fixtures";
import { closeDay, openAccountFor, sendOrder } from "../../support/trading";
import { openWorld } from "../../support/world";

const OPEN_ROUTES = [
    "GET /health",
    "GET /company",
    "POST /auth/login",
    "POST /auth/verify-code",
    "POST /auth/resend-code",
    "POST /auth/unlock",
    "POST /auth/enroll",
    "POST /auth/forgot",
    "POST /auth/reset",
];
const PLAN = { kind: "aip", amount: "100", frequency: "monthly", startDate: "2027-03-01" };

const routes = [];
let world, fund, otherFund, caller, stranger;

/** For each route, good requests that between them use every id it takes. */
function requestsWith({ accountId, toAccountId, bankLinkId, challengeId, ...ids }, code) {
    const fundId = fund.id;
    const clientId = randomUUID();
    const proof = { challengeId, code };
    const account = { params: { id: accountId } };
    const holding = { params: { id: accountId, fundId } };
    const bank = {
        bankName: "Harbor",
        routingNumber: "012345672",
        accountNumber: "7310",
        accountType: "savings",
    };
    const opening = { registration: "individual", fundId, amount: "1000", bankLinkId };
    const orders = [
        { type: "buy", bankLinkId },
        { type: "sell", bankLinkId },
        { type: "exchange", toFundId: otherFund.id, toAccountId },
    ].map((order) => ({
        body: { ...order, accountId, fundId, amount: "1000", clientId: randomUUID() },
    }));

    return {
        "DELETE /devices/:id": [{ params: { id: ids.deviceId } }],
        "PATCH /profile": [{ body: { email: "new@example.com", ...proof } }],
        "POST /profile/verify-mobile": [{ body: proof }],
        "POST /bank-links": [{ body: { ...bank, ...proof } }],
        "POST /bank-links/:id/verify": [
            { params: { id: bankLinkId }, body: { first: "0.01", second: "0.02" } },
        ],
        "POST /bank-links/:id/remove": [
            { params: { id: bankLinkId }, body: proof },
            { params: { id: bankLinkId }, body: { movePlansTo: bankLinkId } },
        ],
        "POST /audit-events/:id/dispute": [{ params: { id: ids.eventId } }],
        "POST /accounts/review": [{ body: opening }],
        "POST /accounts": [{ body: { ...opening, clientId, consent: true } }],
        "POST /orders/review": orders,
        "POST /orders": orders,
        "GET /orders": [{ querystring: { accountId } }, { querystring: { planId: ids.planId } }],
        "GET /orders/:id": [{ params: { id: ids.orderId } }],
        "POST /orders/:id/cancel": [{ params: { id: ids.orderId } }],
        "POST /plans": [{ body: { ...PLAN, accountId, fundId, bankLinkId } }],
        "PATCH /plans/:id": [{ params: { id: ids.planId }, body: { accountId, bankLinkId } }],
        "DELETE /plans/:id": [{ params: { id: ids.planId } }],
        "GET /beneficiaries": [{ querystring: { accountId } }],
        "PUT /beneficiaries": [{ body: { accountId, items: [] } }],
        "GET /accounts/:id/transactions": [account],
        "GET /accounts/:id/holdings/:fundId": [holding],
        "PATCH /accounts/:id/holdings/:fundId": [{ ...holding, body: { payout: "cash" } }],
        "GET /accounts/:id/gains": [account],
        "GET /accounts/:id/performance": [account],
        "GET /accounts/:id/export": [{ ...account, querystring: { format: "csv" } }],
        "GET /documents": [{ querystring: { accountId } }],
        "GET /documents/:id/file": [{ params: { id: ids.documentId } }],
    };
}

/** Gives a shareholder with two accounts one of everything else, and returns the ids. */
async function belongingsOf(owner) {
    const items = async (path) => (await owner.get(path)).body.items;
    const { bankLinkId } = owner;
    const [accountId, toAccountId] = (await items("/accounts")).map(({ id }) => id);
    const holding = { accountId, fundId: fund.id };
    await signInAs(world, owner.id);
    await confirmed(world, owner.mobile, (proof) =>
        owner.patch("/profile", { mobile: "+12025550100", ...proof }),
    );
    return {
        accountId,
        toAccountId,
        bankLinkId,
        orderId: (await sendOrder(owner, { ...holding, type: "buy", amount: "50" })).body.id,
        planId: (await owner.post("/plans", { ...holding, ...PLAN, bankLinkId })).body.id,
        challengeId: (await owner.patch("/profile", { email: "other@example.com" })).body
            .challengeId,
        deviceId: (await items("/devices")).find(({ current }) => !current).id,
        eventId: (await items("/audit-events"))[0].id,
        documentId: (await items("/documents"))[0].id,
    };
}

beforeAll(async () => {
    world = await openWorld();
    world.server.addHook("onRoute", ({ method, routePath, schema = {} }) => {
        if (method !== "HEAD")
            routes.push({ name: `${method} ${routePath}`, method, routePath, schema });
    });
    [fund, otherFund] = [await givenFund(world, "GROW"), await givenFund(world, "BOND")];
    [caller, stranger] = [await givenShareholder(world), await givenShareholder(world)];
    for (const owner of [caller, caller, stranger, stranger])
        await openAccountFor(owner, fund, "5000");
    await closeDay(world, "2027-01-04", { GROW: "25.00" });
    for (const owner of [caller, stranger]) owner.ids = await belongingsOf(owner);
    return () => world.stop();
});

function idNames(schema = z.object({})) {
    const described = z.toJSONSchema(schema, { io: "input" });
    return (described.anyOf ?? [described])
        .flatMap(({ properties = {} }) => Object.entries(properties))
        .filter(([, shape]) => JSON.stringify(shape).includes('"uuid"'))
        .map(([name]) => name);
}

/** Where a route takes an id. Funds belong to no one. */
function idFields({ routePath, schema }) {
    const names = {
        params: routePath.replace("/funds/:id", "").match(/(?<=:)\w+/g) ?? [],
        querystring: idNames(schema.querystring),
        body: idNames(schema.body),
    };
    return Object.entries(names)
        .flatMap(([part, fields]) => fields.map((field) => ({ part, field })))
        .filter(({ field }) => !/fundId$/i.test(field));
}

function send({ method, routePath }, { params, querystring, body }) {
    const path = routePath.replace(/:(\w+)/g, (_, name) => params[name]);
    return caller[method.toLowerCase()](`${path}?${new URLSearchParams(querystring)}`, body);
}

test("only the listed routes answer without a sign-in", async () => {
    const open = [];
    for (const { name, method, routePath } of routes) {
        const { status } = await world.call(method, routePath.replace(/:\w+/g, randomUUID()));
        if (status !== 401) open.push(name);
    }
    expect(new Set(open)).toEqual(new Set(OPEN_ROUTES));
});

test("no list holds anything of another user’s", async () => {
    const accounts = (await stranger.get("/accounts")).body.items;
    const theirs = [
        stranger.id,
        ...Object.values(stranger.ids),
        ...accounts.map(({ accountNo }) => accountNo),
    ];
    const required = {
        "GET /export": { format: "csv" },
        "GET /beneficiaries": { accountId: caller.ids.accountId },
    };

    for (const route of routes.filter(({ name }) => /^GET [^:]+$/.test(name))) {
        const { status, raw } = await send(route, { querystring: required[route.name] });
        expect
            .soft([status, theirs.filter((id) => raw.includes(id))], route.name)
            .toEqual([200, []]);
    }
});

test("another user’s id in a path, query or body is a 404, just like an id that is no one’s", async () => {
    const requests = requestsWith(caller.ids, await codeSentTo(world, caller.mobile));
    const strangersId = new Map(
        Object.entries(caller.ids).map(([kind, id]) => [id, stranger.ids[kind]]),
    );

    for (const route of routes.filter(({ name }) => !OPEN_ROUTES.includes(name))) {
        const good = requests[route.name] ?? [];
        const fields = idFields(route);
        expect
            .soft(fields.length > 0, `${route.name} takes ids just if it is listed`)
            .toBe(good.length > 0);

        for (const { part, field } of fields) {
            const place = `${route.name} ${part}.${field}`;
            const using = good.filter((request) => request[part]?.[field]);
            expect.soft(using, `${place} needs a request`).not.toEqual([]);
            for (const request of using) {
                const sendWith = (id) =>
                    send(route, { ...request, [part]: { ...request[part], [field]: id } });
                const theirs = await sendWith(strangersId.get(request[part][field]));
                const noOnes = await sendWith(randomUUID());
                expect.soft([theirs.status, theirs.body], place).toEqual([404, noOnes.body]);
            }
        }
        // With the caller's own ids the same requests get through, so the id alone caused the 404.
        for (const request of good) {
            expect.soft([200, 201, 422], route.name).toContain((await send(route, request)).status);
        }
    }
});
