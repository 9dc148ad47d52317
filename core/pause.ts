/** Even with no time given, this lets the screen draw and take taps, which awaiting a settled promise does not. */
export const pause = (ms = 0) => new Promise<void>(resolve => setTimeout(resolve, ms));
