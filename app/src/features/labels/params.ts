export type LabelsParams = {
  /** `list` is `changed` or `unprinted`; by default, the first that has pieces. */
  Labels: { list?: string } | undefined;
  /** `ids` are joined by commas. */
  PrintLabels: { ids?: string; lotId?: string };
};
