// The test logins. Every person here is invented.

import { type StaffRole } from "../../server/staff/roles";
import { type TestShareholder } from "../shareholders";

export const TEST_PASSWORD = "ring-the-bell-4";

export interface SampleShareholder extends TestShareholder {
    about: string;
}

function shareholder(
    number: number,
    loginId: string,
    name: string,
    birthDate: string,
    about: string,
): SampleShareholder {
    return {
        loginId,
        name,
        birthDate,
        about,
        password: TEST_PASSWORD,
        email: `${loginId}@example.com`,
        mobile: `+1608555011${number}`,
        taxId: `123-45-100${number}`,
    };
}

export const INVESTOR = shareholder(
    1,
    "mvega",
    "Marisol Vega",
    "1982-04-19",
    "three years of history, plans, 10 shares of Small Company Growth",
);
export const RETIREE = shareholder(
    2,
    "hlindqvist",
    "Harold Lindqvist",
    "1952-08-03",
    "a retiree with a withdrawal plan and a required distribution",
);
export const NEWCOMER = shareholder(
    3,
    "tokafor",
    "Tess Okafor",
    "1996-11-27",
    "a new user with a bank and no accounts",
);
export const SPARE = shareholder(
    4,
    "spare",
    "Sam Pare",
    "1975-02-08",
    "a spare login to lock or reset",
);

export const SAMPLE_SHAREHOLDERS = [INVESTOR, RETIREE, NEWCOMER, SPARE];

export interface SampleStaff {
    loginId: string;
    name: string;
    role: StaffRole;
    secret: string;
}

export const SAMPLE_STAFF: readonly SampleStaff[] = [
    {
        loginId: "admin",
        name: "Alma Reyes",
        role: "administrator",
        secret: "ADMINADMINADMINADMINADMINADMIN22",
    },
    {
        loginId: "clerk",
        name: "Colin Marsh",
        role: "operator",
        secret: "CLERKCLERKCLERKCLERKCLERKCLERK22",
    },
    {
        loginId: "viewer",
        name: "Vera Santos",
        role: "viewer",
        secret: "VIEWERVIEWERVIEWERVIEWERVIEWER22",
    },
];
