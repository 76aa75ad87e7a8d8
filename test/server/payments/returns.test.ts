import { expect, it } from "vitest";
import { fileOf } from "../../../server/files/sourceFile";
import { proveBooks } from "../../../server/ledger/proof";
import { readNotices } from "../../../server/payments/nacha/notices";
import { readReturns } from "../../../server/payments/returns";
import {
    listStaffItems,
    payStaffItem,
    resolveStaffItem,
} from "../../../server/payments/staffItems";
import { returnsFile, sendBankFile } from "../../support/bank";
import { STAFF } from "../../support/world";
import { afterFirstPurchase } from "./purchased";

const outcomesOf = async (services, file) =>
    (await readReturns(services, file, STAFF)).map(({ outcome }) => outcome);

it("reverses the purchase behind a returned debit, once", async () => {
    const { services, owner } = await afterFirstPurchase();
    const [debit] = (await sendBankFile(services)).entries;
    const file = returnsFile([[debit, "R01"]]);

    expect(await outcomesOf(services, file)).toEqual(["reversed"]);
    expect(await outcomesOf(services, file)).toEqual(["already_read"]);
    expect((await owner.get("/accounts")).body.totalValue).toBe("0.00");
    const events = (await owner.get("/audit-events")).body.items;
    expect(events.filter(({ detail }) => detail.includes("insufficient funds"))).not.toEqual([]);
    expect((await proveBooks(services)).faults).toEqual([]);
});

it("lists a returned credit for staff, who can send it again", async () => {
    const { services, owner, trade } = await afterFirstPurchase();
    await sendBankFile(services);
    await trade("2027-01-19", { type: "sell", amount: "45.65" });
    const [credit] = (await sendBankFile(services)).entries;
    await readReturns(services, returnsFile([[credit, "R03"]]), STAFF);

    const [item] = await listStaffItems(services);
    expect(item).toMatchObject({
        amount: "45.65",
        isPayable: true,
        detail: expect.stringContaining("no such account"),
    });
    const payment = { id: item.id, bankLinkId: owner.bankLinkId };
    await payStaffItem(services, payment, STAFF);
    await expect(payStaffItem(services, payment, STAFF)).rejects.toThrow(/couldn’t find/);

    expect((await sendBankFile(services)).entries).toMatchObject([{ code: "22", cents: 45_65 }]);
    expect((await proveBooks(services)).faults).toEqual([]);
});

it("lists notices of change and entries that match no payment, and changes no books", async () => {
    const { services, owner } = await afterFirstPurchase();
    const [debit] = (await sendBankFile(services)).entries;
    const otherAmount = { ...debit, line: debit.line.replace("0000250000", "0000012354") };
    const file = returnsFile([
        [debit, "C01"],
        [otherAmount, "R97"],
    ]);

    expect(await outcomesOf(services, file)).toEqual(["bank_change", "unmatched"]);
    expect(await outcomesOf(services, file)).toEqual(["already_read", "already_read"]);
    expect((await owner.get("/accounts")).body.totalValue).toBe("2500.00");

    const [first, second] = await listStaffItems(services);
    await resolveStaffItem(services, first.id, STAFF);
    expect(await listStaffItems(services)).toEqual([second]);
});

it.each([
    ["date,nav\n", /line 1: This is not the header/],
    ["101 012345672\n5200\n", /line 2: The file ends before its control record/],
    ["101 012345672\n799R01012345670000001\n9000001\n", /line 2: This notice lacks its entry/],
])("refuses the broken file %j", async (content, message) => {
    await expect(readNotices(fileOf("returns.ach", content))).rejects.toThrow(message);
});
