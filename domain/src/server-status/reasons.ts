import { defineReasons } from '../language/reason';

export const serverStatusReasons = defineReasons('serverStatus', {
  backupDiskFull: i18n => i18n.t('The disk for backups is too full.'),
  backupFolderClosed: i18n =>
    i18n.t('The server cannot write to its backup folder.'),
  backupToolMissing: i18n =>
    i18n.t('The program pg_dump is not installed on the server.'),
  backupFailed: i18n => i18n.t('The server’s log gives the cause.'),
});
