import type { JSX, ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Modal screens are presented above the root view; this goes above them. */
export function TopLayer({ children }: { children: ReactNode }): JSX.Element {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
