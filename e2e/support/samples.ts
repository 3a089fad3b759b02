import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { picture } from '../../server/test/support/files';
import type { App } from './app';

export async function pngFile(name = 'picture.png', width = 800, height = 800) {
  return { name, mimeType: 'image/png', buffer: await picture(width, height).png().toBuffer() };
}

/** Gives a venture a square layout, with hotspots for the plots named. */
export async function addLayout(world, venture, hotspots: Record<string, [number, number]>) {
  await world.office.addMedia({ kind: 'layout', ventureId: venture.id }, (await pngFile()).buffer);
  for (const [number, [hotspotX, hotspotY]] of Object.entries(hotspots)) {
    const { id, updatedAt } = await venture.plot(number);
    await world.office.must('PATCH', `/plots/${id}`, { hotspotX, hotspotY, updatedAt });
  }
}

/** Where a fraction of the square layout is on screen, at the present zoom. */
export async function layoutPoint(app: App, x: number, y: number) {
  await app.button('Zoom in').waitFor();
  const box = await app.page.getByTestId('layout-canvas').locator('img').boundingBox();
  const side = Math.min(box.width, box.height);
  return { x: box.x + box.width / 2 + (x - 0.5) * side, y: box.y + box.height / 2 + (y - 0.5) * side };
}

export async function tapLayout(app: App, x: number, y: number) {
  const point = await layoutPoint(app, x, y);
  await app.page.mouse.click(point.x, point.y);
}

/** A PDF's text, line by line, with two spaces between cells and a form feed after each page. */
export async function pdfText(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  let text = '';
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    let lastY;
    for (const { str, transform } of items.filter((item) => item.str.trim())) {
      text += (Math.abs(transform[5] - lastY) < 4 ? '  ' : '\n') + str;
      lastY = transform[5];
    }
    text += '\n\f';
  }
  await pdf.destroy();
  return text;
}

/** The file that pressing these buttons downloads. */
export async function download(app: App, ...buttons: string[]) {
  const started = app.page.waitForEvent('download');
  for (const button of buttons) await app.press(button);
  const file = await started;
  const bytes = Buffer.concat(await (await file.createReadStream()).toArray());
  return { name: file.suggestedFilename(), bytes, text: await pdfText(bytes) };
}
