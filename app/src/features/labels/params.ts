export type LabelsParams = {
  Labels: undefined;
  PrintLabels: { ids: string };
};
