// The records of an outgoing NACHA file: 94 characters each, in blocks of ten.

import Big from "big.js";
import { type Day } from "../../../rules/days";
import { type Dollars, least, sum, toDollars, ZERO } from "../../../rules/money";
import { formatEastern } from "../../clock";
import { type CompanySettings } from "../../settings";

export const RECORD_LENGTH = 94;
const RECORDS_PER_BLOCK = 10;
const LARGEST_ENTRY = "99999999.99";
export const FILE_IDS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789";

const BATCHES = {
    debit: {
        serviceClass: "225",
        entryClass: "WEB",
        description: "PURCHASE",
        checking: "27",
        savings: "37",
    },
    credit: {
        serviceClass: "220",
        entryClass: "PPD",
        description: "PAYMENT",
        checking: "22",
        savings: "32",
    },
    verification: {
        serviceClass: "220",
        entryClass: "PPD",
        description: "ACCTVERIFY",
        checking: "22",
        savings: "32",
    },
} as const;
export type BatchKind = keyof typeof BATCHES;

export interface Entry {
    routingNumber: string;
    accountNumber: string;
    accountType: "checking" | "savings";
    amount: Dollars;
    reference: string;
    name: string;
    isRecurring: boolean;
    traceNo: string;
}

export interface Batch {
    kind: BatchKind;
    number: number;
    effectiveOn: Day;
    entries: readonly Entry[];
}

export interface Totals {
    entryCount: number;
    routingHash: number;
    debits: Big;
    credits: Big;
}

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
    Ł: "L",
    Ø: "O",
    Đ: "D",
    Ð: "D",
    Þ: "TH",
    Æ: "AE",
    Œ: "OE",
    "’": "'",
};

function text(value: string, width: number): string {
    const ascii = value
        .normalize("NFKD")
        .toUpperCase()
        .replace(/\p{Mark}/gu, "")
        .replace(/[^ -~]/gu, (letter) => PLAIN_LETTERS[letter] ?? " ");
    return ascii.slice(0, width).padEnd(width);
}

function digits(value: number | string, width: number): string {
    const written = String(value).padStart(width, "0");
    if (written.length > width)
        throw new Error(`${value} does not fit ${width} digits of a bank file`);
    return written;
}

function cents(amount: Big | Dollars, width: number): string {
    return digits(new Big(amount).times(100).toFixed(0), width);
}

function companyId(company: CompanySettings): string {
    return `1${company.taxId.replace("-", "")}`;
}

function bankId(company: CompanySettings): string {
    return company.bank.routingNumber.slice(0, 8);
}

export function traceNumber(company: CompanySettings, sequence: string): string {
    return bankId(company) + digits(sequence, 7);
}

/** An entry holds just under $100,000,000, so the very largest payments take more than one. */
export function entryAmounts(amount: Dollars): Dollars[] {
    const first = least(amount, LARGEST_ENTRY);
    return first.eq(amount)
        ? [amount]
        : [toDollars(first), ...entryAmounts(toDollars(first.neg().plus(amount)))];
}

export function totalsOf({ kind, entries }: Batch): Totals {
    const total = sum(entries.map(({ amount }) => amount));
    return {
        entryCount: entries.length,
        routingHash: entries.reduce(
            (hash, entry) => hash + Number(entry.routingNumber.slice(0, 8)),
            0,
        ),
        debits: kind === "debit" ? total : ZERO,
        credits: kind === "debit" ? ZERO : total,
    };
}

export function grandTotals(batches: readonly Totals[]): Totals {
    return {
        entryCount: batches.reduce((count, batch) => count + batch.entryCount, 0),
        routingHash: batches.reduce((hash, batch) => hash + batch.routingHash, 0),
        debits: sum(batches.map(({ debits }) => debits)),
        credits: sum(batches.map(({ credits }) => credits)),
    };
}

function controlFigures({ routingHash, debits, credits }: Totals): string {
    return digits(routingHash % 1e10, 10) + cents(debits, 12) + cents(credits, 12);
}

export function fileHeader(company: CompanySettings, writtenAt: Date, fileId: string): string {
    return [
        `101 ${company.bank.routingNumber}`,
        companyId(company),
        formatEastern(writtenAt, "yyMMddHHmm"),
        `${fileId}094101`,
        text(company.bank.name, 23),
        text(company.name, 23),
        text("", 8),
    ].join("");
}

function entryRecord(kind: BatchKind, entry: Entry): string {
    const paymentType = entry.isRecurring ? "R" : "S";
    return [
        `6${BATCHES[kind][entry.accountType]}`,
        entry.routingNumber,
        text(entry.accountNumber, 17),
        cents(entry.amount, 10),
        text(entry.reference, 15),
        // The name may not be blank, as one in another script would be.
        text(text(entry.name, 22).trim() || "SHAREHOLDER", 22),
        text(kind === "debit" ? paymentType : "", 2),
        `0${entry.traceNo}`,
    ].join("");
}

export function batchRecords(company: CompanySettings, batch: Batch): string[] {
    const { serviceClass, entryClass, description } = BATCHES[batch.kind];
    const ending = bankId(company) + digits(batch.number, 7);
    const header = [
        `5${serviceClass}`,
        text(company.name, 16),
        text("", 20),
        companyId(company),
        entryClass,
        text(description, 16),
        batch.effectiveOn.slice(2).replaceAll("-", ""),
        `   1${ending}`,
    ];
    const control = [
        `8${serviceClass}`,
        digits(batch.entries.length, 6),
        controlFigures(totalsOf(batch)),
        text(companyId(company), 35),
        ending,
    ];
    return [
        header.join(""),
        ...batch.entries.map((entry) => entryRecord(batch.kind, entry)),
        control.join(""),
    ];
}

/** The file control, and the lines of nines that fill its block. */
export function fileEnding(batches: readonly Totals[]): string[] {
    const totals = grandTotals(batches);
    const recordCount = 2 + 2 * batches.length + totals.entryCount;
    const blockCount = Math.ceil(recordCount / RECORDS_PER_BLOCK);
    const control = `9${digits(batches.length, 6)}${digits(blockCount, 6)}${digits(totals.entryCount, 8)}${controlFigures(totals)}`;
    const filler = Array<string>(blockCount * RECORDS_PER_BLOCK - recordCount).fill(
        "9".repeat(RECORD_LENGTH),
    );
    return [text(control, RECORD_LENGTH), ...filler];
}
