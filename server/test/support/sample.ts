import type { Client } from './client';
import { pdfOf, picture } from './files';

/** Puts a little of everything into an empty server, through the API. */
export async function fillWithSample(employee: Client) {
  const { venture, sector } = await employee.addVenture({ name: 'సరస్సు Lakeview', description: 'Made up.' });
  const ventureId = venture.id;
  await employee.addPlot(sector, {
    plotNumber: '10A',
    areaSqYd: 183.33,
    price: 2_424_000.5,
    hotspotX: 0.1234,
    hotspotY: 1,
  });
  await employee.addPlot(sector, { plotNumber: '2', status: 'blocked', notes: 'Advance paid' });
  await employee.move(await employee.addPlot(sector, { plotNumber: '3' }), 'sold');
  await employee.addVenture({ name: 'Hidden Valley', isPublic: false });

  await employee.addMedia({ kind: 'cover', ventureId }, await picture().jpeg().toBuffer());
  await employee.addMedia({ kind: 'layout', ventureId }, await picture().png().toBuffer());
  await employee.addMedia({ kind: 'video', ventureId, videoId: 'aaaaaaaaaaa' });
  await employee.addMedia({ kind: 'brochure' }, pdfOf(100));
  const contact = {
    body: 'Open **daily**',
    phone: '040 0000 0000',
    email: 'office@example.com',
    latitude: 17.4,
    longitude: 78.5,
  };
  await employee.must('PUT', '/company-pages/contact', contact);

  const { client, user } = await employee.invite('associate@example.com');
  await client.must('POST', '/share-events', { ventureId, channel: 'pdf' });
  await employee.must('PATCH', `/associates/${user.id}`, { active: false });
  return { venture };
}
