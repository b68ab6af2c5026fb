import { fireEvent, screen } from '@testing-library/react-native';
import { Screen } from './screen.tsx';
import { renderComponent } from './test/render-component.tsx';

async function renderScrolledScreen(offsetY: number) {
  await renderComponent(<Screen title="Settings">{null}</Screen>);
  await fireEvent.scroll(screen.getByTestId('screen-scroll-body'), {
    nativeEvent: { contentOffset: { y: offsetY } },
  });
}

describe('Screen', () => {
  it('displays the title once at the top of the content', async () => {
    await renderScrolledScreen(0);

    expect(screen.getAllByText('Settings', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('repeats the title in the header after it scrolls away', async () => {
    await renderScrolledScreen(100);

    expect(screen.getAllByText('Settings', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('hides the repeated title from screen readers', async () => {
    await renderScrolledScreen(100);

    expect(screen.getAllByText('Settings')).toHaveLength(1);
  });
});
