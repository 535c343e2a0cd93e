import { SECOND_MS } from '@townbell/common/constants.js';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const UNREACHABLE_ERROR = {
  code: 'unreachable',
  message: "We can't reach Townbell. Check your connection and try again.",
  fields: {},
};

/** A failed request. `message` and `fields` are written for the user. */
class RequestError extends Error {
  constructor(response) {
    const { code, message, fields } = response?.data?.error?.code
      ? response.data.error
      : UNREACHABLE_ERROR;
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.fields = fields;
    this.status = response?.status ?? null;
    this.isServerFailure =
      code === UNREACHABLE_ERROR.code || this.status >= 500;
    /** False when the same request could succeed later. */
    this.isFinal =
      !this.isServerFailure && this.status !== 401 && this.status !== 429;
  }
}

export function createHttpClient(baseUrl) {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

let configuration;

/** `onError(error, token)` is told of every failure before it is thrown. */
export function configureApi({ httpClient, getToken, onError }) {
  configuration = { httpClient, getToken, onError };
}

async function sendRequest(request, token = configuration.getToken()) {
  const { httpClient, onError } = configuration;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  try {
    const response = await httpClient.request({ ...request, headers });
    return response.data;
  } catch (axiosError) {
    const error = new RequestError(axiosError.response);
    onError(error, token);
    throw error;
  }
}

/** Each method resolves to the response body or rejects with a RequestError. */
export const api = {
  get: (url, params) => sendRequest({ method: 'get', url, params }),
  post: (url, data) => sendRequest({ method: 'post', url, data }),
  put: (url, data) => sendRequest({ method: 'put', url, data }),
  patch: (url, data) => sendRequest({ method: 'patch', url, data }),
  delete: (url, { token } = {}) =>
    sendRequest({ method: 'delete', url }, token),
};

/** A `catch` handler for background requests that the next resync repeats. */
export function ignoreRequestError(error) {
  if (!(error instanceof RequestError)) {
    throw error;
  }
}
