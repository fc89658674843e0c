import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { cents, text } from '@consign/domain/api/fields';

import { renderPart } from '../../../test/render';
import { FormPopup } from '../Modal/FormPopup';
import { SwitchRow } from '../Row/SwitchRow';

import { AmountField, TextField } from './Fields';
import { Form } from './Fields.stories';

const save = () =>
  userEvent.press(screen.getByRole('button', { name: 'Save' }));

test('errors show under their fields, and an amount is saved in cents', async () => {
  await renderPart(<Form />);
  await save();
  expect(screen.getByText('This is needed')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();

  await userEvent.type(screen.getByLabelText('Title'), 'Coat');
  await userEvent.type(screen.getByLabelText('Price'), '12,5');
  await save();
  expect(screen.getByText('Coat: 1250 cents')).toBeOnTheScreen();
});

test('an unreadable amount says how to write it', async () => {
  await renderPart(<Form />);
  await userEvent.type(screen.getByLabelText('Price'), '12 50');
  await save();
  expect(
    screen.getByText('Write an amount like 12 or 12.50'),
  ).toBeOnTheScreen();
});

function WithHiddenFields({ onSubmit }) {
  const form = useForm({
    resolver: zodResolver(z.object({ cost: cents.nullable(), note: text(3) })),
    defaultValues: { cost: null, note: '' },
  });
  const [own, setOwn] = useState(true);
  return (
    <FormPopup title="Piece" form={form} onSubmit={onSubmit} onClose={() => {}}>
      <SwitchRow label="Own" value={own} onChange={setOwn} />
      {own && <AmountField control={form.control} name="cost" label="Cost" />}
      {own && <TextField control={form.control} name="note" label="Note" />}
    </FormPopup>
  );
}

async function typeHideAndSave(label: string, typed: string) {
  const onSubmit = jest.fn();
  await renderPart(<WithHiddenFields onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText(label), typed);
  await userEvent.press(screen.getByRole('switch'));
  await save();
  return onSubmit.mock.calls;
}

test('an unreadable amount that was hidden does not block Save', async () => {
  expect(await typeHideAndSave('Cost', 'x')).toEqual([
    [{ cost: null, note: '' }],
  ]);
});

test('a hidden field that blocks Save is named', async () => {
  expect(await typeHideAndSave('Note', 'Long')).toEqual([]);
  expect(
    screen.getByText(
      'Check “Note”, which is hidden now: Use at most 3 characters',
    ),
  ).toBeOnTheScreen();
});
