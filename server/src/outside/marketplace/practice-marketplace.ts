import type { Translator } from '@consign/domain/language/translator';
import { vatWithin } from '@consign/domain/money/arithmetic';
import { instantAfter } from '@consign/domain/time/shop-time';

import type { Marketplace, RemoteOrder, RemoteThread } from './marketplace';

type Sample = Omit<RemoteOrder, 'orderedAt'> & { hoursAgo: number };

const boughtIn = (i18n: Translator): Sample[] => [
  {
    externalId: 'PM-7041',
    title: i18n.t('Wool wrap coat'),
    brand: 'Maje',
    size: '38',
    condition: 'very_good',
    purchasePrice: 6600,
    picture: { kind: 'coat', color: '#A9825A' },
    sellerName: 'Atelier Seconde Vie',
    sellerIsPro: true,
    hoursAgo: 76,
  },
  {
    externalId: 'PM-7058',
    title: i18n.t('Striped sailor jumper'),
    brand: 'Saint James',
    size: 'M',
    condition: 'good',
    purchasePrice: 1850,
    picture: {
      kind: 'sweater',
      color: '#F1ECE0',
      pattern: 'stripes',
      accent: '#22335B',
    },
    sellerName: 'lucie_lyon',
    sellerIsPro: false,
    hoursAgo: 52,
  },
  {
    externalId: 'PM-7093',
    title: i18n.t('Leather shoulder bag'),
    brand: 'Longchamp',
    size: '',
    condition: 'good',
    purchasePrice: 4200,
    picture: { kind: 'bag', color: '#6B3E26' },
    sellerName: 'Le Grenier Chic',
    sellerIsPro: true,
    hoursAgo: 27,
  },
];

/** What the open offer turns into. */
const offeredIn = (i18n: Translator): Sample => ({
  externalId: 'PM-7120',
  title: i18n.t('Dotted midi dress'),
  brand: 'Sézane',
  size: '36',
  condition: 'new_tags',
  purchasePrice: 3800,
  picture: {
    kind: 'dress',
    color: '#2F5D50',
    pattern: 'dots',
    accent: '#F1ECE0',
  },
  sellerName: 'dressing_de_nina',
  sellerIsPro: false,
  hoursAgo: 0,
});

async function invoiceFor(
  i18n: Translator,
  order: RemoteOrder,
): Promise<Uint8Array> {
  const { sheetPdf } = await import('@consign/documents/sheet/pdf');
  const total = order.purchasePrice;
  const vat = vatWithin(total, 20);
  return sheetPdf({
    shop: {
      name: order.sellerName,
      address: '',
      phone: '',
      email: '',
      registrationNumber: '',
      vatNumber: '',
      language: i18n.language,
      timeZone: 'UTC',
      practice: true,
    },
    title: i18n.t('Invoice No. {number}', {
      number: `F-${order.externalId.slice(3)}`,
    }),
    subtitle: i18n.t('Date: {day}', {
      day: i18n.day(order.orderedAt.slice(0, 10)),
    }),
    blocks: [
      {
        kind: 'table',
        columns: [
          { heading: i18n.t('Description'), weight: 4 },
          { heading: i18n.t('Amount'), weight: 1, align: 'right' },
        ],
        rows: [
          [`${order.title}, ${order.brand}`, i18n.money(total - vat)],
          [i18n.t('VAT {rate}', { rate: i18n.percent(20) }), i18n.money(vat)],
        ],
        total: [i18n.t('Total'), i18n.money(total)],
      },
    ],
  });
}

/** The stand-in of practice shops: fixed records, dated from when the shop was made. */
export function practiceMarketplace(
  createdAt: string,
  i18n: Translator,
): Marketplace {
  const [bought, offered] = [boughtIn(i18n), offeredIn(i18n)];
  const ago = (hours: number) => instantAfter(createdAt, -hours * 3_600_000);
  const dated = ({ hoursAgo, ...order }: Sample): RemoteOrder => ({
    ...order,
    orderedAt: ago(hoursAgo),
  });
  const threads: RemoteThread[] = [
    {
      externalId: 'T-1',
      sellerName: offered.sellerName,
      subject: offered.title,
      offer: { price: offered.purchasePrice, status: 'open' },
      messages: [
        {
          id: 'T-1-1',
          from: 'shop',
          text: i18n.t('Hello, would you take €35 for the dress?'),
          sentAt: ago(6),
        },
        {
          id: 'T-1-2',
          from: 'seller',
          text: i18n.t(
            'It still has its tags. I can do €38, and post it tomorrow.',
          ),
          sentAt: ago(2),
        },
      ],
    },
    {
      externalId: 'T-2',
      sellerName: 'lucie_lyon',
      subject: i18n.t('Striped sailor jumper'),
      offer: null,
      messages: [
        {
          id: 'T-2-1',
          from: 'seller',
          text: i18n.t(
            'Posted this morning. Could you tell me when it arrives?',
          ),
          sentAt: ago(45),
        },
      ],
    },
  ];
  return {
    name: i18n.t('Practice marketplace'),
    orders: async () => bought.map(dated),
    threads: async () => threads,
    reply: async () => {},
    answerOffer: async (_threadId, accept) => (accept ? dated(offered) : null),
    confirmReceipt: async () => {},
    requestInvoice: async () => {},
    async invoice(orderId) {
      const order = bought.find(({ externalId }) => externalId === orderId);
      return order?.sellerIsPro ? invoiceFor(i18n, dated(order)) : null;
    },
  };
}
