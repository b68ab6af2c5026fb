import { arktypeResolver } from '@hookform/resolvers/arktype';
import { requestCodeSchema } from '@mobility/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from './button.tsx';
import { FormTextField } from './form-text-field.tsx';
import { renderComponent } from './test/render-component.tsx';

function PhoneForm({ onSubmit }: { onSubmit: (phone: string) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: arktypeResolver(requestCodeSchema),
    defaultValues: { phone: '' },
  });
  const submitForm = handleSubmit(({ phone }) => onSubmit(phone));
  return (
    <>
      <FormTextField control={control} name="phone" label="Phone" errorMessage="Enter 8 digits." />
      <Button label="Send" onPress={() => void submitForm()} />
    </>
  );
}

async function submitPhone(phone: string) {
  await fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

describe('FormTextField', () => {
  it('passes its text to the form', async () => {
    const onSubmit = jest.fn();
    await renderComponent(<PhoneForm onSubmit={onSubmit} />);

    await submitPhone('99112233');

    expect(onSubmit).toHaveBeenCalledWith('99112233');
  });

  it('displays errorMessage when the schema rejects the text', async () => {
    await renderComponent(<PhoneForm onSubmit={jest.fn()} />);

    await submitPhone('99');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 8 digits.');
  });
});
