import { Upload } from "lucide-react";
import { type ReactElement } from "react";
import { type Fund } from "../../../contract/funds";
import Button from "./Button";
import Field from "./Field";
import Form from "./Form";
import FundField from "./FundField";

interface FileFormProps {
    label: string;
    hint: string;
    button: string;
    /** Offers these for a file that names no fund. */
    funds?: Fund[];
    offersPreview?: boolean;
}

export default function FileForm({
    label,
    hint,
    button,
    funds,
    offersPreview,
}: FileFormProps): ReactElement {
    return (
        <Form action="upload" hasFile>
            <Field name="file" type="file" label={label} hint={hint} />
            {funds && <FundField funds={funds} blank="As the file says" />}
            {offersPreview && (
                <Button look="outline" choice="preview">
                    Preview
                </Button>
            )}
            <Button icon={Upload}>{button}</Button>
        </Form>
    );
}
