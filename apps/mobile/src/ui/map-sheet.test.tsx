import { fireEvent, screen } from '@testing-library/react-native';
import { MapSheet } from './map-sheet.tsx';
import { renderComponent } from './test/render-component.tsx';
import { Text } from './text.tsx';

async function renderCollapsedSheet() {
  await renderComponent(
    <MapSheet header={<Text>Header</Text>} footer={<Text>Footer</Text>}>
      <Text>Body</Text>
    </MapSheet>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Show more map' }));
}

describe('MapSheet', () => {
  it('hides only its body when collapsed', async () => {
    await renderCollapsedSheet();

    expect(screen.queryByText('Body')).not.toBeOnTheScreen();
    expect(screen.getByText('Header')).toBeOnTheScreen();
    expect(screen.getByText('Footer')).toBeOnTheScreen();
  });

  it('expands on a second press of the handle', async () => {
    await renderCollapsedSheet();

    await fireEvent.press(screen.getByRole('button', { name: 'Show details' }));

    expect(screen.getByText('Body')).toBeOnTheScreen();
  });
});
