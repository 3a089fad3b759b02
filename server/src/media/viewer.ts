import fastifyStatic from '@fastify/static';
import { ERROR_STATUS, type Media } from '@plot/domain';
import escapeHtml from 'escape-html';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { refusalFor } from '../http/errors';
import { pageHeaders } from '../http/page-headers';
import { PUBLIC_DIR } from '../paths';
import { isImage } from './file-store';
import { mediaPath } from './links';

const PDFJS_DIR = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const PDFJS_FILES =
  /^\/(legacy\/build\/pdf(\.worker)?\.min\.mjs|(cmaps|iccs|standard_fonts|wasm)\/\w[\w.-]*)$/;
const SELF = ["'self'"];

const plainHeaders = pageHeaders({ styleSrc: SELF });
const pdfHeaders = pageHeaders({
  scriptSrc: SELF,
  workerSrc: SELF,
  connectSrc: SELF,
  styleSrc: SELF,
  imgSrc: ['blob:', 'data:'],
  fontSrc: [...SELF, 'data:'],
});
// YouTube refuses to play without a Referer. It gets the origin alone, never the link's token.
const videoHeaders = pageHeaders(
  { styleSrc: SELF, frameSrc: ['https://www.youtube-nocookie.com'] },
  'strict-origin',
);

/** The scripts and styles of the pages below. They hold no data, so anyone may load them. */
export async function serveViewerFiles(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: PUBLIC_DIR,
    prefix: '/viewer/',
    decorateReply: false,
    index: false,
  });
  await app.register(fastifyStatic, {
    root: PDFJS_DIR,
    prefix: '/viewer/pdfjs/',
    decorateReply: false,
    allowedPath: (path) => PDFJS_FILES.test(path),
  });
}

function sendPage(reply: FastifyReply, title: string, action: string, content: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<link rel="stylesheet" href="/viewer/viewer.css">
</head>
<body>
<header><h1>${escapeHtml(title)}</h1>${action}</header>
<main>${content}</main>
</body>
</html>`);
}

/** The page that shows a PDF or plays a video in the in-app browser. */
export function sendViewer(reply: FastifyReply, media: Media, linkToken?: string): FastifyReply {
  const fileUrl = mediaPath(media.id, 'file', linkToken);
  if (isImage(media)) return reply.redirect(fileUrl);
  if (media.videoId) {
    videoHeaders(reply);
    const source = `https://www.youtube-nocookie.com/embed/${escapeHtml(media.videoId)}?playsinline=1&amp;rel=0`;
    const player = `<iframe src="${source}" title="${escapeHtml(media.title)}" referrerpolicy="strict-origin"
allow="autoplay; encrypted-media; fullscreen; picture-in-picture"></iframe>`;
    return sendPage(reply, media.title, '', player);
  }
  pdfHeaders(reply);
  return sendPage(
    reply,
    media.title,
    `<a id="download" href="${escapeHtml(fileUrl)}" download>Download</a>`,
    '<p id="status" role="status">Loading…</p><script type="module" src="/viewer/pdf-viewer.js"></script>',
  );
}

/** Whoever opens a viewer is looking at a browser, so a refusal is a page too. */
export function sendViewerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = refusalFor(error, request);
  plainHeaders(reply);
  void sendPage(reply.code(ERROR_STATUS[code]), 'Not available', '', `<p>${escapeHtml(message)}</p>`);
}
