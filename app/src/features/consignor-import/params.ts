export type ConsignorImportParams = {
  ImportConsignors: undefined;
};
