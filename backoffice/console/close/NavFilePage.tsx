import { type ReactElement } from "react";
import { type Fund } from "../../../contract/funds";
import Card from "../components/Card";
import FileForm from "../components/FileForm";
import Page from "../components/Page";

const EXAMPLE = "ticker,date,nav\nGROWX,2027-01-07,58.41\nBONDX,1/7/2027,$10.39";

interface NavFilePageProps {
    funds: Fund[];
}

export default function NavFilePage({ funds }: NavFilePageProps): ReactElement {
    const layout = (
        <Card
            title="Its layout"
            note="Commas, semicolons or tabs, with the columns in any order. Title rows and blank rows are passed over."
        >
            <pre>{EXAMPLE}</pre>
        </Card>
    );
    return (
        <Page section="Daily close" backTo="/close" title="Load NAVs from a file" side={layout}>
            <Card
                title="One day or many"
                note="A bad line loads nothing. A fund that moves more than 5% waits for a second person, and the others load at once."
            >
                <FileForm
                    label="NAV file"
                    hint="CSV or TSV, up to 20 MB."
                    button="Load NAVs"
                    funds={funds}
                />
            </Card>
        </Page>
    );
}
