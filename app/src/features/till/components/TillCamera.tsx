import { useIsFocused } from '@react-navigation/native';
import type { JSX } from 'react';

import { storedText } from '@consign/domain/language/reason';
import { codeReadings } from '@consign/domain/till/scanner';

import { CameraScanner } from '@app/features/photos/components/CameraScanner';
import { useAppDispatch } from '@app/store/hooks';

import { takeScan } from '../scanning';
import { tillActions } from '../slice';

interface Props {
  low: boolean;
  onClose: () => void;
  onUnavailable: () => void;
}

export function TillCamera({
  low,
  onClose,
  onUnavailable,
}: Props): JSX.Element | null {
  const dispatch = useAppDispatch();
  if (!useIsFocused()) return null;
  return (
    <CameraScanner
      low={low}
      onScan={code =>
        dispatch(takeScan(codeReadings(code), { byCamera: true }))
      }
      onClose={onClose}
      onUnavailable={message => {
        dispatch(
          tillActions.noticeSet({ reason: storedText(message), warns: true }),
        );
        onUnavailable();
      }}
    />
  );
}
