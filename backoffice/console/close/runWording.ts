import { formatShortDay } from "../../../rules/format";
import { type Run } from "../../../server/staff/runs";
import { type Tone } from "../components/tones";

export function runTitle({ kind, through }: Run): string {
    if (!through) return "Full proof";
    return `${formatShortDay(through)} ${kind}`;
}

export function faultsFoundBy(run: Run | undefined): number {
    return run?.outcome && "proof" in run.outcome ? run.outcome.proof.faultCount : 0;
}

export function runStanding(run: Run): { label: string; tone: Tone } {
    const { outcome } = run;
    if (!outcome) return { label: "Running", tone: "indigo" };
    if ("failure" in outcome) return { label: "Stopped", tone: "loss" };
    if (faultsFoundBy(run) > 0) return { label: "Faults", tone: "loss" };
    if ("close" in outcome && outcome.close.waiting.length > 0)
        return { label: "Partial", tone: "amber" };
    return { label: "Done", tone: "gain" };
}
