import { type ReactElement } from "react";
import { formatSignedPercent } from "../../../rules/format";
import { type Nav } from "../../../rules/money";
import { isLargeMove, navMove } from "../../../server/funds/navChecks";

interface MoveProps {
    before?: Nav | null;
    after?: Nav | null;
}

export default function Move({ before, after }: MoveProps): ReactElement | null {
    if (!before || !after) return null;
    const move = navMove(before, after);
    const percent = formatSignedPercent(move, 2);
    if (isLargeMove(before, after)) return <strong className="toned loss">{percent}</strong>;
    return <span className={move.gt(0) ? "toned gain" : undefined}>{percent}</span>;
}
