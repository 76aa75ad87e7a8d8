// Small notes that outlive a restart and an idle sign-out, such as the id of an order that got no
// reply. They are not encrypted, so they hold no figures.

import AsyncStorage from "@react-native-async-storage/async-storage";

const PREFIX = "fourbell.note.";

export interface UserNote {
    read: () => Promise<string | null>;
    write: (text: string) => Promise<void>;
    remove: () => Promise<void>;
}

export function userNote(userId: string, name: string): UserNote {
    const key = `${PREFIX}${userId}.${name}`;
    return {
        read: () => AsyncStorage.getItem(key),
        write: (text) => AsyncStorage.setItem(key, text),
        remove: () => AsyncStorage.removeItem(key),
    };
}

export async function eraseUserNotes({ except }: { except?: string } = {}): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter(
        (key) => key.startsWith(PREFIX) && !(except && key.startsWith(`${PREFIX}${except}.`)),
    );
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
