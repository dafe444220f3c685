import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '@/device/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 20 }));

const speakMock = jest.mocked(speak);
let controller: AbortController;

beforeEach(() => {
  speakMock.mockReset();
  jest.mocked(stop).mockReset();
  controller = new AbortController();
});

test('passes the language in the form that the platform parses', () => {
  void speech.speakText('Bonjour', 'fr', controller.signal);
  expect(speakMock.mock.calls[0]?.[1]?.language).toBe(Platform.OS === 'ios' ? 'fr-FR' : 'fr');
});

test('splits a text over maxSpeechInputLength at line ends, else at spaces', async () => {
  speakMock.mockImplementation((_, options) => (options?.onDone as () => void)());
  await speech.speakText('First line.\nA second line that is longer.', 'en', controller.signal);
  expect(speakMock.mock.calls.map(([text]) => text)).toEqual([
    'First line.\n',
    'A second line that ',
    'is longer.',
  ]);
});

test('an abort stops the engine and drops the remaining text', async () => {
  const playback = speech.speakText('First line.\nSecond line.', 'en', controller.signal);
  controller.abort();
  await playback;
  expect(stop).toHaveBeenCalledTimes(1);
  expect(speak).toHaveBeenCalledTimes(1);
});

test('stops an utterance that starts after the abort', () => {
  void speech.speakText('Hello', 'en', controller.signal);
  controller.abort();
  (speakMock.mock.calls[0]?.[1]?.onStart as () => void)();
  expect(stop).toHaveBeenCalledTimes(2);
});

test('rejects when the engine fails', async () => {
  speakMock.mockImplementation((_, options) =>
    (options?.onError as (error: Error) => void)(new Error('No engine')),
  );
  await expect(speech.speakText('Hello', 'en', controller.signal)).rejects.toThrow('No engine');
});
