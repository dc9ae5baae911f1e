/** A browser's window can be made any size. */
export const isPhone = false;
