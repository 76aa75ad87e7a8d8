import Big from "big.js";
import { type Dollars, sum, toDollars } from "../money";
import { type Gain } from "./book";
import { type Term } from "./holdingPeriod";

type GainFigures = Pick<Gain, "term" | "proceeds" | "basis" | "washDisallowed">;

interface GainTotals {
    proceeds: Dollars;
    basis: Dollars;
    washDisallowed: Dollars;
    shortTerm: Dollars;
    longTerm: Dollars;
}

/** The gain that counts for tax: negative for a loss, less whatever a wash sale disallowed. */
export function allowedGain(gain: Omit<GainFigures, "term">): Dollars {
    return toDollars(new Big(gain.proceeds).minus(gain.basis).plus(gain.washDisallowed));
}

export function totalGains(gains: readonly GainFigures[]): GainTotals {
    const totalOfTerm = (term: Term): Dollars =>
        toDollars(sum(gains.filter((gain) => gain.term === term).map(allowedGain)));
    return {
        proceeds: toDollars(sum(gains.map((gain) => gain.proceeds))),
        basis: toDollars(sum(gains.map((gain) => gain.basis))),
        washDisallowed: toDollars(sum(gains.map((gain) => gain.washDisallowed))),
        shortTerm: totalOfTerm("short"),
        longTerm: totalOfTerm("long"),
    };
}
