import { fireEvent, screen } from '@testing-library/react-native';
import { type HostInstance, View } from 'react-native';
import { advanceTime } from './render-app.tsx';

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const ROW_HEIGHT = 72;
const RENDER_DELAY_MS = 500;

/** Sizes the screen's `PagedList` and its rows. It renders no row and accepts no press until then. */
export async function layOutList() {
  jest
    .spyOn(View.prototype as HostInstance, 'measure')
    .mockImplementation((onMeasure) => onMeasure(0, 0, LIST_LAYOUT.width, ROW_HEIGHT, 0, 0));
  // The first page loads before the layout, so that the order of the two is deterministic.
  await advanceTime(RENDER_DELAY_MS);

  const [scrollView] = screen
    .getByTestId('paged-list')
    .queryAll((node) => 'onLayout' in node.props);
  if (!scrollView) {
    throw new Error('testID=paged-list has no descendant with an onLayout handler');
  }
  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
  await advanceTime(RENDER_DELAY_MS);
}
