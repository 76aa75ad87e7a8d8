import { CircleAlert } from "lucide-react";
import { type ReactElement } from "react";
import { useVisit } from "../http/visit";
import Button from "./Button";
import Card from "./Card";
import Doorway from "./Doorway";
import Empty from "./Empty";
import Page from "./Page";

const TITLES: Record<number, string> = {
    403: "Not allowed",
    404: "Not found",
    409: "Already dealt with",
    410: "This link no longer works",
    413: "Too large",
    429: "Too many requests",
};

interface FailurePageProps {
    status: number;
    message: string;
}

export default function FailurePage({ status, message }: FailurePageProps): ReactElement {
    const { staff } = useVisit();
    const title = TITLES[status] ?? "That didn’t work";

    if (!staff) {
        return (
            <Doorway title={title}>
                <p className="muted">{message}</p>
                <Button href="/sign-in">Go to sign in</Button>
            </Doorway>
        );
    }
    return (
        <Page section="Operations" title={title}>
            <Card>
                <Empty
                    icon={CircleAlert}
                    title={message}
                    note="Go back, or pick a section to carry on."
                >
                    <Button href="/close">Go to the daily close</Button>
                </Empty>
            </Card>
        </Page>
    );
}
