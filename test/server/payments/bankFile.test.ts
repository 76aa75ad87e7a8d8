import { text } from "node:stream/consumers";
import { describe, expect, it } from "vitest";
import { bankFileText } from "../../../server/payments/bankFiles";
import { entryAmounts } from "../../../server/payments/nacha/records";
import { reverseUnfundedPurchases } from "../../../server/payments/unfunded";
import { writeBankFile } from "../../../server/payments/writeBankFile";
import { sendBankFile } from "../../support/bank";
import { STAFF } from "../../support/world";
import { afterFirstPurchase } from "./purchased";

const sent = async (services) =>
    (await sendBankFile(services)).entries.map(({ code, cents }) => [code, cents]);

describe("a bank file", () => {
    it("follows the layout, keeps leading zeros and spells names in ASCII", async () => {
        const { services, order } = await afterFirstPurchase({ name: "Łucja Nguyễn-Dvořák" });
        const { content } = await sendBankFile(services);
        expect(content.split("\n")).toEqual([
            "101 01234567210000000042701041800A094101FIRST SAMPLE BANK      FOURBELL FUNDS                 ",
            "5225FOURBELL FUNDS                      1000000004WEBPURCHASE        270105   1012345670000001",
            `627012345672000420042        0000250000${order.orderNo}       LUCJA NGUYEN-DVORAK   S 0012345670000001`,
            "822500000100012345670000002500000000000000001000000004                         012345670000001",
            "9000001000001000000010001234567000000250000000000000000".padEnd(94),
            ...Array(5).fill("9".repeat(94)),
            "",
        ]);
    });

    it("holds each payment once, and is the same when asked for again", async () => {
        const { services } = await afterFirstPurchase();
        const [first, second] = await Promise.all([
            writeBankFile(services, STAFF),
            writeBankFile(services, STAFF),
        ]);
        expect(second.id).toBe(first.id);

        const { file, content } = await sendBankFile(services);
        expect(file.id).toBe(first.id);
        expect(await writeBankFile(services, STAFF)).toBeUndefined();
        expect(await text(bankFileText(services, file))).toBe(content);
    });

    it("splits a payment too large for one entry", () => {
        expect(entryAmounts("100000000.00")).toEqual(["99999999.99", "0.01"]);
    });

    it("moves no money for an owner who reported a stranger", async () => {
        const { services, owner } = await afterFirstPurchase();
        const [event] = (await owner.get("/audit-events")).body.items;
        await owner.post(`/audit-events/${event.id}/dispute`);
        expect(await sent(services)).toEqual([]);
    });

    it("does not debit an unverified bank, and the purchase is reversed after ten days", async () => {
        const { world, services, owner } = await afterFirstPurchase();
        await world.db.updateTable("bankLinks").set({ verified: false }).execute();
        expect(await sent(services)).toEqual([]);

        for (const [minute, totalValue] of [
            [-1, "2500.00"],
            [0, "0.00"],
        ]) {
            world.at("2027-01-14", 10, minute);
            await reverseUnfundedPurchases(services);
            expect((await owner.get("/accounts")).body.totalValue).toBe(totalValue);
        }
    });
});

describe("proceeds that depend on a debit", () => {
    it("wait until it was sent seven days ago, and review says so", async () => {
        const { world, services, owner, account, fund, trade } = await afterFirstPurchase();
        await sendBankFile(services);
        const sale = {
            accountId: account.id,
            fundId: fund.id,
            type: "sell",
            amount: "100",
            bankLinkId: owner.bankLinkId,
        };
        expect((await owner.post("/orders/review", sale)).body).toMatchObject({
            awaitsDebit: true,
            paymentDate: "2027-01-12",
        });

        await trade("2027-01-05", sale);
        world.at("2027-01-10", 23);
        expect(await sent(services)).toEqual([]);
        world.at("2027-01-11");
        expect(await sent(services)).toEqual([["22", 100_00]]);
    });

    it("wait after an exchange into another fund too", async () => {
        const { services, bond, trade } = await afterFirstPurchase();
        await sendBankFile(services);
        await trade("2027-01-05", { type: "exchange", toFundId: bond.id, allShares: true });
        await trade("2027-01-06", { type: "sell", fundId: bond.id, allShares: true });
        expect(await sent(services)).toEqual([]);
    });

    it("do not wait while cleared shares cover the sale", async () => {
        const { services, trade } = await afterFirstPurchase();
        await sendBankFile(services);
        await trade("2027-01-19", { type: "buy", amount: "500" });
        await trade("2027-01-20", { type: "sell", amount: "2500" });
        await trade("2027-01-21", { type: "sell", amount: "0.01" });
        expect(await sent(services)).toEqual([
            ["27", 500_00],
            ["22", 2500_00],
        ]);
    });
});
