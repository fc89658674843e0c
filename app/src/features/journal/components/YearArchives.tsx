import type { JSX } from 'react';

import { useMutation } from '@tanstack/react-query';

import { getYearArchive } from '@consign/domain/journal/routes';

import { call } from '@app/api/client';
import { Group } from '@app/components/Group/Group';
import { Row } from '@app/components/Row/Row';
import { toastError } from '@app/components/Toast/toast';
import { saveFile } from '@app/device/files';
import { i18n } from '@app/language/i18n';

export function YearArchives({ years }: { years: string[] }): JSX.Element {
  const download = useMutation({
    mutationFn: (year: string) =>
      call(getYearArchive, { query: { year } }, { timeoutMs: 180_000 }).then(
        saveFile,
      ),
    onError: error => toastError(error),
  });
  return (
    <Group
      footer={i18n.t(
        'An archive holds the year’s journal, its hashes and a notice in French. Keep it for six years, away from the server.',
      )}
    >
      {years.map(year => (
        <Row
          key={year}
          label={i18n.t('Download the {year} archive', { year })}
          icon="download"
          tone="tint"
          busy={download.isPending && download.variables === year}
          onPress={() => download.mutate(year)}
        />
      ))}
    </Group>
  );
}
