import type { FileReply } from '@consign/domain/api/route';

import type { Letter } from '../../outside/mail/mailer';

import type { Attachment, MailContent } from './outbox';
import type { MailRow } from './tables';

const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

// The PDF library loads with the first attachment, not with the server.
async function attachmentPdf(attachment: Attachment): Promise<Uint8Array> {
  if ('slip' in attachment) {
    const { slipPdf } = await import('@consign/documents/slip/pdf');
    return slipPdf(attachment.slip);
  }
  const { sheetPdf } = await import('@consign/documents/sheet/pdf');
  return sheetPdf(attachment.sheet);
}

/** The same PDF, as a download. */
export const attachmentFile = async (
  attachment: Attachment,
): Promise<FileReply> => ({
  name: attachment.name,
  type: 'application/pdf',
  bytes: await attachmentPdf(attachment),
});

export async function writeLetter(row: MailRow, from: string): Promise<Letter> {
  const content = JSON.parse(row.content ?? '') as MailContent;
  const { attachment } = content;
  return {
    messageId: `<${row.id}.${row.shopId}@${from.split('@').pop()}>`,
    from: { name: oneLine(content.senderName), address: from },
    to: row.recipient,
    replyTo: content.replyTo,
    subject: oneLine(content.subject),
    text: content.text,
    attachments: attachment
      ? [
          {
            filename: attachment.name,
            content: Buffer.from(await attachmentPdf(attachment)),
          },
        ]
      : [],
  };
}
