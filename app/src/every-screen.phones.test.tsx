import { act, screen, waitFor } from '@testing-library/react-native';

import { accountAt, apiAt } from '../../e2e/support/api';
import { appOnRealServer } from '../test/render-app';

import { queryClient } from './api/query-client';
import { openLink } from './navigation/links';
import { goToSection, navigationRef } from './navigation/navigate';
import { appScreens } from './navigation/registry';

const app = appOnRealServer();

async function linksToRecords(owner) {
  const [item] = (await owner.get('/items?status=in_stock')).items;
  const [lot] = (await owner.get('/lots')).lots;
  const [payout] = (await owner.get('/payouts')).payouts;
  const consignor = `consignors/${payout.consignorId}`;
  return [
    `stock/${item.id}`,
    `stock/${item.id}/merge`,
    `labels/print?ids=${item.id}`,
    `police-register/${item.id}`,
    `police-register/${item.id}/correct`,
    `lots/${lot.id}`,
    `payouts/${payout.id}`,
    consignor,
    ...['ledger', 'contract', 'payout'].map(page => `${consignor}/${page}`),
  ];
}

// A browser lets much pass that stops a phone, such as text outside a Text.
test('a phone draws each screen of a practice shop', async () => {
  const owner = accountAt(
    app.url(),
    await apiAt(app.url()).post('/practice-shops'),
  );
  await app.start(owner);
  await screen.findByLabelText('Sync: Up to date');
  const links = [
    ...appScreens.map(({ path }) => path).filter(path => !path.includes(':')),
    ...(await linksToRecords(owner)),
  ];

  for (const link of links) {
    await act(async () => expect(openLink(link)).toBe(true));
    const opened = appScreens.find(
      ({ name }) => name === navigationRef.getCurrentRoute().name,
    );
    await act(opened.load);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(async () => {});
    expect(screen.queryByText(/ran into a problem/)).not.toBeOnTheScreen();
    await act(async () => goToSection('More'));
  }
});
