import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from './test/render-component.tsx';
import { TextField } from './text-field.tsx';

describe('TextField', () => {
  it('reports entered text', async () => {
    const onChangeText = jest.fn();
    await renderComponent(<TextField label="Name" value="" onChangeText={onChangeText} />);

    await fireEvent.changeText(screen.getByLabelText('Name'), 'Сараа');

    expect(onChangeText).toHaveBeenCalledWith('Сараа');
  });

  it('keeps a hidden label as the accessible name', async () => {
    await renderComponent(<TextField label="Phone" value="99112233" isLabelHidden />);

    expect(screen.queryByText('Phone')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('99112233');
  });

  it('displays its error as an alert', async () => {
    await renderComponent(<TextField label="Name" value="" error="Enter your name." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
  });

  it('counts characters against maxLength', async () => {
    await renderComponent(<TextField label="Note" value="Gate 2" maxLength={200} hasCounter />);

    expect(screen.getByText('6/200')).toBeOnTheScreen();
  });
});
