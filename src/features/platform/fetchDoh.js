import { DOH_HEADERS, readDohResponse } from '../../common/transport/doh.js';
import { socketFailure } from '../../common/transport/errors.js';

/** DoH on the platform's fetch, which picks the address and keeps the connection itself. */
export function openFetchDoh(endpoint) {
  const controller = new AbortController();
  const explain = (error) => Promise.reject(socketFailure(error, endpoint));

  return {
    async exchange(query) {
      const options = {
        method: 'POST',
        headers: DOH_HEADERS,
        body: query,
        credentials: 'omit',
        redirect: 'manual',
      };
      const { status, headers, body } = await fetch(endpoint.url, {
        ...options,
        signal: controller.signal,
      }).catch(explain);
      const reader = body?.getReader();
      const nextChunk = async () => (await reader?.read())?.value;
      return readDohResponse(query, endpoint, {
        status,
        contentType: headers.get('content-type'),
        nextChunk,
      });
    },
    close() {
      controller.abort();
    },
  };
}
