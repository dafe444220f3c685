export type ServiceErrorKind =
  'unreachable' | 'timeout' | 'rateLimited' | 'rejected' | 'serverError' | 'invalidResponse';

/** The failure of a remote call, as every network adapter reports it. */
export class ServiceError extends Error {
  constructor(
    readonly kind: ServiceErrorKind,
    message: string,
    /** With 'rateLimited': the delay that the server asked for. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ServiceError';
  }
}
