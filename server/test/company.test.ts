import { describe, expect, test } from 'vitest';
import { renderPage } from '../src/company/render';
import { DATABASES, startServer } from './support/server';

test.each([
  [
    '# Title\n**bold** and *italic*\nnext line',
    '<h1>Title</h1>\n<p><strong>bold</strong> and <em>italic</em><br />next line</p>',
  ],
  ['- one\n- two', '<ul>\n<li>one</li>\n<li>two</li>\n</ul>'],
  ['3. three', '<ol start="3">\n<li>three</li>\n</ol>'],
  ['[call](tel:+914000000000)', '<p><a href="tel:+914000000000">call</a></p>'],
  ['office@example.com', '<p><a href="mailto:office@example.com">office@example.com</a></p>'],
  ['![map](https://example.com/m.png)', '<p><a href="https://example.com/m.png">map</a></p>'],
  ['[a](javascript:alert(1)) [b](//example.com) [c](/me)', '<p>a b c</p>'],
  ['<script>alert(1)</script>', '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>'],
  ['Plots <b>200</b> & <300', '<p>Plots &lt;b&gt;200&lt;/b&gt; &amp; &lt;300</p>'],
  ['> 500 plots, ~200 to ~300', '<p>&gt; 500 plots, ~200 to ~300</p>'],
  ['[Note]: open', '<p>[Note]: open</p>'],
])('%j renders safely, and loses no text', (body, html) => {
  expect(renderPage(body).trim()).toBe(html);
});

describe.each(DATABASES)('on %s', (database) => {
  test('a company page starts empty, and a write on an old copy loses', async () => {
    const { employee, guest } = await startServer(database);
    const put = (body) => employee.call('PUT', '/company-pages/contact', body);
    const empty = (await guest.get('/company-pages/contact')).body;
    expect(empty).toMatchObject({ key: 'contact', body: '', html: '', phone: null });

    const answers = await Promise.all([
      put({ body: '*Hi*', phone: '040 1234' }),
      put({ ...empty, body: '*Hi*' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const page = (await guest.get('/company-pages/contact')).body;
    expect(page).toMatchObject({ body: '*Hi*', html: '<p><em>Hi</em></p>\n' });
    expect((await put({ body: 'Unseen' })).status).toBe(409);
    expect(await put({ ...page, latitude: 17 })).toMatchObject({ status: 422, body: { field: 'longitude' } });
    expect((await put({ ...page, latitude: 17, longitude: 78 })).body).toMatchObject({
      latitude: 17,
      longitude: 78,
    });
    expect((await guest.get('/company-pages/careers')).status).toBe(404);
  });

  test("a share is stored once, with the session's code", async () => {
    const { employee } = await startServer(database);
    const { venture } = await employee.addVenture();
    const { user, client } = await employee.invite('a@example.com');
    const share = { id: 'chosen-by-app', ventureId: venture.id, channel: 'text', associateCode: 'OTHERS' };
    const answers = await Promise.all([1, 2, 3].map(() => client.must('POST', '/share-events', share)));
    expect(answers[0]).toMatchObject({ ...share, userId: user.id, associateCode: user.associateCode });
    expect(answers).toEqual(Array(3).fill(answers[0]));
    expect((await employee.get('/share-events')).body).toEqual([answers[0]]);
    expect((await employee.get('/share-events?offset=1')).body).toEqual([]);
    expect((await employee.post('/share-events', share)).body.associateCode).toBeNull();
    expect((await client.post('/share-events', { ventureId: 'nothingHere0', channel: 'pdf' })).status).toBe(
      404,
    );
  });
});
