import { type ReactElement } from "react";
import { type Day } from "../../rules/days";
import { formatDay, formatDollars, masked } from "../../rules/format";
import { SAMPLE_SHAREHOLDERS, type SampleStaff, TEST_PASSWORD } from "../sample/logins";
import { type InboxMessage } from "../standIns/inbox";
import Table from "./Table";

export interface Deposits {
    owner: string;
    bankName: string;
    last4: string;
    amounts: string[];
}

interface DevPageProps {
    appUrl: string;
    consoleUrl: string;
    now: string;
    lastClosed: Day | undefined;
    staff: (SampleStaff & { code: string })[];
    deposits: Deposits[];
    messages: InboxMessage[];
}

export default function DevPage({
    appUrl,
    consoleUrl,
    now,
    lastClosed,
    staff,
    deposits,
    messages,
}: DevPageProps): ReactElement {
    return (
        <html lang="en">
            <head>
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <title>Fourbell dev</title>
                <link rel="icon" href="data:," />
                <style>{STYLES}</style>
            </head>
            <body>
                <main>
                    <h1>Fourbell dev</h1>
                    <section>
                        <h2>{now}</h2>
                        <p>
                            {lastClosed
                                ? `Closed through ${formatDay(lastClosed)}.`
                                : "No day is closed yet."}{" "}
                            Open <a href={appUrl}>the app</a> or{" "}
                            <a href={consoleUrl}>the staff console</a>.
                        </p>
                        <form method="post">
                            <button formAction="/dev/close-day">Close the day</button>
                            <button formAction="/dev/next-tuesday">
                                Go to next Tuesday at 4:05 pm
                            </button>
                            <button formAction="/dev/reset" className="caution">
                                Reset the sample data
                            </button>
                        </form>
                        <form method="post" action="/dev/live-until">
                            <label>
                                Close every day until <input type="date" name="day" required />
                            </label>
                            <button>Go</button>
                        </form>
                    </section>
                    <section>
                        <h2>Test logins</h2>
                        <p>
                            Every password is <code>{TEST_PASSWORD}</code>.
                        </p>
                        <Table
                            headings={["App user ID", "Tax ID ends", "Who"]}
                            rows={SAMPLE_SHAREHOLDERS.map(({ loginId, taxId, about }) => [
                                loginId,
                                taxId.slice(-4),
                                about,
                            ])}
                        />
                        <Table
                            headings={["Console login", "Role", "Authenticator code"]}
                            rows={staff.map(({ loginId, role, code }) => [loginId, role, code])}
                        />
                    </section>
                    <section>
                        <h2>Small deposits, as the bank would show them</h2>
                        <Table
                            headings={["Owner", "Bank", "Deposits"]}
                            rows={deposits.map(({ owner, bankName, last4, amounts }) => [
                                owner,
                                `${bankName} ${masked(last4)}`,
                                amounts.map(formatDollars).join(" and "),
                            ])}
                        />
                    </section>
                    <section>
                        <h2>Texts and mail</h2>
                        <p>
                            <a href="/dev">Look again</a>
                        </p>
                        <Table
                            headings={["To", "Message"]}
                            rows={messages.map(({ to, subject, body }) => [
                                to,
                                subject ? `${subject}\n\n${body}` : body,
                            ])}
                        />
                    </section>
                </main>
            </body>
        </html>
    );
}

const STYLES = `
    :root { color-scheme: light dark; font: 0.9375rem/1.5 system-ui, sans-serif }
    body { margin: 0; background: light-dark(#F9FAFB, #0F172A); color: light-dark(#111827, #F8FAFC) }
    main { overflow-wrap: anywhere; max-width: 54rem; margin: auto; padding: 20px }
    section { margin: 12px 0; padding: 16px; border-radius: 16px; background: light-dark(#FFF, #1E293B) }
    h2 { margin: 0; font-size: 1.125rem }
    a { color: light-dark(#4A4DEF, #9A9CF6) }
    form { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin-top: 12px }
    button, input { min-height: 44px; padding: 0 16px; border-radius: 12px; font: inherit }
    input { border: 1px solid #8892A4 }
    button { border: 0; background: #5B5EF0; color: #FFF; font-weight: 600; cursor: pointer }
    .caution { background: #F59E0B; color: #111827 }
    table { width: 100%; margin-top: 12px; border-collapse: collapse }
    th, td { padding: 8px 16px 8px 0; text-align: left; vertical-align: top; white-space: pre-wrap }
    th { min-width: 7em }
th:first-child { width: 12em }

tbody tr { border-top: 1px solid light-dark(#E5E7EB, #334155) }
label, input { max-width: 100%; box-sizing: border-box }
@media (width < 36rem) {
    thead { display: none }
    tr { display: block; padding: 6px 0 }
    table, tbody, td { display: block }
    td { padding: 2px 0 }
    td::before { content: attr(data-heading) ": "; font-weight: 600 }
}
`;
