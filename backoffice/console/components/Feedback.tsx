import { type ReactElement } from "react";
import { useVisit } from "../http/visit";
import Banner from "./Banner";

/** What became of the last form. */
export default function Feedback(): ReactElement | null {
    const { notice, refusal } = useVisit();
    if (refusal) {
        const faultCount = Object.keys(refusal.fields ?? {}).length;
        return (
            <Banner tone="loss" role="alert">
                {faultCount > 1 ? `Check the ${faultCount} marked fields.` : refusal.message}
            </Banner>
        );
    }
    if (!notice) return null;
    return (
        <Banner tone="gain" role="status">
            {notice}
        </Banner>
    );
}
