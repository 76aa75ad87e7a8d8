import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays } from "../../../rules/days";
import { formatDay } from "../../../rules/format";
import { fileOf } from "../../../server/files/sourceFile";
import { readDistributionFile } from "../../../server/funds/distributionFile";
import { readNavFile } from "../../../server/funds/navFile";
import { Refused } from "../../../server/refusals";

const services = { clock: { now: () => new Date("2027-01-07T12:00:00Z") } };

async function navsIn(content, ticker) {
    const entries = await readNavFile(services, fileOf("navs.csv", content), ticker);
    return entries.map(({ ticker, day, nav }) => [ticker, day, Number(nav)]);
}

describe("a NAV file", () => {
    const usDate = (day) => `${Number(day.slice(5, 7))}/${Number(day.slice(8))}/${day.slice(0, 4)}`;
    const saving = fc.record({
        separator: fc.constantFrom(",", ";", "\t", "|"),
        newline: fc.constantFrom("\n", "\r\n", "\r"),
        opening: fc.constantFrom([], ["Daily prices, all funds", ""]),
        mark: fc.constantFrom("", "\uFEFF"),
        quote: fc.constantFrom("", '"'),
        heading: fc.constantFrom(
            ["ticker", "date", "nav"],
            ["Symbol", "NAV Date", " Net Asset Value "],
        ),
        day: fc.constantFrom(
            String,
            usDate,
            (day) => `${day} 00:00:00-05:00`,
            (day) => formatDay(day).replace(",", ""),
        ),
        sign: fc.constantFrom("", "$"),
    });
    const rows = fc.array(
        fc.tuple(
            fc.constantFrom("GROW", "BOND"),
            fc.nat(9000).map((count) => addDays("2000-01-03", count)),
            fc.integer({ min: 1, max: 9_999_999 }).map((units) => units / 10_000),
        ),
        { minLength: 1 },
    );

    it("reads the same however a spreadsheet saved it", async () => {
        const property = fc.asyncProperty(rows, saving, async (navs, style) => {
            const line = (cells) =>
                cells.map((cell) => style.quote + cell + style.quote).join(style.separator);
            const body = navs.map(([ticker, day, nav]) =>
                line([ticker.toLowerCase(), style.day(day), style.sign + nav]),
            );
            const lines = [...style.opening, line(style.heading), ...body, line(["", "", ""]), ""];
            expect(await navsIn(style.mark + lines.join(style.newline))).toEqual(navs);
        });
        await fc.assert(property, { seed: 4 });
    });

    it("answers any text with rows or a refusal", async () => {
        const noise = fc
            .array(fc.constantFrom('"', ",", ";", "\n", "1", ".", "/", "2027-01-04", "\0", "é"))
            .map((parts) => parts.join(""));
        const property = fc.asyncProperty(noise, async (text) => {
            const outcome = await navsIn(`date,nav\n${text}`, "GROW").catch((error) => error);
            expect(Array.isArray(outcome) || outcome instanceof Refused).toBe(true);
        });
        await fc.assert(property, { seed: 4, numRuns: 300 });
    });

    it("takes Close, never Adj Close", async () => {
        const content = "Date,Open,Adj Close,Close\n2027-01-04,1,94.99,134.039993\n";
        expect(await navsIn(content, "grow")).toEqual([["GROW", "2027-01-04", 134.039993]]);
    });

    it("reads decimal commas", async () => {
        expect(await navsIn("date;nav\n1/4/27;1.024,53\n", "GROW")).toEqual([
            ["GROW", "2027-01-04", 1024.53],
        ]);
    });

    it.each([
        ["date,nav\n2027-01-04,24.53\n2027-01-05,n/a\n", /navs.csv, line 3: Check the NAV/],
        ["date,nav\n13/01/2027,24.53\n", /line 2: .*month first/],
        ["date,nav\n2027-01-04,24,53\n", /line 2: This row has more cells/],
        ["date;nav\n2027-01-04;1,024\n", /line 2: .*thousands or decimals/],
        ["date;nav\n2027-01-04;24,5\n2027-01-05;1.024\n", /line 3: .*unlike the numbers before/],
        ["date,adj close\n2027-01-04,24.53\n", /line 1: There is no NAV column/],
        ["date,nav,NAV\n2027-01-04,24.53,25\n", /Two columns/],
        ["ticker,date,nav\nBOND,2027-01-04,24.53\n", /for BOND, not GROW/],
        ['date,nav\n2027-01-04,"24.53\n', /never closed/],
        ["date,nav\n", /no rows/],
        ["", /is empty/],
    ])("names the cause in %j", async (content, message) => {
        await expect(navsIn(content, "GROW")).rejects.toThrow(message);
    });
});

describe("a distribution file", () => {
    const read = (content) => readDistributionFile(services, fileOf("paid.tsv", content), "GROW");
    const FUND_SITE =
        "Pay Date\tIncome Dividend Regular\tIncome Dividend Special\tCap. Gains Long-Term\tCap. Gains Short-Term\tReinvest NAV\n12/18/26\t12/21/26\t$0.17\t$0.238\t$1.7645\t$0.02\t$81.01\n";

    it("reads a fund site's table", async () => {
        expect(await read(`Ex-Date\t${FUND_SITE}`)).toMatchObject([
            {
                exDate: "2026-12-18",
                payDate: "2026-12-21",
                income: "0.408",
                shortGain: "0.02",
                longGain: "1.7645",
            },
        ]);
    });

    it("does not take a record date for the ex-date", async () => {
        await expect(read(`Record Date\t${FUND_SITE}`)).rejects.toThrow(/no ex-date column/);
    });

    it("pays on the ex-date unless told otherwise", async () => {
        expect(await read("Date,Dividends\n2026-12-18,0.75\n")).toMatchObject([
            { payDate: "2026-12-18", income: "0.75" },
        ]);
    });

    it("does not pass over gains of unknown term", async () => {
        await expect(read("Date,Dividends,Capital Gains\n2026-12-18,0.75,2\n")).rejects.toThrow(
            /“Capital Gains” could be/,
        );
    });
});
