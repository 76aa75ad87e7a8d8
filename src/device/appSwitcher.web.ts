/** A page has no say in how the browser previews its tab. */
export function hideInAppSwitcher(): () => void {
    return () => {};
}
