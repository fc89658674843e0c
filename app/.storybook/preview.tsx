import { StyleSheet, View } from 'react-native';

import type { Preview } from '@storybook/react-vite';

import { KitProvider } from '@app/components/KitProvider/KitProvider';
import { space } from '@app/theme/metrics';

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  globalTypes: {
    scheme: {
      toolbar: { icon: 'mirror', items: ['light', 'dark'], dynamicTitle: true },
    },
  },
  initialGlobals: { scheme: 'light' },
  decorators: (Story, { globals }) => (
    <div style={page}>
      <KitProvider scheme={globals.scheme}>
        <View style={styles.stage}>
          <Story />
        </View>
      </KitProvider>
    </div>
  ),
};

const page = { display: 'flex', height: '100vh' };
const styles = StyleSheet.create({ stage: { flex: 1, paddingTop: space.l } });

export default preview;
