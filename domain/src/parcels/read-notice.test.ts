import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyNotice, readNotice } from './read-notice';

const receivedAt = '2027-01-05T09:00:00.000Z';
const read = (from, subject, text) =>
  readNotice({ from, subject, text, receivedAt });

// Model-written, in the style of each carrier.
describe('readNotice', () => {
  it.each([
    [
      'noreply@mondialrelay.fr',
      'Votre colis 48213377 est disponible',
      'Bonjour,\n\nIl vous attend au Point Relais® TABAC DE LA GARE jusqu’au 14/01.',
      ['Mondial Relay', '48213377', 'ready', 'TABAC DE LA GARE'],
    ],
    [
      'noreply@mondialrelay.fr',
      'Des nouvelles de votre colis',
      'Votre colis n° 48213377 a été pris en charge. Nous vous écrirons dès qu’il est disponible.',
      ['Mondial Relay', '48213377', 'in_transit', null],
    ],
    [
      'noreply@mondialrelay.fr',
      'Merci !',
      'Vous avez retiré votre colis 48213377.',
      ['Mondial Relay', '48213377', 'collected', null],
    ],
    [
      'noreply@notif-colissimo-laposte.info',
      'Votre Colissimo arrive bientôt',
      'Le 6A12345678901 sera livré demain.',
      ['Colissimo', '6A12345678901', 'in_transit', null],
    ],
    [
      'info@colissimo.fr',
      'Votre colis est à retirer',
      'N° de suivi : 8R98765432109\nPoint de retrait :\nLa Poste Bastille, 12 rue Castex',
      [
        'Colissimo',
        '8R98765432109',
        'ready',
        'La Poste Bastille, 12 rue Castex',
      ],
    ],
    [
      'avis@chronopost.fr',
      'Votre colis XW123456789TS a été livré',
      'Il est disponible dans votre relais Pickup Presse du Marché.',
      ['Chronopost', 'XW123456789TS', 'ready', 'Presse du Marché'],
    ],
    [
      'avis@chronopost.fr',
      'Votre colis XW123456789TS a été livré',
      'Il a été remis à 10h12.',
      ['Chronopost', 'XW123456789TS', 'collected', null],
    ],
    [
      'info@relaiscolis.com',
      'Votre colis vous attend',
      'Numéro de colis : VD3400123456\nVotre relais : Fleurs & Co',
      ['Relais Colis', 'VD3400123456', 'ready', 'Fleurs & Co'],
    ],
    [
      'pkginfo@ups.com',
      'UPS Update: Package Scheduled for Delivery',
      'Your package is on the way.\n\n1Z999AA10123456784',
      ['UPS', '1Z999AA10123456784', 'in_transit', null],
    ],
    [
      'pkginfo@ups.com',
      'Your parcel was delivered to a UPS Access Point',
      'Tracking Number: 1Z999AA10123456784\nUPS Access Point Location: Corner News',
      ['UPS', '1Z999AA10123456784', 'ready', 'Corner News'],
    ],
    [
      'noreply@dhl.com',
      'Your shipment has been delivered',
      'Call 0825100080.\nWaybill No. 1234567890',
      ['DHL', '1234567890', 'collected', null],
    ],
    [
      'noreply@dhl.com',
      'Shipment notification',
      'Shipment 1234567890 was picked up from the sender.',
      ['DHL', '1234567890', 'in_transit', null],
    ],
    [
      'yourorder@dpd.co.uk',
      'Your parcel is ready to collect',
      'Your parcel: 1550 1234 5678 90\n\nCollect it from Green Grocer until Friday.',
      ['DPD', '15501234567890', 'ready', 'Green Grocer'],
    ],
    [
      'shop@example.com',
      'Votre commande 20270105 est expédiée',
      'En relais colis, par Mondial Relay. Numéro de suivi : 77001234',
      ['Mondial Relay', '77001234', 'in_transit', null],
    ],
    [
      'noreply@mondialrelay.fr',
      'Colis 48213377',
      'Votre colis est arrivé. Retirez-le au Point Relais Tabac St. Jean, 3 av. Foch. À bientôt.',
      ['Mondial Relay', '48213377', 'ready', 'Tabac St. Jean, 3 av. Foch'],
    ],
    [
      'noreply@mondialrelay.fr',
      'Ton colis 48213377 t’attend !',
      'Il est au Point Relais Presse du Marché, 3\nrue des Halles\n75001 Paris\nHoraires : 9h-19h',
      [
        'Mondial Relay',
        '48213377',
        'ready',
        'Presse du Marché, 3 rue des Halles, 75001 Paris',
      ],
    ],
    [
      'noreply@dhl.de',
      'Shipment 1234567890',
      'Delivered to Packstation 112. Please pick it up within 7 days, otherwise it is being returned.',
      ['DHL', '1234567890', 'ready', 'Packstation 112'],
    ],
    [
      'noreply@dhl.de',
      'Shipment 1234567890',
      'Your shipment was delivered. Thank you. Please pick it up.',
      ['DHL', '1234567890', 'ready', null],
    ],
    [
      'noreply@mondialrelay.fr',
      'Votre colis 48213377 vous attend',
      'Sans retrait sous 8 jours, il est retourné à l’expéditeur.',
      ['Mondial Relay', '48213377', 'ready', null],
    ],
    [
      'noreply@mondialrelay.fr',
      'Votre colis 48213377',
      'Votre colis n’a pas été retiré et a été retourné à l’expéditeur.',
      ['Mondial Relay', '48213377', 'returned', null],
    ],
    [
      'pkginfo@ups.com',
      'Your package is being returned to the sender',
      '1Z999AA10123456784 was waiting for you for 7 days.',
      ['UPS', '1Z999AA10123456784', 'returned', null],
    ],
  ])(
    'reads %s: %s',
    (from, subject, text, [carrier, tracking, status, pickupPoint]) => {
      expect(read(from, subject, text)).toEqual({
        carrier,
        tracking,
        status,
        pickupPoint,
        updatedAt: receivedAt,
      });
    },
  );

  const statusOf = text =>
    read('noreply@mondialrelay.fr', 'Votre colis 48213377', text)?.status;

  it.each([
    'Tout colis non retiré sous 8 jours est retourné à l’expéditeur.',
    'Après 14 jours, il est renvoyé à l’expéditeur.',
    'Il repart chez l’expéditeur au bout de dix jours.',
    'Après le 14/01, il est retourné à l’expéditeur.',
    'Un colis qui n’a pas été retiré à temps est retourné.',
    'En cas de non-retrait, il est retourné.',
    'S’il n’a pas été retiré, il est retourné.',
    'Si votre colis a été retourné, écrivez-nous.',
    'Any parcel returned to the sender is refunded.',
  ])('takes “%s” for a warning', warning => {
    const ready = 'Votre colis est disponible au Point Relais Tabac Foch.';
    expect(statusOf(`${ready} ${warning}`)).toBe('ready');
    expect(statusOf(`${warning} ${ready}`)).toBe('ready');
    expect(statusOf(`Il est en route. ${warning}`)).toBe('in_transit');
  });

  it('takes a return in the present tense for a warning once the parcel is said to wait', () => {
    expect(statusOf('Il vous attend. Ensuite, il est renvoyé.')).toBe('ready');
  });

  it.each([
    'Votre colis est retourné à l’expéditeur.',
    'Après 14 jours, il a été renvoyé à l’expéditeur.',
    'Non retiré après 14 jours, votre colis est retourné à l’expéditeur.',
    'Votre colis est arrivé au Point Relais Tabac Foch. N’ayant pas été retiré, il est retourné.',
    'Faute de retrait, votre colis a été retourné.',
    'Votre colis n’a pas été retiré sous 8 jours et repart chez l’expéditeur.',
    'Non retiré après 14 jours, votre colis est en cours de retour.',
    'Il était à retirer avant le 14/01. Il est retourné à l’expéditeur.',
    'Votre colis a été retourné, écrivez-nous si besoin.',
  ])('takes “%s” for a return', text => {
    expect(statusOf(text)).toBe('returned');
  });

  it('ignores mail with no carrier, no tracking number or no news', () => {
    expect(
      read('a@example.com', 'Pop-ups shipped', 'Parcel 12345678'),
    ).toBeNull();
    expect(
      read('news@dhl.com', 'Shipped in a day', 'Call 0825100080'),
    ).toBeNull();
    expect(
      read('survey@dhl.com', 'Your opinion', 'About shipment 1234567890'),
    ).toBeNull();
  });
});

it('ends with the same parcel whatever order its notices come in', () => {
  const notices = [
    { status: 'in_transit', pickupPoint: 'Planned', updatedAt: '1' },
    { status: 'ready', pickupPoint: 'Actual', updatedAt: '2' },
    { status: 'returned', pickupPoint: 'Actual', updatedAt: '3' },
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(notices, { minLength: 3 }), shuffled => {
      expect(shuffled.reduce(applyNotice)).toEqual(notices[2]);
    }),
  );
});
