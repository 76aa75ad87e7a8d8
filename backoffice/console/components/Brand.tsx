import { type ReactElement } from "react";

export default function Brand(): ReactElement {
    return (
        <a className="brand" href="/">
            <img src="/assets/mark.svg" alt="" width={40} height={40} />
            <span>
                <strong>Fourbell</strong> <small>Operations</small>
            </span>
        </a>
    );
}
