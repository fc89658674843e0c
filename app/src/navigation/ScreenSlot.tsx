import {
  type ComponentType,
  createContext,
  type JSX,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  type ParamListBase,
  useNavigationState,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { Boundary } from '@app/components/Boundary/Boundary';
import { FrameContext } from '@app/components/Screen/frame';
import { Spinner } from '@app/components/Spinner/Spinner';
import { Box } from '@app/device/bare-views';
import { CashierChip } from '@app/features/cashiers/components/CashierChip';
import { i18n } from '@app/language/i18n';
import { useAppSelector } from '@app/store/hooks';
import { usePalette } from '@app/theme/usePalette';
import { useWide } from '@app/theme/useWide';

import { Layer } from './Layer';
import { knownScreens } from './links';
import type { ScreenName } from './params';
import type { ScreenEntry } from './screen-list';

type RouteProps = NativeStackScreenProps<ParamListBase>;
type Props = RouteProps & { entry: ScreenEntry };

/** The screens of a section that was left are closed. Its stack stays, for Back. */
export const SectionLeft = createContext(false);

const AT_THE_COUNTER: ScreenName[] = ['Home', 'Till'];

const loaded = new Map<string, ComponentType<RouteProps>>();

export async function loadScreen(entry: ScreenEntry): Promise<void> {
  // The list ties each name to its props; the navigator passes them untyped.
  loaded.set(entry.name, (await entry.load()) as ComponentType<RouteProps>);
}

// Not React.lazy, which holds its fallback for 300 ms and never retries.
function LazyScreen({ entry, ...props }: Props): JSX.Element {
  const palette = usePalette();
  const [, settle] = useState(false);
  const Content = loaded.get(entry.name);
  useEffect(() => {
    if (Content) return;
    loadScreen(entry).then(
      () => settle(true),
      error =>
        settle(() => {
          throw error;
        }),
    );
  }, [Content, entry]);
  if (Content) return <Content {...props} />;
  return (
    <Box
      style={[
        styles.waiting,
        { backgroundColor: entry.modal ? palette.veil : palette.page },
      ]}
    >
      <Spinner />
    </Box>
  );
}

/** Loads one screen, and tells its shell what to call it and where Back leads. */
export function ScreenSlot(props: Props): JSX.Element | null {
  const { entry, route, navigation } = props;
  const wide = useWide();
  const left = useContext(SectionLeft);
  const below = useNavigationState(
    state =>
      state.routes[state.routes.findIndex(other => other.key === route.key) - 1]
        ?.name,
  );
  const shopName = useAppSelector(({ session: { account } }) =>
    account && account.user.shopIds.length > 1 ? account.shop.name : undefined,
  );
  const frame = useMemo(() => {
    // The sidebar stands in for More.
    const hasBack = below !== undefined && !(wide && below === 'More');
    const title =
      knownScreens
        .get()
        .find(screen => screen.name === below)
        ?.title() ?? i18n.t('Back');
    return {
      title: entry.title(),
      back: hasBack ? { title, go: navigation.goBack } : undefined,
      reachesBottom: wide || !navigation.getParent(),
      // The sidebar has both.
      ...(!wide &&
        AT_THE_COUNTER.includes(entry.name) && {
          subtitle: shopName,
          accessory: <CashierChip />,
        }),
    };
  }, [below, entry, navigation, shopName, wide]);
  if (left) return null;
  return (
    <Layer seenThrough={entry.modal && wide}>
      <FrameContext value={frame}>
        <Boundary>
          <LazyScreen {...props} />
        </Boundary>
      </FrameContext>
    </Layer>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: 'center' },
});
