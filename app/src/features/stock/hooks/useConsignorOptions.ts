import type { Option } from '@app/components/Picker/option';
import { useLocalQuery } from '@app/db/useLocalQuery';

export const useConsignorOptions = (): Option[] =>
  useLocalQuery(['consignor-options'], db =>
    db.all<Option>(
      'SELECT id AS value, name AS label FROM consignors ORDER BY name_key',
    ),
  ).data ?? [];
