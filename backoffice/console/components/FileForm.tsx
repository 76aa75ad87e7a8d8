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
}

export default function FileForm({ label, hint, button, funds }: FileFormProps): ReactElement {
    return (
        <Form action="upload" hasFile>
            <Field name="file" type="file" label={label} hint={hint} />
            {funds && <FundField funds={funds} blank="As the file says" />}
            <Button icon={Upload}>{button}</Button>
        </Form>
    );
}
