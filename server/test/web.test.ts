import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startServer, tempFolder } from './support/server';

const PAGE = { accept: 'text/html,*/*' };

function startWithWebBuild() {
  const webRoot = tempFolder();
  mkdirSync(join(webRoot, '_expo/static'), { recursive: true });
  for (const [name, text] of [
    ['index.html', 'the page'],
    ['_expo/static/entry-abc.js', 'the script'],
  ]) {
    writeFileSync(join(webRoot, name), text);
    writeFileSync(join(webRoot, `${name}.br`), brotliCompressSync(text));
    writeFileSync(join(webRoot, `${name}.gz`), gzipSync(text));
  }
  return startServer('SQLite', { webRoot, publicUrl: 'https://plots.example.com' });
}

test("a screen's path gets the page, under a policy that also works over plain HTTP", async () => {
  const { guest } = await startWithWebBuild();
  for (const path of ['/', '/vacant?facing=E', '/venture/abc?ref=K7Q2MX']) {
    const { status, text, headers } = await guest.get(path, PAGE);
    expect([status, text, headers.get('cache-control')]).toEqual([200, 'the page', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  }
  expect((await guest.get('/health')).body).toEqual({ status: 'ok', publicUrl: 'https://plots.example.com' });
});

test('hashed files are compressed and kept for a year', async () => {
  const { guest } = await startWithWebBuild();
  for (const encoding of ['br', 'gzip', null]) {
    const { text, headers } = await guest.get('/_expo/static/entry-abc.js', {
      'accept-encoding': encoding ?? 'identity',
    });
    expect([text, headers.get('content-encoding'), headers.get('vary')]).toEqual([
      'the script',
      encoding,
      'Accept-Encoding',
    ]);
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  }
});

test('a missing file or API path is a 404 that is not kept, never the page', async () => {
  const { guest } = await startWithWebBuild();
  const answers = [
    ...['/ventures/a/b', '/plots/a', '/_expo/static/old.js', '/viewer/pdfjs/package.json'].map((path) =>
      guest.get(path, PAGE),
    ),
    guest.get('/vacant', { accept: 'application/json' }),
    guest.call('POST', '/vacant', undefined, PAGE),
  ];
  for (const { status, body, headers } of await Promise.all(answers)) {
    expect([status, body.code, headers.get('cache-control')]).toEqual([404, 'not_found', 'no-store']);
  }
});

test("another origin, such as Expo's dev server, can call the API and read ETags and errors", async () => {
  const { guest } = await startServer();
  const origin = 'http://localhost:8081';
  const { headers } = await guest.call('OPTIONS', '/plots/a', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
  });
  expect(headers.get('access-control-allow-methods')).toBe('GET,HEAD,POST,PUT,PATCH,DELETE');
  expect(headers.get('access-control-allow-headers')).toBe('Authorization,Content-Type,If-None-Match');
  for (const path of ['/ventures', '/me']) {
    const answer = await guest.get(path, { origin });
    expect(Object.fromEntries(answer.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'ETag',
    });
  }
});

test('a request that cannot be read gets an error in the usual form', async () => {
  const { employee } = await startServer();
  const send = async (path, type, body) => {
    const headers = { authorization: `Bearer ${employee.token}`, 'content-type': type };
    const response = await fetch(employee.url + path, { method: 'POST', headers, body });
    return [response.status, response.status === 204 ? undefined : (await response.json()).code];
  };
  expect(await send('/ventures', 'application/json', '{"name":')).toEqual([400, 'bad_request']);
  expect(await send('/ventures', 'application/json', '')).toEqual([422, 'invalid']);
  expect(await send('/ventures', 'text/plain', 'name')).toEqual([415, 'unsupported_type']);
  expect(await send('/media', 'multipart/form-data', 'no boundary')).toEqual([400, 'bad_request']);
  expect(await send('/plots/%E0/status', 'application/json', '{}')).toEqual([400, 'bad_request']);
  expect(await send('/plots/%00/status', 'application/json', '{}')).toEqual([404, 'not_found']);
  expect(await send('/auth/logout', 'application/x-www-form-urlencoded', '')).toEqual([204, undefined]);
});

test('the OpenAPI document has each route with its schemas and its roles', async () => {
  const { paths } = await (await startServer()).guest.must('GET', '/openapi.json');
  const { description, requestBody } = paths['/plots/{id}/status'].post;
  expect(description).toBe('Roles: employee.');
  expect(requestBody.content['application/json'].schema.required).toEqual(['status', 'updatedAt']);
});
