/** A browser has no toast of its own. */
export const systemToast = null;
