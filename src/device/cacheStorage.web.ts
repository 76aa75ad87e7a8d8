// A browser keeps its offline cache for as long as the tab is open, and no longer.

const STORAGE_KEY = "fourbell.cache";

export async function readCache(): Promise<string | null> {
    return sessionStorage.getItem(STORAGE_KEY);
}

export async function writeCache(text: string): Promise<void> {
    sessionStorage.setItem(STORAGE_KEY, text);
}

export async function eraseCache(): Promise<void> {
    sessionStorage.removeItem(STORAGE_KEY);
}
