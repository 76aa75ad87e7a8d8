import { type ReactElement, type ReactNode } from "react";

interface LinesProps {
    first: ReactNode;
    second?: ReactNode;
    href?: string;
}

/** A table cell's text over a quieter line. With an address, both are one link. */
export default function Lines({ first, second, href }: LinesProps): ReactElement {
    const Wrapper = href ? "a" : "span";
    return (
        <Wrapper className="lines" href={href}>
            <span>{first}</span> {second && <small>{second}</small>}
        </Wrapper>
    );
}
