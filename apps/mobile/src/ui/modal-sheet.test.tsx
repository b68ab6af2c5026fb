import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ModalSheet } from './modal-sheet.tsx';
import { renderComponent } from './test/render-component.tsx';
import { Text } from './text.tsx';

function createSheet({ isOpen = true, onClose = jest.fn() } = {}) {
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Payment">
      <Text>Cash</Text>
    </ModalSheet>
  );
}

function queryContent() {
  return screen.queryByText('Cash', { includeHiddenElements: true });
}

describe('ModalSheet', () => {
  it('mounts no content while closed', async () => {
    await renderComponent(createSheet({ isOpen: false }));

    expect(queryContent()).toBeNull();
  });

  it('displays its title and content when isOpen turns true', async () => {
    await renderComponent(createSheet({ isOpen: false }));

    await screen.rerender(createSheet({ isOpen: true }));

    expect(screen.getByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
    expect(screen.getByText('Cash')).toBeOnTheScreen();
  });

  it('unmounts its content when isOpen turns false', async () => {
    await renderComponent(createSheet({ isOpen: true }));

    await screen.rerender(createSheet({ isOpen: false }));

    await waitFor(() => expect(queryContent()).toBeNull());
  });

  it('calls onClose for the close button', async () => {
    const onClose = jest.fn();
    await renderComponent(createSheet({ onClose }));

    await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose for a press on the backdrop', async () => {
    const onClose = jest.fn();
    await renderComponent(createSheet({ onClose }));

    await fireEvent.press(screen.getByTestId('modal-sheet-backdrop'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose for a long drag down', async () => {
    const onClose = jest.fn();
    await renderComponent(createSheet({ onClose }));

    fireGestureHandler(getByGestureTestId('modal-sheet-drag'), [
      { translationY: 400, velocityY: 0 },
    ]);

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  if (Platform.OS === 'android') {
    it('calls onClose for the back button', async () => {
      const onClose = jest.fn();
      await renderComponent(createSheet({ onClose }));

      await fireEvent(screen.getByTestId('overlay-modal'), 'requestClose');

      expect(onClose).toHaveBeenCalledTimes(1);
    });
  }
});
