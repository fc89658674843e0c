export const clearAddress = (): void => history.replaceState(null, '', '/app/');
