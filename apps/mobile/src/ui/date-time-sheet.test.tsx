import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { DateTimeSheet } from './date-time-sheet.tsx';
import { renderComponent } from './test/render-component.tsx';

function createSheet(props: Partial<ComponentProps<typeof DateTimeSheet>> = {}) {
  return (
    <DateTimeSheet
      isOpen
      onClose={jest.fn()}
      title="Start"
      value={null}
      now={new Date('2027-01-08T06:42+08:00')}
      min={new Date('2027-01-08T07:12+08:00')}
      max={new Date('2027-01-11T12:25+08:00')}
      onChange={jest.fn()}
      {...props}
    />
  );
}

async function selectOption(name: string) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

describe('DateTimeSheet', () => {
  it('preselects the first 10-minute step after min', async () => {
    await renderComponent(createSheet());

    expect(screen.getByText('Today, 07:20 · Ulaanbaatar time')).toBeOnTheScreen();
  });

  it('returns the selected day, hour and minute in Ulaanbaatar time', async () => {
    const onChange = jest.fn();
    await renderComponent(createSheet({ onChange }));

    await selectOption('Tomorrow');
    await selectOption('Hour 05');
    await selectOption('Minute 30');
    await pressButton('Confirm');

    expect(onChange).toHaveBeenCalledWith(new Date('2027-01-08T21:30Z'));
  });

  it('disables the minutes before min', async () => {
    await renderComponent(createSheet());

    expect(screen.getByRole('radio', { name: 'Minute 10' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Minute 20' })).toBeEnabled();
  });

  it('omits the hours that end before min', async () => {
    await renderComponent(createSheet());

    expect(screen.queryByRole('radio', { name: 'Hour 06' })).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Hour 07' })).toBeEnabled();
  });

  it('limits the time to max on the last day', async () => {
    await renderComponent(createSheet({ value: new Date('2027-01-09T18:00+08:00') }));

    await selectOption('Mon 11 Jan');

    expect(screen.getByText('Mon 11 Jan, 12:20 · Ulaanbaatar time')).toBeOnTheScreen();
  });

  it('discards an unconfirmed selection when reopened', async () => {
    await renderComponent(createSheet());
    await selectOption('Tomorrow');

    await screen.rerender(createSheet({ isOpen: false }));
    await screen.rerender(createSheet({ isOpen: true }));

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  it('calls onSelectNow for the Now button', async () => {
    const onSelectNow = jest.fn();
    await renderComponent(createSheet({ onSelectNow }));

    await pressButton('Now');

    expect(onSelectNow).toHaveBeenCalledTimes(1);
  });

  it('names the days in Mongolian', async () => {
    await renderComponent(createSheet(), 'mn');

    expect(screen.getByRole('radio', { name: 'Да 1-р сарын 11' })).toBeOnTheScreen();
  });
});
