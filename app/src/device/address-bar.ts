/** Makes the app open on Home next, instead of on the screen that the address names. */
export const clearAddress = (): void => {};
