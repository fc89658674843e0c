import type { ServerTodo } from '@consign/domain/server-status/routes';

import type { RowProps } from '@app/components/Row/Row';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';

/** The row on Home for something that the server asks of the owner. */
export function serverChore(todo: ServerTodo): RowProps & { id: string } {
  const rows: Record<ServerTodo, RowProps> = {
    restore: {
      label: i18n.t('Backup restored: check what was lost'),
      icon: 'warning',
    },
    clock: { label: i18n.t('The server’s clock went back'), icon: 'recent' },
    backup: { label: i18n.t('The backup failed'), icon: 'server' },
    verify: {
      label: i18n.t('Confirm your e-mail address'),
      icon: 'email',
      iconColor: 'blue',
      onPress: () => go('ConfirmEmail'),
    },
  };
  return {
    id: todo,
    iconColor: 'red',
    onPress: () => go('Server'),
    ...rows[todo],
  };
}
