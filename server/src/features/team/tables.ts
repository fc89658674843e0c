import type { Role } from '@consign/domain/accounts/schemas';

export interface InvitationRow {
  shopId: string;
  id: string;
  email: string;
  role: Role;
  codeHash: string;
  invitedBy: string;
  mailId: string;
  expiresAt: string;
}

export interface TeamTables {
  invitations: InvitationRow;
  passwordResets: {
    shopId: string;
    codeHash: string;
    userId: string;
    expiresAt: string;
  };
  emailCodes: { shopId: string; codeHash: string; expiresAt: string };
  supportMessages: {
    shopId: string;
    id: string;
    userId: string;
    text: string;
    mailId: string | null;
    createdAt: string;
  };
}
