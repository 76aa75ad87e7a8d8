import { useMemo } from "react";
import { useUserId } from "./sessionContext";
import { type UserNote, userNote } from "./userNotes";

export function useUserNote(name: string): UserNote {
    const userId = useUserId();
    return useMemo(() => userNote(userId, name), [userId, name]);
}
