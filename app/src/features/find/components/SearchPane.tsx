import { type JSX, useRef, useState } from 'react';

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';

import { Banner } from '@app/components/Banner/Banner';
import type { InputHandle } from '@app/components/Input/input';
import { SearchField } from '@app/components/SearchField/SearchField';
import { toastError } from '@app/components/Toast/toast';
import { haptic } from '@app/device/haptics';
import { CameraScanner } from '@app/features/photos/components/CameraScanner';
import { PhotoSearch } from '@app/features/photos/components/PhotoSearch';
import { i18n } from '@app/language/i18n';
import { go } from '@app/navigation/navigate';
import { space } from '@app/theme/metrics';

import { openCode } from '../open-code';

import { FindResults } from './FindResults';
import { Recents } from './Recents';

export interface SearchText {
  typed: string;
  onType: (text: string) => void;
}

export function SearchPane({
  typed,
  onType,
  onAsk,
}: SearchText & {
  onAsk: (question: string) => void;
}): JSX.Element {
  const field = useRef<InputHandle>(null);
  const [tool, setTool] = useState<'scan' | 'photo' | null>(null);
  const [cameraProblem, setCameraProblem] = useState<string>();
  const text = typed.trim();

  return (
    <>
      <SearchField
        ref={field}
        label={i18n.t('Search the shop')}
        autoFocus
        value={typed}
        onChangeText={onType}
        submitBehavior="submit"
        onSubmitEditing={() => openCode(text).catch(toastError)}
        actions={[
          {
            icon: 'photoSearch',
            label: i18n.t('Search by photo'),
            onPress: () => setTool('photo'),
          },
          {
            icon: 'scan',
            label: i18n.t('Use the camera'),
            onPress: () => setTool(tool === 'scan' ? null : 'scan'),
          },
        ]}
      />
      {tool === 'scan' && (
        <CameraScanner
          onScan={code => {
            haptic('scan');
            onType(code);
            openCode(code).catch(toastError);
          }}
          onClose={() => setTool(null)}
          onUnavailable={message => {
            setTool(null);
            setCameraProblem(message);
            field.current?.focus();
          }}
        />
      )}
      {tool === 'photo' && (
        <PhotoSearch
          onPick={({ id }) => go('Item', { id })}
          onClose={() => setTool(null)}
        />
      )}
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={content}
      >
        {cameraProblem && !text && (
          <Banner message={cameraProblem} icon="camera" />
        )}
        {text ? (
          <FindResults text={text} onAsk={() => onAsk(text)} />
        ) : (
          <Recents onPick={onType} />
        )}
      </BottomSheetScrollView>
    </>
  );
}

const content = { paddingVertical: space.s };
