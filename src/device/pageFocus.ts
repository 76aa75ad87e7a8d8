// A phone's screen reader moves to a new screen, and stays in a sheet, by itself.

export function focusNewPage(): void {}

export function recoverFocus(): void {}
