import * as z from 'zod';

import { reportSchema } from '@/domain/reports/report';
import type { ReportsApi } from '@/services/reports-api';

import { parseJsonBody, REQUEST_TIMEOUT_MS, sendRequest } from '../http';
import type { paths } from './reports-schema.generated';
import { openReportsSocket } from './reports-socket';

type ListOperation = paths['/reports']['get'];
type PostOperation = paths['/reports']['post'];
type ListQuery = ListOperation['parameters']['query'];
type ListResponse = ListOperation['responses'][200]['content']['application/json'];
type PostBody = PostOperation['requestBody']['content']['application/json'];
type PostResponse = PostOperation['responses'][201]['content']['application/json'];

// The annotations fail to compile when the server's types and the app's differ.
const listResponseSchema: z.ZodType<Omit<ListResponse[number], 'isDisputed'>[]> =
  z.array(reportSchema);
const postResponseSchema: z.ZodType<Omit<PostResponse, 'isDisputed'>> = reportSchema;

/** Creates the adapter for the Shorecall server at `apiUrl`. */
export function createReportsApi(apiUrl: string): ReportsApi {
  const url = `${apiUrl.replace(/\/+$/, '')}/reports`;
  const socketUrl = `${url.replace(/^http/, 'ws')}/live`;
  const totalTimeoutMs = REQUEST_TIMEOUT_MS;

  return {
    async listReports({ spotKeys, radiusKm }, signal) {
      const params: ListQuery = { spotKeys: spotKeys.join(','), radiusKm };
      const response = await sendRequest({ url, params, signal, totalTimeoutMs });
      return parseJsonBody(response.data, listResponseSchema);
    },

    async postReport(draft, deviceTag) {
      const data: PostBody = { ...draft, deviceTag };
      const response = await sendRequest({ url, method: 'POST', data, totalTimeoutMs });
      return parseJsonBody(response.data, postResponseSchema);
    },

    subscribeToReports: (area, listener) => openReportsSocket(socketUrl, area, listener),
  };
}
