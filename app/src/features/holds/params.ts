export type HoldsParams = {
  Holds: { status?: string } | undefined;
  Hold: { id: string };
};
