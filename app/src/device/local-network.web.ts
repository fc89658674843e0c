export const allowLocalNetwork = async (): Promise<void> => {};
