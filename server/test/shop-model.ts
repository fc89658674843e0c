/**
 * The counter's rules once more, in the plainest form and sharing no code with
 * the server, so that a property test can hold one against the other. Every
 * piece costs `PRICE`. Each action gives whether it is allowed.
 */
export const PRICE = 1000;

const total = (list, amountOf) =>
  list.reduce((sum, each) => sum + amountOf(each), 0);
const isLive = transfer => ['open', 'unknown'].includes(transfer.status);
const moved = transfers =>
  total(transfers, t => (t.status === 'paid' ? t.amount : 0));

export class ShopModel {
  sales = [];
  holds = [];
  promotions = [];
  /** Gift cards and deposits once paid, and the notes that refunds gave. */
  notes = [];
  lastNumber = 0;

  /** `purse` is what one consignor has to spend. */
  constructor(public purse) {}

  saleOf(piece) {
    return this.sales.find(
      sale => sale.status !== 'failed' && sale.kept.includes(piece),
    );
  }

  holdOf(piece) {
    return this.holds.find(hold => hold.open && hold.prices.has(piece));
  }

  stateOf(piece) {
    const sale = this.saleOf(piece);
    if (sale?.status === 'pending') return ['reserved', 'being_paid'];
    if (sale) return ['sold', null];
    return this.holdOf(piece) ? ['reserved', 'held'] : ['in_stock', null];
  }

  priceOf(piece) {
    const percents = this.promotions
      .filter(each => each.running && (each.piece ?? piece) === piece)
      .map(each => each.percent);
    const today = PRICE - (PRICE * Math.max(0, ...percents)) / 100;
    return Math.min(today, this.holdOf(piece)?.prices.get(piece) ?? today);
  }

  balance(sale) {
    return sale.status === 'pending' ? sale.total - moved(sale.payments) : 0;
  }

  /** The price of what the customer keeps of a paid sale. */
  keptValue(sale, counts = _part => true) {
    if (sale.status !== 'paid') return 0;
    return total(sale.kept.filter(counts), part => sale.prices.get(part));
  }

  /** What the shop holds beyond what the customer keeps or is still buying. */
  surplus(sale) {
    if (sale.status === 'pending') return 0;
    const held =
      moved(sale.payments) - moved(sale.refunds) - moved(sale.returns);
    return held - this.keptValue(sale);
  }

  /** All that a method took, less what it gave back. */
  net(method) {
    const by = list =>
      moved(this.sales.flatMap(s => s[list]).filter(t => t.method === method));
    return by('payments') - by('refunds') - by('returns');
  }

  hold(id, pieces) {
    if (pieces.some(p => this.saleOf(p) || this.holdOf(p))) return false;
    const prices = new Map(pieces.map(piece => [piece, this.priceOf(piece)]));
    this.holds.push({ id, open: true, released: false, prices });
    return true;
  }

  #isFree(hold) {
    const beingPaid = sale => sale.hold === hold && sale.status === 'pending';
    return hold.open && !this.sales.some(beingPaid);
  }

  release(hold) {
    if (hold.released) return true;
    if (!this.#isFree(hold)) return false;
    Object.assign(hold, { open: false, released: true });
    return true;
  }

  depositsOf(hold) {
    return this.notes.filter(note => hold && note.hold === hold);
  }

  #takesDeposit({ hold, amount }) {
    const beingPaid = this.sales
      .filter(sale => sale.status === 'pending')
      .flatMap(sale => sale.kept.filter(part => part.hold === hold));
    const taken =
      total(this.depositsOf(hold), note => note.balance) +
      total(beingPaid, voucher => voucher.amount);
    const most = total([...hold.prices.values()], price => price);
    return this.#isFree(hold) && taken + amount <= most;
  }

  #isBeingRefunded(note) {
    return this.sales.some(sale =>
      sale.refunds.some(each => isLive(each) && each.parts.includes(note)),
    );
  }

  /** A cart is pieces, a voucher, or both; or else all of a hold. */
  sell(id, { pieces = [], voucher, hold }, payment) {
    if (hold && !this.#isFree(hold)) return false;
    if (pieces.some(p => this.saleOf(p) || this.holdOf(p))) return false;
    if (voucher?.hold && !this.#takesDeposit(voucher)) return false;
    const goods = hold ? [...hold.prices.keys()] : pieces;
    const prices = new Map(goods.map(piece => [piece, this.priceOf(piece)]));
    if (voucher) prices.set(voucher, voucher.amount);
    const sale = {
      id,
      hold,
      voucher,
      prices,
      status: 'pending',
      number: null,
      total: total([...prices.values()], price => price),
      kept: [...prices.keys()],
      payments: [],
      refunds: [],
      returns: [],
      /** All three, in the order that they started. */
      transfers: [],
    };
    const deposits = this.depositsOf(hold).filter(note => note.balance > 0);
    if (deposits.some(note => this.#isBeingRefunded(note))) return false;
    const due = sale.total - total(deposits, note => note.balance);
    if (due > 0 && !this.#amountOf(sale, payment, due)) return false;
    this.sales.push(sale);
    for (const note of deposits)
      this.pay(sale, { method: 'credit_note', note });
    return due <= 0 || this.pay(sale, payment);
  }

  /** What a payment would take, or 0 if it is refused. */
  #amountOf(sale, { method, amount, note }, due) {
    let most = due;
    if (method === 'consignor_balance') most = Math.min(due, this.purse);
    if (note) {
      const tied = note.hold?.open && note.hold !== sale.hold;
      if (tied || this.#isBeingRefunded(note)) return 0;
      const goods = sale.total - (sale.voucher?.amount ?? 0);
      const byNotes = moved(sale.payments.filter(each => each.note));
      most = Math.min(due, note.balance, goods - byNotes);
    }
    return (amount ?? most) <= most ? (amount ?? most) : 0;
  }

  pay(sale, payment) {
    if (sale.status !== 'pending' || sale.payments.some(isLive)) return false;
    const amount = this.#amountOf(sale, payment, this.balance(sale));
    if (amount > 0) this.start(sale, 'payments', { ...payment, amount });
    return amount > 0;
  }

  start(sale, list, { id, method, amount, note, code, parts = [] }) {
    const transfer = { id, method, amount, note, parts, status: 'open' };
    sale[list].push(transfer);
    sale.transfers.push(transfer);
    const change = list === 'payments' ? -amount : amount;
    if (method === 'consignor_balance') this.purse += change;
    if (note) note.balance += change;
    else if (code) this.notes.push({ code, balance: amount });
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
    const { voucher, hold } = sale;
    if (sale.status === 'pending' && this.balance(sale) <= 0) {
      Object.assign(sale, { status: 'paid', number: ++this.lastNumber });
      if (hold) hold.open = false;
      if (voucher) {
        this.notes.push(Object.assign(voucher, { balance: voucher.amount }));
      }
    }
    const back = transfer.parts.filter(part => this.#canGoBack(sale, part));
    if (back.length === 0) return;
    this.lastNumber++;
    if (back.includes(voucher)) voucher.balance = 0;
    sale.kept = sale.kept.filter(part => !back.includes(part));
    if (sale.kept.length === 0) sale.status = 'refunded';
  }

  cancel(sale) {
    if (sale.status === 'failed') return true;
    if (sale.status !== 'pending' || sale.payments.some(isLive)) return false;
    sale.status = 'failed';
    for (const note of this.depositsOf(sale.hold)) {
      const amount = moved(sale.payments.filter(each => each.note === note));
      const back = { method: 'credit_note', amount, note };
      if (amount > 0) this.start(sale, 'returns', back);
    }
    return true;
  }

  #canGoBack(sale, part) {
    const spent = part === sale.voucher && part.balance < part.amount;
    return sale.kept.includes(part) && !spent;
  }

  /** Leaves aside how much each method may give, which the test checks after. */
  mayRefund(sale, part) {
    const free = sale.status === 'paid' && !sale.refunds.some(isLive);
    return free && this.#canGoBack(sale, part);
  }
}
