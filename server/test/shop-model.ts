/**
 * The payment rules once more, in the plainest form and sharing no code with
 * the server, so that a property test can hold one against the other. Every
 * piece costs `PRICE`. Each action gives whether it is allowed.
 */
export const PRICE = 1000;

const isLive = transfer => ['open', 'unknown'].includes(transfer.status);
const moved = transfers =>
  transfers.reduce((sum, t) => sum + (t.status === 'paid' ? t.amount : 0), 0);

export class ShopModel {
  sales = [];
  lastNumber = 0;

  holderOf(piece) {
    return this.sales.find(
      sale => sale.status !== 'failed' && sale.kept.includes(piece),
    );
  }

  statusOf(piece) {
    const holder = this.holderOf(piece);
    if (!holder) return 'in_stock';
    return holder.status === 'pending' ? 'reserved' : 'sold';
  }

  balance(sale) {
    return sale.status === 'pending' ? sale.total - moved(sale.payments) : 0;
  }

  /** What the shop holds beyond what the customer keeps or is still buying. */
  surplus(sale) {
    const held =
      moved(sale.payments) - moved(sale.refunds) - moved(sale.returns);
    if (sale.status === 'pending') return 0;
    return sale.status === 'failed' ? held : held - sale.kept.length * PRICE;
  }

  /** All that a method took, less what it gave back. */
  net(method) {
    const by = list =>
      moved(this.sales.flatMap(s => s[list]).filter(t => t.method === method));
    return by('payments') - by('refunds') - by('returns');
  }

  sell(id, pieces, payment) {
    if (pieces.some(piece => this.holderOf(piece))) return false;
    const sale = {
      id,
      status: 'pending',
      number: null,
      total: pieces.length * PRICE,
      kept: pieces,
      payments: [],
      refunds: [],
      returns: [],
      /** All three, in the order that they started. */
      transfers: [],
    };
    this.sales.push(sale);
    return this.pay(sale, payment);
  }

  pay(sale, payment) {
    if (sale.status !== 'pending' || sale.payments.some(isLive)) return false;
    const amount = payment.amount ?? this.balance(sale);
    if (amount > this.balance(sale)) return false;
    this.start(sale, 'payments', { ...payment, amount });
    return true;
  }

  start(sale, list, { id, method, amount, pieces = [] }) {
    const transfer = { id, method, amount, pieces, status: 'open' };
    sale[list].push(transfer);
    sale.transfers.push(transfer);
    if (!['tap', 'terminal'].includes(method)) {
      this.answer(sale, transfer, 'paid');
    }
  }

  answer(sale, transfer, status, amount = transfer.amount) {
    if (transfer.status === 'paid') return;
    if (status === 'paid') return this.#approve(sale, transfer, amount);
    if (!isLive(transfer)) return;
    transfer.status = status === 'timeout' ? 'unknown' : status;
    const hopeless = !sale.payments.some(p => isLive(p) || p.status === 'paid');
    if (status === 'declined' && sale.status === 'pending' && hopeless) {
      sale.status = 'failed';
    }
  }

  #approve(sale, transfer, amount) {
    Object.assign(transfer, { status: 'paid', amount });
    if (sale.status === 'pending' && this.balance(sale) <= 0) {
      Object.assign(sale, { status: 'paid', number: ++this.lastNumber });
    }
    const left = sale.kept.filter(piece => !transfer.pieces.includes(piece));
    if (left.length === sale.kept.length) return;
    this.lastNumber++;
    sale.kept = left;
    if (left.length === 0) sale.status = 'refunded';
  }

  cancel(sale) {
    if (sale.status === 'failed') return true;
    if (sale.status !== 'pending' || sale.payments.some(isLive)) return false;
    sale.status = 'failed';
    return true;
  }

  /** Leaves aside how much each method may give, which the test checks after. */
  mayRefund(sale, piece) {
    const free = sale.status === 'paid' && !sale.refunds.some(isLive);
    return free && sale.kept.includes(piece);
  }
}
