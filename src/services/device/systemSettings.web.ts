/** A page cannot open its browser's settings. */
export function openSystemSettings(): Promise<boolean> {
    return Promise.resolve(false);
}
