// Draws the PDF behind the page's Download link. Android's in-app browser cannot show one by itself.
const PDFJS = '/viewer/pdfjs';
// Sharp enough to pinch into, and within what a phone allows a canvas.
const PAGE_PIXELS = 4_000_000;

const status = document.getElementById('status');

/** Draws a page while it is near the screen, and frees it after, so that a long brochure fits in memory. */
function showPage(page, pageCount) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: Math.sqrt(PAGE_PIXELS / (width * height)) });
  const holder = document.createElement('div');
  holder.className = 'page';
  holder.style.aspectRatio = `${width} / ${height}`;
  holder.setAttribute('role', 'img');
  holder.setAttribute('aria-label', `Page ${page.pageNumber} of ${pageCount}`);
  status.before(holder);

  let drawing;
  const onScroll = (entries) => {
    drawing?.cancel();
    holder.replaceChildren();
    if (!entries.at(-1).isIntersecting) return;
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    drawing = page.render({ canvas, viewport });
    drawing.promise.then(
      () => holder.replaceChildren(canvas),
      (error) => error.name === 'RenderingCancelledException' || showFailure(),
    );
  };
  new IntersectionObserver(onScroll, { rootMargin: '100% 0px' }).observe(holder);
}

function showFailure() {
  status.hidden = false;
  status.textContent = 'This PDF cannot be shown here. Use Download to open it in another app.';
}

async function showDocument() {
  const pdfjs = await import(`${PDFJS}/legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}/legacy/build/pdf.worker.min.mjs`;
  const pdf = await pdfjs.getDocument({
    url: document.getElementById('download').href,
    isEvalSupported: false,
    cMapUrl: `${PDFJS}/cmaps/`,
    iccUrl: `${PDFJS}/iccs/`,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
  }).promise;
  status.hidden = true;
  for (let number = 1; number <= pdf.numPages; number += 1) showPage(await pdf.getPage(number), pdf.numPages);
}

showDocument().catch(showFailure);
