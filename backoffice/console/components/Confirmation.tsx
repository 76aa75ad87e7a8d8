import { type ReactElement } from "react";
import { type Input, useVisit } from "../http/visit";
import Button from "./Button";
import Form from "./Form";

interface ConfirmationProps {
    /** What the previewed form sent, to send again. */
    fields: Input;
    button: string;
    backTo: string;
}

/** Ends a preview: repeats the action that drew it, with the choice `confirm`. */
export default function Confirmation({ fields, button, backTo }: ConfirmationProps): ReactElement {
    const { action = "" } = useVisit().input;
    return (
        <Form action={action}>
            {Object.entries(fields).map(([name, value]) => (
                <input key={name} type="hidden" name={name} value={value} />
            ))}
            <div className="buttons">
                <Button look="outline" href={backTo}>
                    Go back
                </Button>
                <Button choice="confirm">{button}</Button>
            </div>
        </Form>
    );
}
