type ServiceErrorKind =
  'unreachable' | 'timeout' | 'rateLimited' | 'rejected' | 'serverError' | 'invalidResponse';

export interface ServiceErrorOptions extends ErrorOptions {
  /** The delay that the server asked for. */
  retryAfterMs?: number | null;
}

/** The failure of a remote call, as every network adapter reports it. */
export class ServiceError extends Error {
  readonly retryAfterMs: number | null;

  constructor(
    readonly kind: ServiceErrorKind,
    message: string,
    options: ServiceErrorOptions = {},
  ) {
    super(message, options);
    this.name = 'ServiceError';
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}
