// The native half of React Native's networking, over Node's. The app's axios, XMLHttpRequest and FormData
// are the real ones.
import { EventEmitter } from 'node:events';
import { request } from 'node:http';

const ORIGIN = process.env.EXPO_PUBLIC_API_URL;
const BOUNDARY = 'between-parts';
const events = new EventEmitter().setMaxListeners(0);
const running = new Map();
let lastId = 0;
let target;
let rules = [];

export const network = {
  /** Each request, as "GET /ventures", with its status once the server has answered. */
  log: [],
  connected: true,
  listeners: new Set(),

  reset(url) {
    running.forEach((stop) => stop());
    running.clear();
    [target, rules, network.log, network.connected] = [url, [], [], true];
  },

  /** Airplane mode, as the system reports it. */
  setConnected(isConnected) {
    network.connected = isConnected;
    network.listeners.forEach((listener) => listener({ isConnected }));
  },

  /** Requests that match never reach the server. This and the next three return the way to stop. */
  block: (pattern) => addRule({ pattern, blocks: true }),
  /** The server does the work, and its answer is lost. */
  loseAnswers: (pattern) => addRule({ pattern, change: () => Promise.reject(new Error('Connection lost')) }),
  /** Something on the way answers in the server's place. */
  answerWith: (pattern, text) => addRule({ pattern, change: () => ({ status: 200, headers: {}, text }) }),
  /** The server does the work, and its answers wait on the way. */
  hold(pattern) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const stop = addRule({ pattern, change: (answer) => released.then(() => answer) });
    return () => (stop(), release());
  },

  sent: (pattern) => network.log.filter(({ line }) => pattern.test(line)),
};

function addRule(rule) {
  rules.push(rule);
  return () => void (rules = rules.filter((other) => other !== rule));
}

function multipart(form) {
  const { File } = jest.requireActual('expo-file-system');
  const parts = form.getParts().flatMap(({ headers, string, uri }) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, string ?? new File(uri).bytesSync(), '\r\n'];
  });
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

function exchange(id, method, path, headers, data) {
  const isForm = data instanceof FormData;
  // As on Android, a type given by the caller is kept, whether or not it suits a form.
  const type = `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
  return new Promise((resolve, reject) => {
    const options = {
      method,
      agent: false,
      headers: isForm ? { ...headers, 'content-type': type } : headers,
    };
    const outgoing = request(target + path, options, (incoming) => {
      let text = '';
      incoming.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      incoming.on('error', reject);
      incoming.on('end', () => resolve({ status: incoming.statusCode, headers: incoming.headers, text }));
    });
    running.set(id, () => outgoing.destroy());
    outgoing.on('error', reject).end(isForm ? multipart(data) : (data ?? undefined));
  });
}

async function carry(id, method, path, headers, data) {
  const entry = { line: `${method} ${path}`, headers, data };
  network.log.push(entry);
  const rule = rules.find(({ pattern }) => pattern.test(entry.line));
  const emit = (event, ...args) => events.emit(event, [id, ...args]);
  try {
    await new Promise(setImmediate);
    if (!target || !network.connected || rule?.blocks) throw new Error('No connection');
    const given = await exchange(id, method, path, headers, data);
    entry.status = given.status;
    const answer = (await rule?.change(given)) ?? given;
    emit('didReceiveNetworkResponse', answer.status, answer.headers);
    emit('didReceiveNetworkIncrementalData', answer.text, answer.text.length, -1);
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  } finally {
    running.delete(id);
  }
}

export const nativeNetworking = {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest(method, _name, url, headers, data, _type, _incremental, _timeout, onId) {
    if (!url.startsWith(`${ORIGIN}/`)) {
      const refusal = `The app called an outside address: ${url}`;
      console.error(refusal);
      throw new Error(refusal);
    }
    onId((lastId += 1));
    void carry(lastId, method, url.slice(ORIGIN.length), headers, data);
  },
  abortRequest: (id) => running.get(id)?.(),
};

export const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected: network.connected }),
  addNetworkStateListener(listener) {
    network.listeners.add(listener);
    return { remove: () => network.listeners.delete(listener) };
  },
};
