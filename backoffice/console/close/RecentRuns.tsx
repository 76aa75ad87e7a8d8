import { Bell, Eye, type LucideIcon, Scale } from "lucide-react";
import { type ReactElement } from "react";
import { formatEastern } from "../../../server/clock";
import { type Run } from "../../../server/staff/runs";
import Button from "../components/Button";
import Form from "../components/Form";
import Pill from "../components/Pill";
import Row from "../components/Row";
import { useMayAct } from "../http/visit";
import { runStanding, runTitle } from "./runWording";

const ICONS: Record<Run["kind"], LucideIcon> = { preview: Eye, close: Bell, proof: Scale };

interface RecentRunsProps {
    runs: Run[];
}

export default function RecentRuns({ runs }: RecentRunsProps): ReactElement {
    const mayAct = useMayAct();
    return (
        <>
            {(mayAct || runs.length > 0) && <h2>Runs</h2>}
            {runs.map((run) => {
                const { label, tone } = runStanding(run);
                return (
                    <a key={run.id} className="card" href={`/close/runs/${run.id}`}>
                        <Row
                            icon={ICONS[run.kind]}
                            title={runTitle(run)}
                            note={formatEastern(run.startedAt, "MMM d, h:mm aaa")}
                            end={<Pill tone={tone}>{label}</Pill>}
                        />
                    </a>
                );
            })}
            {mayAct && (
                <Form action="prove">
                    <Button look="outline" icon={Scale}>
                        Prove all the books
                    </Button>
                </Form>
            )}
        </>
    );
}
