/** Puts the keyboard and the screen reader at a new page's title, as loading a page would. */
export function focusNewPage(): void {
    const { activeElement } = document;
    const isTaken =
        activeElement?.closest("input, [role=dialog]") && activeElement.clientHeight > 0;
    const title = [...document.querySelectorAll("h1")].find((each) => each.clientHeight > 0);
    if (isTaken || !title) return;
    title.tabIndex = -1;
    title.style.outline = "none";
    title.focus({ preventScroll: true });
}

/** For when the control that had the focus, or that opened a sheet, is gone. */
export function recoverFocus(): void {
    if (document.activeElement !== document.body) return;
    const inSheet = document.querySelector<HTMLElement>("[role=dialog] button");
    if (inSheet) inSheet.focus();
    else focusNewPage();
}
