import { buffer } from "node:stream/consumers";
import { formatDay } from "../../../rules/format";
import { REGISTRATION_NAMES } from "../../../rules/terms";
import { easternDay } from "../../clock";
import { type Services } from "../../services";
import { type CompanySettings } from "../../settings";
import { type Form, kindOf, titleOf } from "../forms";
import { type Printable, loadPrintables } from "../printable";
import { type Fact, drawNotice } from "./blocks";
import { drawConfirmation } from "./confirmation";
import { drawContributionForm, drawWithdrawalForm } from "./iraForms";
import { drawLetterhead, finishPages } from "./letterhead";
import { type Pdf, createPdf } from "./paper";
import { drawStatement } from "./statement";
import { drawDividendForm, drawSaleForm } from "./taxableForms";

const SUBTITLES: Record<Form, string> = {
    confirm: "For your records",
    statement: "Your account this quarter",
    "1099-DIV": "Dividends and distributions",
    "1099-B": "Proceeds from broker transactions",
    "1099-R": "Retirement account distributions",
    "5498": "IRA contribution information",
};

function drawBody(pdf: Pdf, document: Printable): void {
    switch (document.form) {
        case "confirm":
            return drawConfirmation(pdf, document);
        case "statement":
            return drawStatement(pdf, document);
        case "1099-DIV":
            return drawDividendForm(pdf, document);
        case "1099-B":
            return drawSaleForm(pdf, document);
        case "1099-R":
            return drawWithdrawalForm(pdf, document);
        case "5498":
            return drawContributionForm(pdf, document);
    }
}

function accountFacts(document: Printable, company: CompanySettings): Fact[] {
    const facts: Fact[] = [
        ["Account number", document.accountNo],
        ["Registration", REGISTRATION_NAMES[document.registration]],
        ["Issued", formatDay(easternDay(document.createdAt))],
    ];
    if (kindOf(document.form) === "tax_form") {
        facts.push(["Your TIN", `XXX-XX-${document.taxIdLast4}`], ["Payer’s TIN", company.taxId]);
    }
    return facts;
}

function drawDocument(pdf: Pdf, document: Printable, company: CompanySettings): void {
    const title = `${titleOf(document)}${document.corrected ? " (corrected)" : ""}`;
    pdf.addPage();
    drawLetterhead(pdf, {
        company,
        title,
        subtitle: SUBTITLES[document.form],
        names: document.names,
        addressLines: document.addressLines,
        facts: accountFacts(document, company),
    });
    if (document.corrected) {
        drawNotice(pdf, "CORRECTED. Use this document in place of the one issued earlier.");
    }
    drawBody(pdf, document);
    finishPages(pdf, company, `${title} · Account ${document.accountNo}`);
}

/** One PDF in which each document starts a page and numbers its own. */
export async function drawDocuments(
    services: Services,
    ids: readonly string[],
    title: string,
): Promise<Buffer> {
    const documents = await loadPrintables(services, ids);
    const pdf = createPdf(title, services.clock.now());
    for (const document of documents) drawDocument(pdf, document, services.company);
    pdf.end();
    return buffer(pdf);
}
