import { useState } from "react";
import { judgeBeneficiaries } from "../../../rules/beneficiaries";
import type { Refusal } from "../../../rules/refusal";
import { useWrite, type WriteStatus } from "../../api/useWrite";
import { useToast } from "../../components/overlays/toastContext";
import type { Person } from "./beneficiaryDraft";

interface BeneficiaryDraft {
    /** Undefined while nothing is changed from what is saved. */
    people: Person[] | undefined;
    refusal: Refusal | undefined;
    write: WriteStatus;
    change: (people: Person[]) => void;
    save: () => void;
}

export function useBeneficiaryDraft(
    accountId: string,
    rereadSaved: () => Promise<unknown>,
): BeneficiaryDraft {
    const showToast = useToast();
    const [people, setPeople] = useState<Person[]>();
    const [refusal, setRefusal] = useState<Refusal>();
    const write = useWrite((api, items: Person[]) => api.saveBeneficiaries({ accountId, items }), {
        onSuccess: async (_saved, sent) => {
            // The draft stays on show until the saved set has caught up with it.
            await rereadSaved();
            setPeople((current) => (current === sent ? undefined : current));
            showToast("Beneficiaries saved");
        },
    });

    function change(changed: Person[]): void {
        setPeople(changed);
        setRefusal(undefined);
        write.reset();
    }

    function save(): void {
        if (!people) return;
        const found = judgeBeneficiaries(people);
        setRefusal(found);
        if (!found) write.run(people);
    }

    return { people, refusal, write, change, save };
}
