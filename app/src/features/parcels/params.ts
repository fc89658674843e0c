export type ParcelsParams = {
  Parcels: undefined;
  MailboxLink: undefined;
};
