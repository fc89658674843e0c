import { screen } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Waiting } from './Spinner.stories';

test('it has a name', async () => {
  await renderPart(<Waiting />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
