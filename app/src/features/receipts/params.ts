export type ReceiptsParams = {
  Printer: undefined;
};
