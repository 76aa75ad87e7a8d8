import { Readable } from "node:stream";
import { z } from "zod";
import { formatCount } from "../../../rules/format";
import { DISPUTE_ITEM } from "../../../server/alerts/dispute";
import { preview } from "../../../server/db/transaction";
import {
    type BankFile,
    bankFileText,
    findBankFile,
    listBankFiles,
    markCollected,
} from "../../../server/payments/bankFiles";
import { type ReadNotice, readReturns } from "../../../server/payments/returns";
import {
    listStaffItems,
    payStaffItem,
    resolveStaffItem,
    type StaffItem,
} from "../../../server/payments/staffItems";
import { writeBankFile } from "../../../server/payments/writeBankFile";
import { notFound } from "../../../server/refusals";
import { type Services } from "../../../server/services";
import { paymentQueue } from "../../../server/staff/paymentQueue";
import { carried, readFields, readId } from "../http/forms";
import { pageAfter } from "../http/pageAfter";
import { type Call, type ConsoleRoute } from "../http/route";
import { loadOwner } from "../shareholders/owner";
import BankPage from "./BankPage";
import ItemPage from "./ItemPage";
import ReturnsPage from "./ReturnsPage";

const FILES_PER_PAGE = 8;

/** A “This wasn’t me” report is an item too, but is cleared on its shareholder's page. */
async function listBankItems(services: Services, id?: string): Promise<StaffItem[]> {
    return (await listStaffItems(services, id)).filter(({ kind }) => kind !== DISPUTE_ITEM);
}

async function findItem({ services, input }: Call): Promise<StaffItem> {
    const [item = notFound("open item")] = await listBankItems(
        services,
        readId(input.id, "open item"),
    );
    return item;
}

async function* handOver({ services, by }: Call, file: BankFile): AsyncGenerator<string> {
    yield* bankFileText(services, file);
    await markCollected(services, file, by(file.collectedAt ? "Another copy" : "Daily bank file"));
}

function describeReading(notices: readonly ReadNotice[]): string {
    const fresh = notices.filter(({ outcome }) => outcome !== "already_read");
    const reversed = fresh.filter(({ outcome }) => outcome === "reversed").length;
    return `The returns are read: ${formatCount(reversed, "purchase")} reversed, and ${formatCount(fresh.length - reversed, "item")} to follow up.`;
}

const filesRoute: ConsoleRoute = {
    path: "/bank-files",
    config: { takesFiles: true },
    async draw({ services, input }) {
        const [queue, files, items] = await Promise.all([
            paymentQueue(services),
            listBankFiles(services),
            listBankItems(services),
        ]);
        const uncollected = files.find(({ collectedAt }) => !collectedAt);
        const earlier = pageAfter(
            files.filter((file) => file !== uncollected),
            input.cursor,
            FILES_PER_PAGE,
        );
        return <BankPage queue={queue} uncollected={uncollected} files={earlier} items={items} />;
    },
    actions: {
        async write({ services, by }) {
            const file = await writeBankFile(services, by("Daily bank file"));
            return { notice: file ? `File ${file.fileNo} is written.` : "No payments are due." };
        },
        async download(call) {
            const { subject } = readFields(call.input, {
                subject: z.coerce.number().pipe(z.int32()),
            });
            const file = await findBankFile(call.services, subject);
            return {
                fileName: `fourbell-${file.writtenOn}-${file.fileNo}.ach`,
                content: Readable.from(handOver(call, file)),
            };
        },
        async upload({ services, input, upload, by }) {
            const file = upload();
            const read = (books: Services): Promise<ReadNotice[]> =>
                readReturns(books, file, by("Returns from the bank"));
            if (input.choice === "confirm")
                return { notice: describeReading(await read(services)) };
            return (
                <ReturnsPage
                    fileName={file.name}
                    notices={await preview(services, read)}
                    fields={await carried(file)}
                />
            );
        },
    },
};

const itemRoute: ConsoleRoute = {
    path: "/bank-files/items/:id",
    async draw(call) {
        const item = await findItem(call);
        return (
            <ItemPage
                item={item}
                owner={item.userId ? await loadOwner(call.services, item.userId) : undefined}
            />
        );
    },
    actions: {
        async settle(call) {
            const { services, input, by } = call;
            const { id } = await findItem(call);
            if (input.choice === "pay") {
                const { bankLinkId } = readFields(input, { bankLinkId: z.uuid("Choose a bank.") });
                await payStaffItem(services, { id, bankLinkId }, by());
                return {
                    notice: "The payment will go in the next bank file.",
                    goTo: "/bank-files",
                };
            }
            await resolveStaffItem(services, id, by());
            return { notice: "The item is marked as dealt with.", goTo: "/bank-files" };
        },
    },
};

export const bankRoutes = [filesRoute, itemRoute];
