import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pressControl(name: string, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function fillRequiredFields(): Promise<void> {
  await enterText('Latitude', '47.65');
  await enterText('Longitude', '−2.76');
  await enterText('Name', 'Conleau');
}
