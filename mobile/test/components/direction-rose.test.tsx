import '@/lib/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DirectionRose } from '@/components/ui/direction-rose';

test('single mode checks north for a value of 0', () => {
  render(<DirectionRose mode="single" label="Direction" value={0} onChange={jest.fn()} />);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('From the north');
});

test('single mode reports the pressed sector', () => {
  const onChange = jest.fn();
  render(<DirectionRose mode="single" label="Direction" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name: 'From the south-west' }));
  expect(onChange).toHaveBeenCalledWith(225);
});
