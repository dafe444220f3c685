import { text as readText } from 'node:stream/consumers';
import { inspect } from 'node:util';

import { createChatCompletionsModel } from '@/api/summary/summary-model';
import type { SummaryPrompt } from '@/domain/summary-prompt';
import type { SummaryFailure } from '@/services/summary-model';

import { TEST_API_KEY } from '../../dev/stand-ins/fake-summary-model';
import { createMemoryLogger, type MemoryLogger } from '../fakes/memory-logger';
import { buildActivity } from '../helpers/builders';
import { buildDraft } from '../helpers/summary-builders';
import { startMockServer } from './mock-server';

const PROMPT = { instructions: 'Arrange.', outline: '{1} | overview' };

let logger: MemoryLogger;

beforeEach(() => {
  logger = createMemoryLogger();
});
afterEach(() => jest.restoreAllMocks());

function requestSummary(origin: string, prompt: SummaryPrompt = PROMPT, timeoutMs?: number) {
  const credential = {
    provider: 'other',
    baseUrl: `${origin}/v1`,
    model: 'model-1',
    apiKey: TEST_API_KEY,
  } as const;
  return createChatCompletionsModel({ fetch, logger, timeoutMs }).writeSummary(
    prompt,
    credential,
    new AbortController().signal,
  );
}

async function requestWithResponse(status: number, body: unknown) {
  const { origin } = await startMockServer((_, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );
  return requestSummary(origin);
}

function buildCompletion(content: unknown, finishReason = 'stop') {
  return {
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
}

test.each([
  ['OpenAI', { object: 'chat.completion', service_tier: 'default', ...buildCompletion('Go.') }],
  [
    'Mistral',
    buildCompletion([
      { type: 'thinking', thinking: [{ type: 'text', text: 'Hm' }] },
      { type: 'text', text: 'Go.' },
    ]),
  ],
  ['Anthropic', { id: 'msg_1', ...buildCompletion('Go.') }],
  ['Gemini', { usage: { total_tokens: 9 }, ...buildCompletion('Go.') }],
  ['OpenRouter', { provider: 'Anthropic', ...buildCompletion('Go.') }],
])('reads the text of a success from %s', async (_, body) => {
  expect(await requestWithResponse(200, body)).toEqual({ text: 'Go.' });
});

test.each<[string, number, SummaryFailure, unknown]>([
  [
    'OpenAI',
    401,
    'keyInvalid',
    { error: { code: 'invalid_api_key', message: `Incorrect API key provided: ${TEST_API_KEY}` } },
  ],
  ['OpenAI', 429, 'noCredit', { error: { type: 'insufficient_quota' } }],
  ['OpenAI', 429, 'noCredit', { error: { code: 'credit_balance_exhausted' } }],
  ['OpenAI', 429, 'rateLimited', { error: { code: 'rate_limit_exceeded' } }],
  ['OpenAI', 404, 'rejected', { error: { code: 'model_not_found' } }],
  ['Mistral', 401, 'keyInvalid', { detail: 'Invalid API Key' }],
  [
    'Mistral',
    429,
    'rateLimited',
    { object: 'error', type: 'rate_limited', code: '1300', message: 'Rate limit exceeded' },
  ],
  ['Mistral', 422, 'rejected', { detail: [{ type: 'extra_forbidden' }] }],
  ['Anthropic', 401, 'keyInvalid', { error: { code: 'authentication_error' } }],
  ['Anthropic', 400, 'noCredit', { error: { message: 'Your credit balance is too low' } }],
  ['Anthropic', 429, 'rateLimited', { error: { code: 'rate_limit_error' } }],
  ['Anthropic', 529, 'serverError', { error: { code: 'overloaded_error' } }],
  [
    'Gemini',
    400,
    'keyInvalid',
    [{ error: { code: 400, message: 'Please pass a valid API key', status: 'INVALID_ARGUMENT' } }],
  ],
  ['Gemini', 400, 'keyInvalid', { error: { code: 400, message: 'API key not valid' } }],
  ['Gemini', 400, 'rejected', [{ error: { code: 400, message: 'Unexpected model name format' } }]],
  ['Gemini', 429, 'rateLimited', [{ error: { code: 429, status: 'RESOURCE_EXHAUSTED' } }]],
  ['OpenRouter', 401, 'keyInvalid', { error: { message: 'User not found.', code: 401 } }],
  ['OpenRouter', 402, 'noCredit', { error: { message: 'Insufficient credits', code: 402 } }],
  ['OpenRouter', 403, 'rejected', { error: { message: 'Flagged for this API key', code: 403 } }],
  ['OpenRouter', 200, 'rateLimited', { error: { message: 'Rate limited', code: 429 } }],
  ['a captive portal', 200, 'unusableAnswer', '<html></html>'],
  ['a model without text', 200, 'unusableAnswer', buildCompletion(null)],
  ['a truncated model', 200, 'unusableAnswer', buildCompletion('Go, unless', 'length')],
])('maps %s status %i to %s', async (_, status, failure, body) => {
  expect(await requestWithResponse(status, body)).toEqual({ failure });
});

async function captureRequest(prompt: SummaryPrompt) {
  const requests: { path: string; authorization?: string; body: string }[] = [];
  const { origin } = await startMockServer(async ({ pathname }, response, request) => {
    const { authorization } = request.headers;
    requests.push({ path: pathname, authorization, body: await readText(request) });
    response.end();
  });
  await requestSummary(origin, prompt);
  return requests[0]!;
}

test('the request has the key, the model and the messages', async () => {
  const { body, ...request } = await captureRequest(PROMPT);
  expect({ ...request, body: JSON.parse(body) }).toEqual({
    path: '/v1/chat/completions',
    authorization: `Bearer ${TEST_API_KEY}`,
    body: {
      model: 'model-1',
      messages: [
        { role: 'system', content: PROMPT.instructions },
        { role: 'user', content: PROMPT.outline },
      ],
    },
  });
});

test('the request has placeholders, and no name or coordinate', async () => {
  const activities = [buildActivity({ name: 'Foil with Mum' })];
  const { prompt } = buildDraft(
    [{ name: 'Secret Cove' }, { name: 'Home', lat: 48.8371, lon: -4.3549 }],
    { activities },
  );
  const { body } = await captureRequest(prompt);
  expect(body).toMatch(/\{1\}.*\{2\}/);
  expect(body).not.toMatch(/Secret|Home|Mum|Paris|spot-\d|\d\.\d/);
});

test.each([401, 200])('logs status %i without the response body', async (status) => {
  await requestWithResponse(status, `Incorrect key ${TEST_API_KEY.slice(0, -2)}`);
  expect(logger.entries).toMatchObject([
    { error: { message: expect.stringMatching(`^\\w+ with status ${status}$`) } },
  ]);
});

test('logs a transport error without the key', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError(`Invalid header ${TEST_API_KEY}`));
  await requestSummary('https://ai.example');
  expect(inspect(logger.entries)).toContain('Invalid header');
  expect(inspect(logger.entries)).not.toContain(TEST_API_KEY);
});

test('a redirect is not followed', async () => {
  const target = await startMockServer((_, response) => response.end());
  const { origin } = await startMockServer((_, response) =>
    response.writeHead(307, { Location: target.origin }).end(),
  );
  expect(await requestSummary(origin)).toEqual({ failure: 'rejected' });
  expect(target.requestUrls).toEqual([]);
});

test('a stalled body is a timeout', async () => {
  const { origin } = await startMockServer((_, response) => response.write('{'));
  expect(await requestSummary(origin, PROMPT, 50)).toEqual({ failure: 'timeout' });
});

test('a dropped connection is unreachable', async () => {
  const { origin } = await startMockServer((_, response) => response.destroy());
  expect(await requestSummary(origin)).toEqual({ failure: 'unreachable' });
});
