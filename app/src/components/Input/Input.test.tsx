import { useState } from 'react';

import { screen, userEvent } from '@testing-library/react-native';

import { renderPart } from '../../../test/render';

import { Rows } from './Input.stories';
import { TextRow } from './TextRow';

test.each([
  ['7', '700', '7.00'],
  ['7,', '700', '7.00'],
  ['1 200.5', '120050', '1200.50'],
  ['12€50', '1250', '12.50'],
  ['12 50', 'NaN', '12 50'],
  ['7.555', 'NaN', '7.555'],
  ['-3', 'NaN', '-3'],
])('%s is read as %s and left as %s', async (typed, read, left) => {
  await renderPart(<Rows />);
  const field = screen.getByLabelText('Float');
  await userEvent.clear(field);
  await userEvent.type(field, typed);
  expect(screen.getByText(read)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue(left);
});

test('a label scanned into an amount is left out', async () => {
  jest.useFakeTimers();
  await renderPart(<Rows />);
  const field = screen.getByLabelText('Float');
  await userEvent.type(field, '100000000018', { submitEditing: true });
  expect(field).toHaveDisplayValue('12.50');
  expect(screen.getByText('1250')).toBeOnTheScreen();
  expect(screen.getByText(/A scan does not go here/)).toBeOnTheScreen();
});

test('quick typing in a text field is kept', async () => {
  jest.useFakeTimers();
  function Brand() {
    const [brand, setBrand] = useState('');
    return <TextRow label="Brand" value={brand} onChange={setBrand} />;
  }
  await renderPart(<Brand />);
  const field = screen.getByLabelText('Brand');
  await userEvent.type(field, 'Levis501', { submitEditing: true });
  expect(field).toHaveDisplayValue('Levis501');
});
