/** A finished e-mail. Its body is plain text, so nothing typed becomes markup. */
export interface Letter {
  /** The same on every try, so that a mailbox can drop a double. */
  messageId: string;
  from: { name: string; address: string };
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments: { filename: string; content: Buffer }[];
}

export interface Mailer {
  /** `name` is the mail's id, and is safe in a file's name. */
  deliver(letter: Letter, name: string): Promise<'sent' | 'saved'>;
}

/** The mail server turned down this very letter: trying again is useless. */
export class LetterRefused extends Error {}
