export type JournalParams = {
  Journal: undefined;
};
