// What shareholders agree to. The app shows these texts and the server stores the version and the
// time of each agreement, so any change of wording needs a new version.

export type ConsentKind =
    "account_opening" | "plan_debits" | "edelivery_statements" | "edelivery_tax";

export interface ConsentText {
    version: string;
    title: string;
    paragraphs: readonly string[];
    /** The sentence beside the checkbox or button. */
    agreement: string;
}

export const AGREEMENT_NEEDED = "Agree to the terms to open the account.";

const EDELIVERY_TERMS = [
    "You can ask us for a paper copy at any time, free, by contacting support. Asking does not withdraw this consent.",
    "To withdraw, turn the switch off in Documents & Delivery. That applies to documents issued afterward, and we confirm it in writing. Electronic delivery also stops if your online access ends.",
    "Keep your e-mail address up to date in Profile, since that is where notices go.",
    "You need this app or a current web browser, an e-mail account, and a way to open PDF files and print or save them.",
];

export const CONSENTS: Record<ConsentKind, ConsentText> = {
    account_opening: {
        version: "2027-01",
        title: "Account agreement",
        paragraphs: [
            "I am of legal age and have had the chance to read the fund’s prospectus. I understand that fund shares are not bank deposits, are not insured, and may lose value.",
            "The details I have given, including each owner’s taxpayer number, are correct. Federal law requires the fund to obtain, verify and record the identity of everyone who opens an account.",
            "I authorize the fund to carry out this account’s first order, and to debit or credit the bank account I name for each order that I place.",
            "I agree to sign electronically, and that this has the same effect as signing on paper.",
        ],
        agreement: "I have read and accept the account agreement, and I sign it electronically.",
    },
    plan_debits: {
        version: "2027-01",
        title: "Authorization for recurring debits",
        paragraphs: [
            "I authorize the fund to debit the bank account I chose for this plan’s amount, on or shortly after each scheduled date, until I pause or delete the plan.",
            "I can change, pause or delete the plan in Fourbell at any time, and cancel a run until its day’s cutoff. I can also stop a debit by telling my bank at least three business days ahead.",
            "If my bank returns a debit, the purchase is reversed and the plan is paused.",
        ],
        agreement: "By saving this plan, I authorize these recurring debits.",
    },
    edelivery_statements: {
        version: "2027-01",
        title: "Electronic delivery of statements",
        paragraphs: [
            "We will post statements and confirmations for all your accounts here and send you an e-mail when each is ready, in place of paper, until you withdraw. Without your consent they come by mail.",
            ...EDELIVERY_TERMS,
        ],
        agreement: "I can open PDF files, and I agree to receive statements electronically.",
    },
    edelivery_tax: {
        version: "2027-01",
        title: "Electronic delivery of tax forms",
        paragraphs: [
            "We will post every year’s tax forms for all your accounts here and send you an e-mail when each is ready, in place of paper, until you withdraw. Without your consent they come by mail.",
            ...EDELIVERY_TERMS,
            "Each form stays here at least through October 15 of the year it is issued. You may need to print it and attach it to a tax return.",
        ],
        agreement: "I can open PDF files, and I agree to receive tax forms electronically.",
    },
};
