export interface WriteOutcomesTables {
  writeOutcomes: {
    shopId: string;
    keyHash: string;
    state: 'running' | 'saved' | 'not_saved';
    /** Encrypted with the write's key, since a reply may hold a pairing or invitation code. */
    sealedReply: string | null;
    createdAt: string;
  };
}
