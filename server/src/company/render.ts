import { Marked } from 'marked';
import sanitize from 'sanitize-html';

const asText = (): undefined => undefined;

// An office worker's "<", ">", "~" or indent is meant as typed, so the Markdown that uses them is off.
const markdown = new Marked({
  breaks: true,
  tokenizer: {
    html: asText,
    tag: asText,
    autolink: asText,
    blockquote: asText,
    code: asText,
    codespan: asText,
    fences: asText,
    def: asText,
    del: asText,
    table: asText,
  },
  renderer: {
    image(token) {
      return this.link({ ...token, type: 'link' });
    },
    checkbox: ({ raw }) => raw,
  },
});

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;

/** Markdown as HTML that is safe to show: headings, bold, italic, lists and links. */
export function renderPage(body: string): string {
  return sanitize(markdown.parse(body, { async: false }), {
    allowedTags: ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'p', 'br', 'hr', 'strong', 'em', 'ul', 'ol', 'li', 'a'],
    allowedAttributes: { a: ['href'], ol: ['start'] },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    exclusiveFilter: ({ tag, attribs }) => tag === 'a' && !SAFE_LINK.test(attribs.href ?? '') && 'excludeTag',
  });
}
