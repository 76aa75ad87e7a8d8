// A form that was refused is drawn again with what was typed in it, and each fault by its field.

import { createContext, use, useId } from "react";
import { type Input } from "../http/visit";

export const TypedContext = createContext<{ typed: Input; faults: Input }>({
    typed: {},
    faults: {},
});

interface Control {
    fault?: string;
    /** The id for the element that holds the fault or the hint. */
    noteId: string;
    attributes: {
        id: string;
        name: string;
        defaultValue?: string;
        autoFocus: boolean;
        "aria-invalid": boolean;
        "aria-describedby"?: string;
    };
}

export function useControl(name: string, initial?: string | null, hint?: string): Control {
    const id = useId();
    const { typed, faults } = use(TypedContext);
    const fault = faults[name];
    const noteId = `${id}note`;
    return {
        fault,
        noteId,
        attributes: {
            id,
            name,
            defaultValue: typed[name] ?? initial ?? undefined,
            autoFocus: fault !== undefined,
            "aria-invalid": fault !== undefined,
            "aria-describedby": (fault ?? hint) ? noteId : undefined,
        },
    };
}
