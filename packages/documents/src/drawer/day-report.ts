import { cashLines, voucherLines } from '@consign/domain/drawer/rules';
import type {
  DrawerReport,
  RegisterClose,
} from '@consign/domain/drawer/schemas';
import { translatorFor } from '@consign/domain/language/translators';
import { methodName } from '@consign/domain/sales/methods';

import { documentTime, type Letterhead } from '../letterhead';
import { line, pair, rule, shopSlip, type Slip } from '../slip/slip';

import { drawerWords } from './words';

const BOLD = { bold: true };

function reportBlocks(report: DrawerReport, shop: Letterhead) {
  const i18n = translatorFor(shop.language);
  const words = drawerWords(i18n);
  const { money } = i18n;
  const movesOf = (kind: string) =>
    report.moves
      .filter(move => move.kind === kind)
      .map(move => line(`- ${move.reason} (${money(Math.abs(move.amount))})`));
  return [
    rule,
    pair(words.salesCount, String(report.salesCount)),
    pair(words.sales, money(report.sales)),
    pair(words.refunds, money(-report.refunds)),
    pair(words.net, money(report.sales - report.refunds), BOLD),
    pair(words.vat, money(report.vat)),
    pair(words.grandTotal, money(report.grandTotal)),
    ...voucherLines(report).map(({ kind, amount }) =>
      pair(words.vouchers[kind], money(amount)),
    ),
    ...(report.methods.length > 0 ? [rule, line(words.byMethod, BOLD)] : []),
    ...report.methods.map(({ method, taken, givenBack }) =>
      pair(methodName(i18n, method), money(taken - givenBack)),
    ),
    rule,
    ...cashLines(report).flatMap(({ kind, amount }) => [
      pair(words.cash[kind], money(amount)),
      ...movesOf(kind),
    ]),
    pair(words.expected, money(report.expectedCash), BOLD),
  ];
}

function opening({ openedAt }: DrawerReport, shop: Letterhead) {
  const { opened } = drawerWords(translatorFor(shop.language));
  return openedAt ? [pair(opened, documentTime(openedAt, shop))] : [];
}

/** The open drawer, as it stands at `now`. */
export function runningReportSlip(
  report: DrawerReport,
  shop: Letterhead,
  now: string,
): Slip {
  const words = drawerWords(translatorFor(shop.language));
  return shopSlip(shop, words.runningReport, [
    ...opening(report, shop),
    pair(words.printed, documentTime(now, shop)),
    ...reportBlocks(report, shop),
  ]);
}

export function dayReportSlip(close: RegisterClose, shop: Letterhead): Slip {
  const i18n = translatorFor(shop.language);
  const words = drawerWords(i18n);
  const { money } = i18n;
  const { report, unsettledCount, note } = close;
  return shopSlip(shop, `${words.dayReport} ${report.seq}`, [
    ...opening(report, shop),
    pair(words.closed, documentTime(close.closedAt, shop)),
    pair(words.closedBy, close.userName),
    ...reportBlocks(report, shop),
    pair(words.counted, money(close.countedCash), BOLD),
    ...close.count.map(({ value, count }) =>
      line(`- ${count} x ${money(value)}`),
    ),
    pair(words.difference, money(close.difference), BOLD),
    pair(words.floatLeft, money(close.floatLeft)),
    ...(unsettledCount ? [pair(words.unsettled, String(unsettledCount))] : []),
    ...(note ? [rule, line(note)] : []),
  ]);
}
