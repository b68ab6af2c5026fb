import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from './button.tsx';
import { ModalSheet } from './modal-sheet.tsx';
import { Screen } from './screen.tsx';
import { renderComponent } from './test/render-component.tsx';
import { useToast } from './toast.tsx';

function SaveButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast('Could not save', 'danger')} />;
}

describe('showToast', () => {
  it('displays the message once while a sheet is open', async () => {
    await renderComponent(
      <Screen>
        <ModalSheet isOpen onClose={jest.fn()} title="Name">
          <SaveButton />
        </ModalSheet>
      </Screen>,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getAllByText('Could not save')).toHaveLength(1);
  });

  it('removes the message after 4 seconds', async () => {
    await renderComponent(
      <Screen>
        <SaveButton />
      </Screen>,
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    const toast = screen.getByRole('alert');

    await act(() => jest.advanceTimersByTime(4000));

    expect(toast).not.toBeOnTheScreen();
  });
});
