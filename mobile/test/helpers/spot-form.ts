import { enterText } from './enter-text';

export async function fillRequiredFields(): Promise<void> {
  await enterText('Latitude', '47.65');
  await enterText('Longitude', '−2.76');
  await enterText('Name', 'Conleau');
}
