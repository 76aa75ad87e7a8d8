// A sensitive change is sent twice: first alone, which has a code texted, and then with that code.

import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import type { Challenge, CodeProof } from "../../../contract/access";
import type { Api } from "../../api/api";
import { type FormOptions, useWrite, type WriteStatus } from "../../api/useWrite";
import type { AwaitedCode } from "../access/CodeStep";

export interface ChangeStatus<Result> {
    asking: WriteStatus;
    awaitedCode: AwaitedCode<Result> | undefined;
    startOver: () => void;
}

interface SensitiveChange<Input, Result> extends ChangeStatus<Result> {
    askForCode: (input: Input) => void;
}

interface ChangeOptions<Result, Values extends FieldValues> extends FormOptions<Values> {
    onDone: (result: Result) => void;
}

export function useSensitiveChange<
    Input = void,
    Reply = unknown,
    Values extends FieldValues = FieldValues,
>(
    send: (api: Api, proof: CodeProof, input: Input) => Promise<Reply>,
    { onDone, ...formOptions }: ChangeOptions<Exclude<Reply, Challenge>, Values>,
): SensitiveChange<Input, Exclude<Reply, Challenge>> {
    type Result = Exclude<Reply, Challenge>;
    const [sent, setSent] = useState<{ challenge: Challenge; input: Input }>();
    const asking = useWrite((api, input: Input) => send(api, {}, input) as Promise<Challenge>, {
        ...formOptions,
        refreshes: false,
        onSuccess: (challenge, input) => setSent({ challenge, input }),
    });

    function startOver(): void {
        setSent(undefined);
        asking.reset();
    }

    return {
        asking,
        askForCode: asking.run,
        startOver,
        awaitedCode: sent && {
            challenge: sent.challenge,
            redeem: (api, proof) => send(api, proof, sent.input) as Promise<Result>,
            onRedeemed: (result) => {
                startOver();
                onDone(result);
            },
        },
    };
}
