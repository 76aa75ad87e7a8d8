// What the sample shareholders did, month by month. Every step is a real operation.

import { type Actor } from "./actor";

export const STORY_MONTHS = 37;

/** Steps by the month, counted from the start of the story. */
export type Story = Record<number, (owner: Actor) => Promise<unknown>>;

const SPOUSE = { fullName: "Daniel Vega", relationship: "Spouse", birthDate: "1980-09-02" };

export const INVESTOR_STORY: Story = {
    async 0(owner) {
        await owner.turnEverythingOn();
        await owner.open("individual", "FBTMX", "18000.00");
        await owner.open("ira", "FBBLX", "82000.00", { contribution: "rollover" });
    },
    async 1(owner) {
        await owner.trade("individual", "buy", "FBCBX", { amount: "18500.00" });
        await owner.plan("individual", "FBTMX", {
            kind: "aip",
            amount: "500.00",
            frequency: "monthly",
        });
    },
    async 2(owner) {
        await owner.plan("ira", "FBBLX", {
            kind: "aip",
            amount: "1500.00",
            frequency: "quarterly",
        });
        await owner.name("ira", [
            { ...SPOUSE, type: "primary", percent: 100 },
            {
                fullName: "Lucía Vega",
                relationship: "Child",
                birthDate: "2012-03-15",
                type: "contingent",
                percent: 50,
            },
            {
                fullName: "Mateo Vega",
                relationship: "Child",
                birthDate: "2015-07-30",
                type: "contingent",
                percent: 50,
            },
        ]);
    },
    14: (owner) =>
        owner.open("joint", "FBINX", "6000.00", {
            coOwner: { name: SPOUSE.fullName, birthDate: SPOUSE.birthDate, taxId: "123451009" },
        }),
    19: (owner) => owner.trade("individual", "sell", "FBTMX", { amount: "2400.00" }),
    26: (owner) => owner.trade("joint", "buy", "FBSGX", { shares: "10.0000" }),
    31: (owner) => owner.trade("individual", "buy", "FBTMX", { amount: "750.00" }),
    35: (owner) => owner.trade("individual", "sell", "FBCBX", { amount: "1200.00" }),
    36: (owner) => owner.exchange("individual", "FBCBX", "FBTMX", "3000.00"),
};

export const RETIREE_STORY: Story = {
    async 10(owner) {
        await owner.open("ira", "FBBLX", "265000.00", { contribution: "rollover" });
        await owner.open("individual", "FBDIX", "42000.00");
    },
    async 12(owner) {
        await owner.takeDividendsInCash("individual", "FBDIX");
        await owner.plan("ira", "FBBLX", { kind: "swp", amount: "800.00", frequency: "monthly" });
    },
};
