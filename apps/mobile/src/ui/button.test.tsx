import { screen, userEvent } from '@testing-library/react-native';
import { Button } from './button.tsx';
import { renderComponent } from './test/render-component.tsx';

describe('Button', () => {
  it('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Book" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Book' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  it.each([{ isDisabled: true }, { isLoading: true }])('ignores a press with %o', async (props) => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Book" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Book' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports the busy state while loading', async () => {
    await renderComponent(<Button label="Book" onPress={jest.fn()} isLoading />);

    expect(screen.getByRole('button', { name: 'Book' })).toBeBusy();
  });
});
