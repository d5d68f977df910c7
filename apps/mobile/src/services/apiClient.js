import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;
const NETWORK_ERROR_CODE = 'network_error';

/** Every failed request rejects with this. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message, ...details }) {
    super(message);
    Object.assign(this, details, { name: 'ApiError', status, code });
  }
}

export function isOfflineError(error) {
  return error?.code === NETWORK_ERROR_CODE;
}

function toApiError({ response, message }) {
  if (!response) return new ApiError({ status: null, code: NETWORK_ERROR_CODE, message });
  // A proxy in front of the API can answer with a body that is not the API's error shape.
  const body = response.data?.code ? response.data : { code: 'unexpected_response', message };
  return new ApiError({ ...body, status: response.status });
}

/** A Wi-Fi login page answers 200 in the API's stead, and must not be cached as its data. */
function rejectNonJsonResponse(response) {
  if (typeof response.data !== 'string' || response.data === '') return response;
  throw new ApiError({
    status: null,
    code: NETWORK_ERROR_CODE,
    message: `The response to ${response.config.url} is not JSON`,
  });
}

/**
 * Creates the HTTP client of one session. The token is fixed, so a request that one account
 * started can never be sent or retried as another.
 *
 * @param {object} options
 * @param {(error: ApiError) => void} [options.onError] Sees each failure before the caller does.
 */
export function createApiClient({ apiUrl, httpAdapter, token, onError }) {
  const client = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(rejectNonJsonResponse, axiosError => {
    const error = toApiError(axiosError);
    onError?.(error);
    throw error;
  });
  return client;
}
