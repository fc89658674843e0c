export type LabelsParams = {
  /** `list` is `changed` or `unprinted`; by default, the first that has pieces. `importId` keeps to one import's. */
  Labels: { list?: string; importId?: string } | undefined;
  /** `ids` are joined by commas. */
  PrintLabels: { ids?: string; lotId?: string };
};
