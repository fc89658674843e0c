import { defineReasons } from '../language/reason';

export const photosReasons = defineReasons('photos', {
  notFound: i18n => i18n.t('This photo was not found.'),
  notJpeg: i18n => i18n.t('Send the photo as a whole JPEG file.'),
  quotaFull: (i18n, p: { gigabytes: number }) =>
    i18n.t(
      'This shop’s photos have filled their {quota} GB. Ask whoever runs the server for more room, then try again.',
      { quota: i18n.number(p.gigabytes) },
    ),
});
