import * as z from 'zod';

import { tryParseJson } from '@/domain/json';
import type { Logger } from '@/services/logger';
import type { SummaryFailure, SummaryModel, SummaryResult } from '@/services/summary-model';

import { startRequestTimeout } from '../request-timeout';

const SUMMARY_TIMEOUT_MS = 20_000;

const chunkSchema = z.object({ type: z.string(), text: z.string().optional() });
const choiceSchema = z.object({
  message: z.object({ content: z.union([z.string(), z.array(chunkSchema)]).nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({
  choices: z.array(choiceSchema).optional(),
  // OpenRouter reports some errors with status 200.
  error: z.object({ code: z.coerce.number().catch(500) }).nullish(),
});
const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter', 'error'];

/** Matches the raw `body`, because each provider nests its error differently. */
function classifyFailure(status: number, body: string): SummaryFailure {
  if (status === 401 || (status === 400 && /api key/i.test(body))) return 'keyInvalid';
  if (status === 402 || /insufficient_quota|credit[ _]balance/i.test(body)) return 'noCredit';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'serverError' : 'rejected';
}

function readCompletion(body: string): SummaryResult {
  const completion = tryParseJson(body, completionSchema);
  if (!completion) return { failure: 'unusableAnswer' };
  if (completion.error) return { failure: classifyFailure(completion.error.code, body) };

  const choice = completion.choices?.[0];
  const content = choice?.message.content ?? '';
  const text = Array.isArray(content)
    ? content.map((chunk) => (chunk.type === 'text' ? chunk.text : '')).join('')
    : content;
  const isIncomplete = INCOMPLETE_FINISH_REASONS.includes(choice?.finish_reason ?? '');
  return text.trim() === '' || isIncomplete ? { failure: 'unusableAnswer' } : { text };
}

interface ChatCompletionsOptions {
  /** Must honour `redirect`. `expo/fetch` does; React Native's XMLHttpRequest, and so axios, cannot. */
  fetch(
    url: string,
    init: Pick<RequestInit, 'method' | 'headers' | 'redirect' | 'credentials'> & {
      body: string;
      signal: AbortSignal;
    },
  ): Promise<Pick<Response, 'ok' | 'status' | 'text'>>;
  logger: Logger;
  timeoutMs?: number;
}

export function createChatCompletionsModel({
  fetch,
  logger,
  timeoutMs = SUMMARY_TIMEOUT_MS,
}: ChatCompletionsOptions): SummaryModel {
  return {
    async writeSummary({ instructions, outline }, { baseUrl, model, apiKey }, signal) {
      const timeout = startRequestTimeout({
        stallTimeoutMs: timeoutMs,
        totalTimeoutMs: timeoutMs,
        signal,
      });
      // Logs text only, without `apiKey`. A response body is never logged: it can quote the key.
      const logFailure = (message: string) =>
        logger.logError('writeSummary', new Error(message.replaceAll(apiKey, '<apiKey>')));
      try {
        const response = await fetch(`${baseUrl}/chat/completions`, {
          method: 'POST',
          headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
          // Providers disagree on every other field, including the token limit.
          body: JSON.stringify({
            model,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: outline },
            ],
          }),
          redirect: 'manual',
          credentials: 'omit',
          signal: timeout.signal,
        });
        const body = await response.text();
        const result = response.ok
          ? readCompletion(body)
          : { failure: classifyFailure(response.status, body) };
        if ('failure' in result) logFailure(`${result.failure} with status ${response.status}`);
        return result;
      } catch (error) {
        const failure = timeout.hasExpired() ? 'timeout' : 'unreachable';
        if (!signal.aborted) logFailure(`${failure}: ${String(error)}`);
        return { failure };
      } finally {
        timeout.dispose();
      }
    },
  };
}
