export type LabelsParams = {
  Labels: undefined;
  /** `ids` are joined by commas. */
  PrintLabels: { ids?: string; lotId?: string };
};
