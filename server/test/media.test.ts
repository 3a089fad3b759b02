import { LIMITS, REFUSALS } from '@plot/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { MINUTE } from '../src/time';
import { pdfOf, picture, startUpload, storedFiles } from './support/files';
import { DATABASES, freezeClock, startServer } from './support/server';

const png = await picture().png().toBuffer();
const padded = (bytes, size) => Buffer.concat([bytes], size);

describe.each(DATABASES)('media on %s', (database) => {
  async function start(fields = {}) {
    const server = await startServer(database);
    const { venture } = await server.employee.addVenture(fields);
    const add = (kind, file, more = {}) =>
      server.employee.addMedia({ kind, ventureId: venture.id, ...more }, file);
    return { ...server, venture, add, stored: () => storedFiles(server.place.DATA_DIR) };
  }

  test('a PDF at the limit comes back whole, under its title', async () => {
    const { add, guest } = await start();
    const bytes = pdfOf(LIMITS.pdfBytes);
    const media = await add('brochure', bytes, { title: 'ధర "list"/2' });
    expect(media).toMatchObject({ mimeType: 'application/pdf', sizeBytes: bytes.length, videoId: null });
    const answer = await guest.get(`/media/${media.id}/file`);
    expect(answer.bytes.equals(bytes)).toBe(true);
    expect(decodeURIComponent(answer.headers.get('content-disposition'))).toBe(
      "inline; filename*=UTF-8''ధర  list  2.pdf",
    );
  });

  test('a photo is stored and served upright, in two sizes, without its location', async () => {
    const { add, guest, place } = await start();
    const exif = {
      IFD0: { Copyright: 'telltale' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 4/1 0/1' },
    };
    const photo = await picture(5000, 2500).withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(photo.includes('telltale')).toBe(true);
    const { id } = await add('gallery', photo);
    for (const [query, width, height, format] of [
      ['', 2048, 4096, 'jpeg'],
      ['?size=large', 2048, 4096, 'jpeg'],
      ['?size=small', 400, 800, 'webp'],
    ]) {
      const { bytes, headers } = await guest.get(`/media/${id}/file${query}`);
      expect(await sharp(bytes).metadata()).toMatchObject({ width, height, format });
      expect(headers.get('content-type')).toBe(`image/${format}`);
    }
    const folder = join(place.DATA_DIR, 'files');
    for (const name of readdirSync(folder)) {
      expect(await sharp(readFileSync(join(folder, name))).metadata()).not.toHaveProperty('exif');
    }
  });

  test('a refused upload says why, and leaves no file', async () => {
    const { employee, venture, stored } = await start();
    const jpeg = await picture(900, 900).jpeg().toBuffer();
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const [fields, file, status, message] of [
      [{ kind: 'brochure' }, pdfOf(25 * 2 ** 20), 413, REFUSALS.pdfTooLarge],
      [{ kind: 'brochure' }, pdfOf(LIMITS.pdfBytes + 1), 413, REFUSALS.pdfTooLarge],
      [{ kind: 'flyer' }, padded(png, LIMITS.imageBytes + 1), 413, REFUSALS.imageTooLarge],
      [{ kind: 'gallery' }, padded(png, 25 * 2 ** 20), 413, REFUSALS.imageTooLarge],
      [{ kind: 'brochure' }, png, 415, 'Choose a PDF'],
      [{ kind: 'cover' }, pdfOf(), 415, 'Choose a JPEG, PNG or WebP image'],
      [{ kind: 'gallery' }, svg, 415, 'cannot be used'],
      [{ kind: 'flyer' }, Buffer.alloc(0), 415, 'cannot be used'],
      [{ kind: 'gallery' }, jpeg.subarray(0, jpeg.length / 2), 415, 'damaged'],
      [{ kind: 'gallery' }, undefined, 422, 'Choose a file'],
      [{ kind: 'poster' }, png, 422, 'what kind'],
      [{ kind: 'gallery', title: ' ' }, png, 422, 'Title is required'],
      [{ kind: 'cover', ventureId: '' }, png, 422, 'Choose the venture'],
      [{ kind: 'gallery', ventureId: 'nothingHere0' }, png, 404, 'venture was not found'],
      [{ kind: 'video', videoId: 'https://example.com/watch' }, undefined, 422, 'YouTube'],
      [{ kind: 'video' }, png, 422, 'YouTube'],
    ]) {
      const answer = await employee.upload({ ventureId: venture.id, ...fields }, file);
      expect([answer.status, answer.body.message]).toEqual([status, expect.stringContaining(message)]);
    }
    expect((await employee.post('/media', { kind: 'video' })).status).toBe(415);
    expect([stored(), (await employee.get('/media')).body]).toEqual([[], []]);
  });

  test('an upload that is cut off leaves no file', async () => {
    const { employee, stored } = await start();
    const upload = await startUpload(employee, pdfOf(2_000_000));
    await vi.waitUntil(() => stored().length > 0, { timeout: 30_000 });
    upload.abort();
    await vi.waitUntil(() => stored().length === 0, { timeout: 30_000 });
    expect((await employee.get('/media')).body).toEqual([]);
  });

  test.each(['cover', 'layout'])(
    'a %s becomes current without disturbing an edit, until it is deleted',
    async (kind) => {
      const { employee, venture, add, stored } = await start();
      const read = () => employee.must('GET', `/ventures/${venture.id}`);
      const before = await read();
      const [old, current] = [await add(kind, png), await add(kind, png)];
      await employee.must('DELETE', `/media/${old.id}`);
      expect(await read()).toEqual({
        ...before,
        [`${kind}MediaId`]: current.id,
        version: expect.not.stringMatching(before.version),
      });
      await employee.must('DELETE', `/media/${current.id}`);
      expect([(await read())[`${kind}MediaId`], stored()]).toEqual([null, []]);
    },
  );

  test("a venture's cover must be one of its own images", async () => {
    const { employee, venture, add } = await start();
    const choose = async ({ id }) =>
      (await employee.patch(`/ventures/${venture.id}`, { ...venture, coverMediaId: id })).status;
    expect(await choose(await add('brochure', pdfOf()))).toBe(422);
    expect(await choose(await add('gallery', png, { ventureId: '' }))).toBe(422);
    expect(await choose(await add('gallery', png))).toBe(200);
  });

  test('the list is newest first, and filters by venture and kind', async () => {
    const wait = freezeClock();
    const { employee, venture, add } = await start();
    for (const [title, kind, more] of [
      ['1', 'flyer'],
      ['2', 'gallery'],
      ['3', 'flyer', { ventureId: '' }],
    ]) {
      await add(kind, png, { title, ...more });
      wait(1);
    }
    const titles = async (query) =>
      (await employee.must('GET', `/media?${query}`)).map(({ title }) => title).join('');
    expect(await Promise.all(['', 'kind=flyer', `ventureId=${venture.id}`].map(titles))).toEqual([
      '321',
      '31',
      '21',
    ]);
  });

  test('making a venture private hides its files at once, from links and from kept copies', async () => {
    const { employee, guest, venture, add } = await start();
    const { url } = await guest.must('POST', `/media/${(await add('gallery', png)).id}/link`);
    const { headers } = await guest.get(url);
    const again = async () => (await guest.get(url, { 'if-none-match': headers.get('etag') })).status;
    expect([headers.get('cache-control'), await again()]).toEqual(['private, no-cache', 304]);
    await employee.must('PATCH', `/ventures/${venture.id}`, { ...venture, isPublic: false });
    expect(await again()).toBe(404);
    expect((await employee.get(url)).headers.get('cache-control')).toBe('no-store');
  });

  test('a link opens one private file, for 30 minutes, while its session and its user last', async () => {
    const wait = freezeClock();
    const { employee, guest, add } = await start({ isPublic: false });
    const [media, other] = [await add('brochure', pdfOf()), await add('brochure', pdfOf())];
    const { user, client } = await employee.invite('a@example.com');
    const linkBy = async (caller) => (await caller.must('POST', `/media/${media.id}/link`)).fileUrl;
    const statusOf = async (url) => (await guest.get(url)).status;

    const link = await linkBy(client);
    expect(link).not.toContain(client.token);
    expect(await statusOf(link)).toBe(200);
    expect(await statusOf(link.replace(media.id, other.id))).toBe(401);
    expect(await statusOf(link.replace(/\.\d/, '.9'))).toBe(401);
    expect(await statusOf(`/me?${link.split('?')[1]}`)).toBe(401);
    wait(31 * MINUTE);
    expect(await statusOf(link)).toBe(401);

    const [associates, employees] = [await linkBy(client), await linkBy(employee)];
    await employee.must('PATCH', `/associates/${user.id}`, { active: false });
    await employee.must('POST', '/auth/logout');
    expect([await statusOf(associates), await statusOf(employees)]).toEqual([403, 401]);
  });

  test('the viewer pages keep a title as text, and a token out of the Referer', async () => {
    const { employee, guest, add } = await start({ isPublic: false });
    const title = '<b>"Tour"</b>';
    const video = await add('video', undefined, { title, videoId: 'https://youtu.be/abcDEF123_-?t=5' });
    const videoLink = await employee.must('POST', `/media/${video.id}/link`);
    const player = await guest.get(videoLink.url);
    expect(videoLink.fileUrl).toBeNull();
    expect(player.text).toContain('src="https://www.youtube-nocookie.com/embed/abcDEF123_-?');
    expect(player.headers.get('referrer-policy')).toBe('strict-origin');
    expect(player.headers.get('content-security-policy')).toContain(
      'frame-src https://www.youtube-nocookie.com',
    );

    const pdfLink = await employee.must(
      'POST',
      `/media/${(await add('brochure', pdfOf(), { title })).id}/link`,
    );
    const viewer = await guest.get(pdfLink.url);
    expect(viewer.text).toContain(`href="${pdfLink.fileUrl}" download`);
    expect(viewer.headers.get('referrer-policy')).toBe('no-referrer');
    for (const page of [player, viewer]) expect(page.text).not.toContain('<b>');
    expect(await guest.get(`${pdfLink.url}x`)).toMatchObject({
      status: 401,
      text: expect.stringContaining('<p>This link has expired'),
    });
  });
});
