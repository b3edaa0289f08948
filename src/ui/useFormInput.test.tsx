import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderUi } from '@test/renderUi';

import { Button } from './Button';
import { FormChipGroup } from './FormChipGroup';
import { FormNumberField } from './FormNumberField';
import { FormTextField } from './FormTextField';

const UNITS = [
  { value: 'g', label: 'Grams' },
  { value: 'viss', label: 'Viss' },
];

function PackForm({ onSubmit, resolver }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', amount: '', unit: 'g' },
    resolver,
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <FormNumberField control={control} name="amount" label="Amount" />
      <FormChipGroup control={control} name="unit" options={UNITS} />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function pressSave() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('submits the values of the bound fields', async () => {
  const onSubmit = jest.fn();
  renderUi(<PackForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'ဂျုံ');
  fireEvent.changeText(screen.getByLabelText('Amount'), '2.5');
  fireEvent.press(screen.getByRole('radio', { name: 'Viss' }));

  await pressSave();

  expect(onSubmit).toHaveBeenCalledWith({ name: 'ဂျုံ', amount: '2.5', unit: 'viss' });
});

test("shows the resolver's message beside the field", async () => {
  const errors = { amount: { type: 'required', message: 'Enter an amount' } };
  renderUi(<PackForm resolver={() => ({ values: {}, errors })} />);

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount');
});
