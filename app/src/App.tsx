import { Text } from 'react-native';
import type { ReactElement } from 'react';

export function App(): ReactElement {
  return <Text>Consign Till</Text>;
}
