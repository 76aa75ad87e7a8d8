import { type CompanySettings } from "../settings";

/** One curly quote or bullet would switch a text to UCS-2, and more than double its parts. */
export function textBody(detail: string): string {
    const plain = detail
        .replace(/••••\s/g, "x")
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/[−·]/g, "-");
    return `Fourbell: ${plain}`;
}

export function mailBody(company: CompanySettings, paragraphs: readonly string[]): string {
    const signature = [company.name, company.address, company.supportPhone].join("\n");
    return [...paragraphs, signature].join("\n\n");
}

export function alertMailBody(company: CompanySettings, detail: string): string {
    return mailBody(company, [
        detail,
        `If anything here looks wrong, call us at ${company.supportPhone}. If you think someone ` +
            "else is using your account, find this in Fourbell under Notifications (the bell) " +
            "and choose “This wasn’t me”.",
    ]);
}
