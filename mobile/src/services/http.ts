import { errorSchema, type ErrorCode } from '@plot/domain';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { TIMING } from '@/constants/timing';
import { words } from '@/i18n';
import { Failure } from '@/lib/failure';
import { SERVER_ADDRESS } from '@/lib/server-address';

export interface Call extends Pick<AxiosRequestConfig, 'method' | 'data' | 'params' | 'responseType'> {
  url: string;
  /** The tag of the copy in hand. The answer is then a 304 when nothing has changed. */
  etag?: string;
  signal?: AbortSignal;
  onSent?: (fraction: number) => void;
}

/** The server as one account sees it. */
export interface Api {
  call: <T>(call: Call) => Promise<AxiosResponse<T>>;
  send: <T>(method: string, url: string, data?: unknown) => Promise<T>;
  headers: Record<string, string>;
  /** Drops every request on its way, and refuses new ones. */
  close: () => void;
}

function toFailure(error: unknown): Failure {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorSchema.loose().safeParse(response?.data);
  if (body.success) return new Failure(body.data.code as ErrorCode, body.data.message, body.data);
  // Anything else came from a proxy or a captive portal, not from our server.
  return response?.status === 413
    ? new Failure('too_large', words.failure.tooLarge)
    : Failure.unanswered('unreachable');
}

export function createApi(token?: string, onSessionOver?: (why: Failure) => void): Api {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const running = new Set<AbortController>();
  let closed = false;

  async function call<T>({ etag, signal, onSent, ...config }: Call): Promise<AxiosResponse<T>> {
    if (closed || signal?.aborted) throw Failure.unanswered('cancelled');
    if (config.method && !onlineManager.isOnline()) throw Failure.unanswered('offline');

    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let timedOut = false;
    // The time-out counts silence, so a large answer can still trickle in on one bar of signal.
    const keepWaiting = (): void => {
      clearTimeout(timer);
      if (!running.has(controller)) return;
      timer = setTimeout(() => {
        timedOut = true;
        cancel();
      }, TIMING.timeoutMs);
    };
    running.add(controller);
    signal?.addEventListener('abort', cancel);
    keepWaiting();

    try {
      const response = await axios.request<T>({
        responseType: 'json',
        ...config,
        baseURL: SERVER_ADDRESS,
        headers: etag ? { ...headers, 'If-None-Match': etag } : headers,
        signal: controller.signal,
        transitional: { silentJSONParsing: false },
        validateStatus: (status) => status < 300 || status === 304,
        onDownloadProgress: keepWaiting,
        onUploadProgress: config.data
          ? ({ progress = 0 }) => {
              keepWaiting();
              onSent?.(progress);
            }
          : undefined,
      });
      if (controller.signal.aborted) throw Failure.unanswered('cancelled');
      return response;
    } catch (error) {
      if (controller.signal.aborted) throw Failure.unanswered(timedOut ? 'timeout' : 'cancelled');
      const failure = toFailure(error);
      if (failure.code === 'unauthenticated' || failure.code === 'account_inactive') onSessionOver?.(failure);
      throw failure;
    } finally {
      running.delete(controller);
      signal?.removeEventListener('abort', cancel);
      clearTimeout(timer);
    }
  }

  return {
    call,
    headers,
    send: async <T>(method: string, url: string, data?: unknown) =>
      (await call<T>({ method, url, data })).data,
    close() {
      closed = true;
      running.forEach((controller) => controller.abort());
    },
  };
}

export async function read<T>(api: Api, call: Call): Promise<T> {
  return (await api.call<T>(call)).data;
}

export interface Tagged<T> {
  data: T;
  etag: string | undefined;
}

/** Reads what may not have changed: null means that the copy tagged `etag` is still current. */
export async function readIfChanged<T>(api: Api, call: Call): Promise<Tagged<T> | null> {
  const { status, data, headers } = await api.call<T>(call);
  if (status === 304) return null;
  // An empty answer comes from a captive portal, and must not replace the copy.
  if (!data) throw Failure.unanswered('unreachable');
  return { data, etag: headers.etag as string | undefined };
}
