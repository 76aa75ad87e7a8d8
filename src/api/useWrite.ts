// The one way that screens send something to the server. A write is refused offline and never
// queued, a second tap is ignored, and the server's messages go beside the fields they are about.

import { QueryClientContext } from "@tanstack/react-query";
import { useContext, useEffect, useRef, useState } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";
import type { Api } from "./api";
import { useApi } from "./apiContext";
import { ApiError } from "./apiError";
import { isOnline, useIsOnline } from "./connection";
import { failureMessage } from "./failureMessage";

export interface FormOptions<Values extends FieldValues> {
    form?: Pick<UseFormReturn<Values>, "getValues" | "setError" | "subscribe">;
    /** The form's name for a field, where the server's differs. */
    fieldFor?: (serverPath: string) => string;
}

interface WriteOptions<Input, Result, Values extends FieldValues> extends FormOptions<Values> {
    onSuccess?: (result: Result, input: Input) => unknown;
    /** False when it changes nothing that screens show. */
    refreshes?: boolean;
}

export interface WriteStatus {
    isBusy: boolean;
    error: unknown;
    /** What went wrong, unless the form's fields already say it. */
    message: string | undefined;
    retry: () => void;
    reset: () => void;
}

export interface Write<Input> extends WriteStatus {
    run: (input: Input) => void;
    /** What is being sent, while it is. */
    input: Input | undefined;
}

interface Attempt<Input> {
    input: Input;
    error?: unknown;
    message?: string;
}

function unlessFailed<Input>(attempt: Attempt<Input> | undefined): Attempt<Input> | undefined {
    return attempt?.error ? undefined : attempt;
}

/** Gives what is left to say when the fields have said all they can. */
function showBesideFields<Values extends FieldValues>(
    error: unknown,
    { form, fieldFor = (path) => path }: FormOptions<Values>,
): string | undefined {
    const faults = error instanceof ApiError ? Object.entries(error.fields) : [];
    if (faults.length === 0) return failureMessage(error);

    const unplaced = new Set<string>();
    for (const [path, message] of faults) {
        const name = fieldFor(path) as Path<Values>;
        if (form?.getValues(name) === undefined) unplaced.add(message);
        else form.setError(name, { type: "server", message });
    }
    return [...unplaced].join(" ") || undefined;
}

export function useWrite<Input = void, Result = unknown, Values extends FieldValues = FieldValues>(
    send: (api: Api, input: Input) => Promise<Result>,
    { onSuccess, refreshes = true, ...formOptions }: WriteOptions<Input, Result, Values> = {},
): Write<Input> {
    const api = useApi();
    // There is none before signing in.
    const queryClient = useContext(QueryClientContext);
    const isConnected = useIsOnline();
    const isSending = useRef(false);
    const [attempt, setAttempt] = useState<Attempt<Input>>();
    const subscribeToForm = formOptions.form?.subscribe;

    // Once the form is edited, trying again would send what it no longer says.
    useEffect(
        () =>
            subscribeToForm?.({
                formState: { values: true },
                callback: ({ type }) => type === "change" && setAttempt(unlessFailed),
            }),
        [subscribeToForm],
    );

    async function run(input: Input): Promise<void> {
        if (isSending.current) return;
        isSending.current = true;
        setAttempt({ input });
        try {
            if (!isOnline()) throw new ApiError("offline");
            const result = await send(api, input);
            await Promise.all([
                refreshes && queryClient?.invalidateQueries(),
                onSuccess?.(result, input),
            ]);
            setAttempt(undefined);
        } catch (error) {
            setAttempt({ input, error, message: showBesideFields(error, formOptions) });
            // It may have gone through, or been refused because the screen is out of date.
            if (refreshes && isOnline()) void queryClient?.invalidateQueries();
        } finally {
            isSending.current = false;
        }
    }

    const error = attempt?.error;
    const isBusy = attempt !== undefined && error === undefined;
    const hasReconnected = isConnected && error instanceof ApiError && error.kind === "offline";
    return {
        run: (input) => void run(input),
        retry: () => attempt && void run(attempt.input),
        reset: () => setAttempt(unlessFailed),
        isBusy,
        input: isBusy ? attempt.input : undefined,
        error,
        message: hasReconnected ? "The connection dropped, and is back now." : attempt?.message,
    };
}
