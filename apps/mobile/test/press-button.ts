import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';

function isReceivingTouches({ props, parent }: TestInstance): boolean {
  return props.pointerEvents !== 'none' && (!parent || isReceivingTouches(parent));
}

/** Waits until the button receives touches. A list renders its rows some frames before they do. */
export async function pressButton(name: string | RegExp) {
  const button = await waitFor(() => {
    const element = screen.getByRole('button', { name });
    if (!isReceivingTouches(element)) {
      throw new Error(`Button name=${String(name)} is inside a view with pointerEvents=none`);
    }
    return element;
  });
  await userEvent.press(button);
}
