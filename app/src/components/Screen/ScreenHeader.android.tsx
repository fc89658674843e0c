import type { JSX } from 'react';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { facts } from '@consign/domain/text/facts';

import { i18n } from '@app/language/i18n';
import { usePalette } from '@app/theme/usePalette';

import { IconButton } from '../Button/IconButton';

import type { HeaderProps } from './header-props';
import { PracticeMark } from './PracticeMark';

export function ScreenHeader({
  title,
  subtitle,
  accessory,
  back,
  actions,
}: HeaderProps): JSX.Element {
  const palette = usePalette();
  // The bar starts under the status bar, whose icons suit the page and not the tint.
  const { top } = useSafeAreaInsets();
  return (
    <Appbar.Header
      statusBarHeight={0}
      style={{ backgroundColor: palette.tint, marginTop: top }}
    >
      {back && (
        <IconButton
          icon="back"
          label={i18n.t('Back to {screen}', { screen: back.title })}
          color="onTint"
          onPress={back.go}
        />
      )}
      <Appbar.Content title={facts(title, subtitle)} color={palette.onTint} />
      <PracticeMark />
      {accessory}
      {actions?.map(action => (
        <IconButton key={action.label} {...action} color="onTint" />
      ))}
    </Appbar.Header>
  );
}
