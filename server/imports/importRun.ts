import { type Day, yearOf } from "../../rules/days";
import { today } from "../clock";
import { CHUNK_SIZE, type Progress } from "../db/batches";
import { FAULTS_SHOWN } from "../files/faults";
import { type SourceFile } from "../files/sourceFile";
import { readTable, type TableFormat } from "../files/table";
import { type Services } from "../services";

export interface ImportListeners {
    /** Hears every bad line; the refusal at the end lists only the first few. */
    onFault?: (fault: string) => void;
    onProgress?: Progress;
}

export interface Tally {
    added: number;
    alreadyImported: number;
}

/** What the steps of one import share. After the first fault they only read, to find the rest. */
export interface ImportRun {
    tx: Services;
    today: Day;
    faultCount: number;
    firstFaults: string[];
    addFault(fault: string): void;
    /** The good rows of a file, a chunk at a time. */
    chunksOf<Key extends string, Value>(
        file: SourceFile,
        format: Omit<TableFormat<Key, Value>, "latestYear">,
    ): AsyncGenerator<Value[]>;
}

export function startImportRun(tx: Services, { onFault, onProgress }: ImportListeners): ImportRun {
    const run: ImportRun = {
        tx,
        today: today(tx.clock),
        faultCount: 0,
        firstFaults: [],
        addFault(fault) {
            if (run.faultCount++ < FAULTS_SHOWN) run.firstFaults.push(fault);
            onFault?.(fault);
        },
        async *chunksOf(file, format) {
            let chunk = [];
            let rowsRead = 0;
            for await (const row of readTable(file, { ...format, latestYear: yearOf(run.today) })) {
                if (row.ok) chunk.push(row.value);
                else run.addFault(row.message);
                if (++rowsRead % CHUNK_SIZE > 0) continue;
                yield chunk;
                chunk = [];
                onProgress?.(`Reading ${file.name}`, rowsRead);
            }
            yield chunk;
        },
    };
    return run;
}
