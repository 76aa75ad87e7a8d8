// A page cannot ask for the computer's own lock.

export async function hasScreenLock(): Promise<boolean> {
    return false;
}

export async function passScreenLock(): Promise<boolean> {
    return false;
}
