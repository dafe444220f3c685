import * as z from 'zod';

import { serverReportSchema, type Report, type ServerReport } from '@/domain/reports/report';
import { MINUTE_MS } from '@/domain/time';
import type { ReportsApi } from '@/services/reports-api';
import { ServiceError } from '@/services/service-error';

import { parseJsonBody, REQUEST_TIMEOUT_MS, sendRequest } from '../http';
import { rethrowWithDetail } from './reports-errors';
import type { paths } from './reports-schema.generated';
import { openReportsSocket } from './reports-socket';

type ListOperation = paths['/reports']['get'];
type PostOperation = paths['/reports']['post'];
type ListQuery = ListOperation['parameters']['query'];
type ListResponse = ListOperation['responses'][200]['content']['application/json'];
type PostBody = PostOperation['requestBody']['content']['application/json'];
type PostResponse = PostOperation['responses'][201]['content']['application/json'];

// The annotations fail to compile when the server's types and the app's differ.
const listResponseSchema: z.ZodType<ListResponse> = z.array(serverReportSchema);
const postResponseSchema: z.ZodType<PostResponse> = serverReportSchema;

/** Creates the adapter for the Shorecall server at `apiUrl`. */
export function createReportsApi(apiUrl: string): ReportsApi {
  const url = `${apiUrl.replace(/\/+$/, '')}/reports`;
  const socketUrl = `${url.replace(/^http/, 'ws')}/live`;
  let clockOffsetMs = 0;

  async function sendReportsRequest(config: Parameters<typeof sendRequest>[0]) {
    const response = await sendRequest({ ...config, totalTimeoutMs: REQUEST_TIMEOUT_MS }).catch(
      rethrowWithDetail,
    );
    // In whole minutes, so that latency is not taken for an offset. Without the header it is 0.
    const offsetMs = Date.now() - Date.parse(String(response.headers.date));
    clockOffsetMs = Math.round(offsetMs / MINUTE_MS) * MINUTE_MS || 0;
    return response;
  }

  const addClockOffset = (report: ServerReport): Report => ({ ...report, clockOffsetMs });

  return {
    async listReports({ spotKeys, radiusKm }, signal) {
      const params: ListQuery = { spotKeys: spotKeys.join(','), radiusKm };
      const response = await sendReportsRequest({ url, params, signal });
      return parseJsonBody(response.data, listResponseSchema).map(addClockOffset);
    },

    async postReport(draft, deviceTag, idempotencyKey) {
      const data: PostBody = { ...draft, deviceTag, idempotencyKey };
      const response = await sendReportsRequest({ url, method: 'POST', data });
      return addClockOffset(parseJsonBody(response.data, postResponseSchema));
    },

    async flagReport(reportId) {
      const flagsUrl = `${url}/${encodeURIComponent(reportId)}/flags`;
      const { status } = await sendReportsRequest({ url: flagsUrl, method: 'POST' });
      // A captive portal answers 200.
      if (status !== 204) {
        throw new ServiceError('invalidResponse', `Flag response has status ${status}, not 204`);
      }
    },

    subscribeToReports: (area, listener) =>
      openReportsSocket(socketUrl, area, listener, addClockOffset),
  };
}
