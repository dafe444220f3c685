import { act, fireEvent, screen } from 'expo-router/testing-library';

import { AI_PROVIDER_DEFAULTS } from '@/domain/ai-credential';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';
import type { SummaryResult } from '@/services/summary-model';
import { readCredential, saveCredential } from '@/stores/ai-credential';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { createConstantForecastProvider } from '../fakes/constant-forecast-provider';
import { createManualNetworkMonitor } from '../fakes/manual-network-monitor';
import { createMemorySecretStorage } from '../fakes/memory-secret-storage';
import { createRecordingSpeech } from '../fakes/recording-speech';
import { buildSpot, TEST_NOW } from '../helpers/builders';
import { advanceTime, renderApp } from '../helpers/render-app';

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}

async function openAssistant(apiKey = TEST_API_KEY, services: Partial<Services> = {}) {
  const secrets = createMemorySecretStorage();
  const speech = createRecordingSpeech();
  await saveCredential(secrets, { provider: 'openai', ...AI_PROVIDER_DEFAULTS.openai, apiKey });
  await renderApp({
    url: '/more',
    spots: [buildSpot()],
    services: { secrets, speech, ...services },
  });
  await pressButton('Assistant');
  return { secrets, utterances: speech.utterances };
}

describe('a spoken summary', () => {
  async function startSummary() {
    const { utterances } = await openAssistant();
    await pressButton('Summarise my day');
    return utterances;
  }

  test('shows the verdict', async () => {
    await startSummary();
    expect(screen.getByText('Kitesurf · Go')).toBeOnTheScreen();
  });

  test('gives the confidence of the compared models', async () => {
    const utterances = await startSummary();
    expect(utterances[0]?.text).toContain('This window is likely');
  });

  test.each(['Stop', 'Back'])('is aborted by %s', async (buttonName) => {
    const utterances = await startSummary();
    await pressButton(buttonName);
    expect(utterances.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  test('is repeated by Replay', async () => {
    const utterances = await startSummary();
    await pressButton('Stop');
    await pressButton('Replay');
    expect(utterances[1]).toMatchObject({
      text: expect.stringMatching(/^Here’s the overview\. Penthièvre is the pick today/),
      signal: { aborted: false },
    });
  });
});

test.each([
  ['unknown', /^Key invalid/],
  ['test-wrong-answer', /did not follow the rules/],
])(
  'the key %s falls back to the local summary, with its error message',
  async (apiKey, expected) => {
    const { utterances } = await openAssistant(apiKey);
    await pressButton('Summarise my day');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(utterances[0]?.text).toMatch(/^Here is the local summary/);
  },
);

test('the model is asked although the network monitor reports offline', async () => {
  const network = createManualNetworkMonitor();
  const { utterances } = await openAssistant(TEST_API_KEY, { network });
  act(() => network.setOnline(false));
  await pressButton('Summarise my day');
  expect(utterances[0]?.text).toMatch(/^Here’s the overview\. Penthièvre is the pick today/);
});

test('offline, a failed request gives the offline message and the local summary', async () => {
  const writeSummary = async (): Promise<SummaryResult> => ({ failure: 'unreachable' });
  const network = createManualNetworkMonitor({ isOnline: false });
  const { utterances } = await openAssistant(TEST_API_KEY, {
    network,
    summaryModel: { writeSummary },
  });
  await pressButton('Summarise my day');
  expect(utterances[0]?.text).toMatch(/^Here is the local summary/);
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('an answer that arrives after Stop is not spoken', async () => {
  const writeSummary = () =>
    new Promise<SummaryResult>((resolve) => setTimeout(resolve, 5000, { text: '{1}' }));
  const { utterances } = await openAssistant(TEST_API_KEY, { summaryModel: { writeSummary } });
  await pressButton('Summarise my day');
  await pressButton('Stop');
  await advanceTime(5000);
  expect(utterances).toEqual([]);
});

test('the chip shows the time of a later Go', async () => {
  const getOverrides = (time: number) => (time < TEST_NOW + 2 * HOUR_MS ? { windKt: 5 } : {});
  await openAssistant(TEST_API_KEY, {
    forecast: createConstantForecastProvider({}, { getOverrides }),
  });
  await pressButton('Read the local summary');
  expect(screen.getByText('Kitesurf · Go at 14:00')).toBeOnTheScreen();
});

test('the transcript expires after 30 minutes', async () => {
  await openAssistant();
  await pressButton('Read the local summary');
  await pressButton('Stop');
  expect(screen.getByRole('button', { name: 'Replay' })).toBeOnTheScreen();
  jest.setSystemTime(TEST_NOW + 31 * MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(screen.queryByRole('button', { name: 'Replay' })).toBeNull();
});

test('a speech failure keeps the transcript', async () => {
  await openAssistant(TEST_API_KEY, {
    speech: { speakText: () => Promise.reject(new Error('No engine')) },
  });
  await pressButton('Summarise my day');
  expect(screen.getByText(/could not speak/)).toBeOnTheScreen();
  expect(screen.getByText(/is the pick today/)).toBeOnTheScreen();
});

test('another provider requires its own key', async () => {
  const { secrets } = await openAssistant();
  await pressButton('AI key');
  fireEvent.press(screen.getByRole('radio', { name: 'Mistral' }));
  await pressButton('Save key');
  expect(screen.getByText('Paste your key for this provider.')).toBeOnTheScreen();
  expect(await readCredential(secrets)).toMatchObject({ provider: 'openai' });
});

test('Remove key deletes the credential', async () => {
  const { secrets } = await openAssistant();
  await pressButton('AI key');
  await pressButton('Remove key');
  await pressButton('Delete');
  expect(await secrets.getCredential()).toBeNull();
});

test('the summary has the confidence of the next-session card', async () => {
  const secrets = createMemorySecretStorage();
  const credential = { provider: 'openai', ...AI_PROVIDER_DEFAULTS.openai } as const;
  await saveCredential(secrets, { ...credential, apiKey: TEST_API_KEY });
  await renderApp({ spots: [buildSpot()], services: { secrets } });
  await screen.findByText(/^Likely/, {}, { timeout: 10_000 });
  await pressButton('Assistant');
  await pressButton('Summarise my day');
  expect(screen.getByText(/This window is likely/)).toBeOnTheScreen();
});

describe('a double tap', () => {
  async function pressTwice(firstName: string, secondName: string): Promise<void> {
    fireEvent.press(await screen.findByRole('button', { name: firstName }));
    await advanceTime(150);
    await pressButton(secondName);
  }

  test('on Summarise does not stop the speech', async () => {
    const { utterances } = await openAssistant();
    await pressTwice('Summarise my day', 'Stop');
    expect(utterances.map(({ signal }) => signal.aborted)).toEqual([false]);
  });

  test('on Stop does not start another summary', async () => {
    const { utterances } = await openAssistant();
    await pressButton('Summarise my day');
    await pressTwice('Stop', 'Summarise my day');
    expect(utterances).toHaveLength(1);
  });
});

describe('"Key invalid"', () => {
  async function editInvalidKey(): Promise<void> {
    await openAssistant('unknown');
    await pressButton('Summarise my day');
    await pressButton('Edit');
  }

  test('clears when a key is saved', async () => {
    await editInvalidKey();
    fireEvent.changeText(screen.getByLabelText('API key'), TEST_API_KEY);
    await pressButton('Save key');
    expect(screen.getByTestId('transcript')).toBeOnTheScreen();
    expect(screen.queryByText(/^Key invalid/)).toBeNull();
  });

  test('clears when the key is removed', async () => {
    await editInvalidKey();
    await pressButton('Remove key');
    await pressButton('Delete');
    expect(screen.getByTestId('transcript')).toBeOnTheScreen();
    expect(screen.queryByText(/^Key invalid/)).toBeNull();
  });

  test('stays when the form is cancelled', async () => {
    await editInvalidKey();
    await pressButton('Cancel');
    expect(screen.getByText(/^Key invalid/)).toBeOnTheScreen();
  });
});

test('offline with no key, the setup prompt offers the local summary', async () => {
  const network = createManualNetworkMonitor();
  const { secrets, utterances } = await openAssistant(TEST_API_KEY, { network });
  await secrets.deleteCredential();
  act(() => network.setOnline(false));
  await pressButton('Summarise my day');
  expect(screen.getByText('Set up the assistant')).toBeOnTheScreen();
  await pressButton('Read the local summary');
  expect(utterances[0]?.text).toMatch(/^Here is the local summary\.\nPenthièvre is the pick/);
});
