import type { FileReply } from '@consign/domain/api/route';
import { formatMoney } from '@consign/domain/money/format';
import type { PaymentStatus, Transfer } from '@consign/domain/sales/schemas';

const HEADINGS: Record<PaymentStatus, string> = {
  paid: 'Payment accepted',
  declined: 'Card declined',
  cancelled: 'Payment cancelled',
  open: 'No clear answer yet',
  unknown: 'No clear answer yet',
};

/**
 * What a browser shows when a payment app calls back. That is often a new tab,
 * where the till cannot open, so the page stands alone. It holds no user's text.
 */
export function callbackPage(
  saleId: string,
  { status, amount }: Transfer,
): FileReply {
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${HEADINGS[status]}</title>
<style>
  body { font: 17px/1.4 system-ui, sans-serif; text-align: center; margin: 25vh 16px 0 }
  strong { font-size: 48px }
  h1 { font-size: 22px }
  a { display: inline-block; padding: 12px }
</style>
<main>
  <strong>${formatMoney(amount)}</strong>
  <h1>${HEADINGS[status]}</h1>
  <p>The till has this result. Close this tab to go back to it.</p>
  <a href="/app/payment/${saleId}">Open the till here instead</a>
</main>
</html>`;
  return {
    name: 'payment.html',
    type: 'text/html; charset=utf-8',
    bytes: Buffer.from(html),
  };
}
