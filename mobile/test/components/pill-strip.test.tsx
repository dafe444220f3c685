import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Pill, PillStrip } from '@/components/ui/pill';

const LABELS = ['Kitesurf', 'Surf', 'Kayak', 'Hiking'];
const PILL_WIDTH = 200;
const STRIP_WIDTH = 300;

function Strip({ selectedLabel }: { selectedLabel: string }) {
  return (
    <PillStrip label="Activity">
      {LABELS.map((label) => (
        <Pill key={label} label={label} isSelected={label === selectedLabel} onPress={jest.fn()} />
      ))}
    </PillStrip>
  );
}

function renderStrip(selectedLabel: string) {
  render(<Strip selectedLabel={selectedLabel} />);
  screen.getAllByRole('radio').forEach((pill, index) => {
    const layout = { x: index * PILL_WIDTH, width: PILL_WIDTH };
    fireEvent(pill, 'layout', { nativeEvent: { layout } });
  });
  const layout = { x: 0, width: STRIP_WIDTH };
  fireEvent(screen.getByLabelText('Activity'), 'layout', { nativeEvent: { layout } });
}

test('a strip opens centred on its selected pill', () => {
  renderStrip('Kayak');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 350 }),
  );
});

test('a strip follows a selection that changes from outside', () => {
  renderStrip('Kitesurf');
  screen.rerender(<Strip selectedLabel="Hiking" />);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 550 }),
  );
});
