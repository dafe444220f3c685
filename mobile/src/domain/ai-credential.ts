import * as z from 'zod';

export const AI_PROVIDERS = [
  'openai',
  'mistral',
  'anthropic',
  'gemini',
  'openRouter',
  'other',
] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

export const AI_PROVIDER_DEFAULTS: Record<AiProvider, { baseUrl: string; model: string }> = {
  openai: { baseUrl: 'https://api.openai.com/v1', model: 'gpt-5.6-luna' },
  mistral: { baseUrl: 'https://api.mistral.ai/v1', model: 'mistral-small-latest' },
  anthropic: { baseUrl: 'https://api.anthropic.com/v1', model: 'claude-haiku-4-5-20251001' },
  gemini: {
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta/openai',
    model: 'gemini-3.8-flash',
  },
  openRouter: { baseUrl: 'https://openrouter.ai/api/v1', model: 'anthropic/claude-haiku-4.5' },
  other: { baseUrl: '', model: '' },
};

/** A host, an optional port and a path: no user information, query or fragment. */
export const BASE_URL_PATTERN = /^https:\/\/[a-z\d][a-z\d.-]*(:\d{1,5})?(\/[\w.~%@:/-]*)?$/i;
/** Other characters are invalid in an HTTP header. */
export const API_KEY_PATTERN = /^[!-~]+$/;

/** One value, so that `apiKey` is never stored or read apart from its `baseUrl`. */
export const aiCredentialSchema = z.object({
  provider: z.enum(AI_PROVIDERS),
  baseUrl: z.string().regex(BASE_URL_PATTERN),
  model: z.string().min(1),
  apiKey: z.string().regex(API_KEY_PATTERN),
});
export type AiCredential = z.infer<typeof aiCredentialSchema>;
export type AiEndpoint = Omit<AiCredential, 'apiKey'>;

export function normalizeBaseUrl(text: string): string {
  const url = text
    .trim()
    .replace(/\/+$/, '')
    .replace(/\/chat\/completions$/, '');
  return url.includes('://') ? url : `https://${url}`;
}

/** True when the key of `saved` was entered for the provider and address of `endpoint`. */
export function canReuseKey(
  saved: AiEndpoint | null,
  endpoint: Omit<AiEndpoint, 'model'>,
): boolean {
  return (
    saved?.provider === endpoint.provider && saved.baseUrl === normalizeBaseUrl(endpoint.baseUrl)
  );
}
