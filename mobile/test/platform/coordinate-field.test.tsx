import '@/lib/i18n';

import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { CoordinateField } from '@/components/position-picker/coordinate-field';

function LatitudeForm() {
  const form = useForm({ defaultValues: { latitude: '' } });
  return (
    <FormProvider {...form}>
      <CoordinateField axis="latitude" onEnter={jest.fn()} onSubmitEditing={jest.fn()} />
    </FormProvider>
  );
}

test('a coordinate field uses a keyboard that has a minus sign', () => {
  render(<LatitudeForm />);
  const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Latitude')).toHaveProp('keyboardType', expectedType);
});
