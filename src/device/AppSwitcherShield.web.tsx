/** A page has no say in how the browser previews its tab. */
export default function AppSwitcherShield(): null {
    return null;
}
