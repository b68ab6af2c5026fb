import { fireEvent, screen } from '@testing-library/react-native';
import { SheetBody } from './sheet-body.tsx';
import { renderComponent } from './test/render-component.tsx';
import { Text } from './text.tsx';

async function renderBody(heights: { viewportHeight: number; contentHeight: number }) {
  await renderComponent(
    <SheetBody gap="md" hasFooter>
      <Text>Body</Text>
    </SheetBody>,
  );
  const scrollView = screen.getByTestId('sheet-body');
  await fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: heights.viewportHeight } },
  });
  await fireEvent(scrollView, 'contentSizeChange', 390, heights.contentHeight);
  return scrollView;
}

describe('SheetBody', () => {
  it('has no fade when its content fits', async () => {
    await renderBody({ viewportHeight: 300, contentHeight: 300 });

    expect(screen.queryByTestId(/scroll-fade/)).not.toBeOnTheScreen();
  });

  it('fades the bottom edge when its content overflows', async () => {
    await renderBody({ viewportHeight: 300, contentHeight: 500 });

    expect(screen.getByTestId('scroll-fade-bottom')).toBeOnTheScreen();
  });

  it('fades only the top edge at the end of its content', async () => {
    const scrollView = await renderBody({ viewportHeight: 300, contentHeight: 500 });

    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });

    expect(screen.getByTestId('scroll-fade-top')).toBeOnTheScreen();
    expect(screen.queryByTestId('scroll-fade-bottom')).not.toBeOnTheScreen();
  });
});
