import { defineReasons } from '../language/reason';

export const policeRegisterReasons = defineReasons('policeRegister', {
  notFound: i18n => i18n.t('This register line was not found.'),
  idTaken: i18n => i18n.t('A register line has this id already.'),
  appendOnly: i18n =>
    i18n.t(
      'A saved register line can never be changed. Add a correction instead.',
    ),
  correctedMeanwhile: (i18n, p: { seq: number }) =>
    i18n.t('Someone else corrected the same detail first, in line {seq}.', p),
  notAllReceived: i18n =>
    i18n.t(
      'This device has not received every line yet. Export once it has synced.',
    ),
  noLines: i18n => i18n.t('No line was entered on these days.'),
  tooLongForPdf: i18n =>
    i18n.t('A PDF holds up to 5,000 lines. Choose fewer days, or CSV.'),
});
