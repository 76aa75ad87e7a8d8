import { useState } from "react";

export interface Signature {
    isSigned: boolean;
    /** How often the order was tried without it. */
    timesMissed: number;
    sign: (isSigned: boolean) => void;
    miss: () => void;
}

const UNSIGNED = { isSigned: false, timesMissed: 0 };

/** A signature holds only for the review that it was given on. */
export function useSignature(reviewed: object | undefined): Signature {
    const [given, setGiven] = useState({ reviewed, ...UNSIGNED });
    const { isSigned, timesMissed } = given.reviewed === reviewed ? given : UNSIGNED;

    return {
        isSigned,
        timesMissed,
        sign: (value) => setGiven({ reviewed, timesMissed, isSigned: value }),
        miss: () => setGiven({ reviewed, isSigned, timesMissed: timesMissed + 1 }),
    };
}
