/** Phones put the focus back by themselves. */
export const useFocusReturn = (_covered: boolean): object => ({});
