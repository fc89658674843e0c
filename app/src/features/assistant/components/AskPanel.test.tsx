import { screen, userEvent } from '@testing-library/react-native';

import { call } from '@app/api/client';
import { setOnline } from '@app/api/online';

import { renderPart } from '../../../../test/render';

import { AskPanel } from './AskPanel';

jest.mock('@app/api/client', () => ({
  ...jest.requireActual('@app/api/client'),
  call: jest.fn(),
}));

const answer = {
  answerType: 'number',
  payload: {
    reading: 'Sales, 5 January',
    understood: true,
    value: 4200,
    unit: 'money',
  },
  screenLink: 'sales?day=yesterday',
  proposedAction: null,
};

beforeEach(() => {
  setOnline(true);
  jest.mocked(call).mockReset().mockResolvedValue(answer);
});

it('sends nothing when consent is refused', async () => {
  await renderPart(
    <AskPanel initialQuestion="sales yesterday" onOpenLink={jest.fn()} />,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  await screen.findByText('How much did I sell yesterday?');
  expect(call).not.toHaveBeenCalled();
});

it('shows the figure and how the question was read, and opens its screen', async () => {
  const onOpenLink = jest.fn();
  await renderPart(
    <AskPanel initialQuestion="sales yesterday" onOpenLink={onOpenLink} />,
    { user: { aiConsent: true } },
  );
  await screen.findByText('€42.00');
  screen.getByText('Sales, 5 January');
  await userEvent.press(screen.getByRole('button', { name: 'Open screen' }));
  expect(onOpenLink).toHaveBeenCalledWith('sales?day=yesterday');
});
