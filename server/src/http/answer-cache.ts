import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import { audienceOf, type Audience } from './access';

const MAX_BYTES = 24 * 1024 * 1024;
/** Up to about a millisecond's work, for which a trip to the thread pool only keeps readers waiting. */
const SMALL_BYTES = 128 * 1024;

function compress(body: Buffer): Buffer | Promise<Buffer> {
  return body.length <= SMALL_BYTES ? gzipSync(body) : promisify(gzip)(body);
}

/** JSON as it stood at one version. */
export interface Answer {
  version: string;
  body: Buffer;
}

/** Data that has a version. */
export interface Versioned {
  key: string;
  /** Reads only the present version, and refuses a caller who may not see the data. */
  version(audience: Audience): Promise<string>;
  /** Reads the data and its version in one snapshot. */
  answer(audience: Audience): Promise<Answer>;
}

function acceptsGzip(request: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(request.headers['accept-encoding'] ?? '');
}

function tagOf(audience: Audience, version: string): string {
  return `"${audience}-${version}"`;
}

/**
 * Keeps the latest answer for each audience, ready to send. The version is read from the database on every
 * request, so a kept answer is never stale, whichever server took the write.
 */
export class AnswerCache {
  #kept = new LRUCache<string, Answer>({
    maxSize: MAX_BYTES,
    // A small body holds on to the whole block that it was cut from.
    sizeCalculation: ({ body }) => body.buffer.byteLength,
  });
  #asking = new Map<string, Promise<string>>();
  #building = new Map<string, Promise<Answer>>();

  async send(request: FastifyRequest, reply: FastifyReply, data: Versioned): Promise<void> {
    const audience = audienceOf(request);
    const version = await this.#versionOf(data, audience);
    const tag = tagOf(audience, version);
    if (request.headers['if-none-match']?.includes(tag)) {
      await reply.code(304).header('etag', `W/${tag}`).send();
      return;
    }

    const gzipped = acceptsGzip(request);
    const key = `${data.key} ${audience} ${gzipped}`;
    let answer = this.#kept.get(key);
    if (answer?.version !== version)
      answer = await this.#build(key, version, gzipped, () => data.answer(audience));
    if (gzipped) reply.header('content-encoding', 'gzip');
    await reply
      .header('etag', `W/${tagOf(audience, answer.version)}`)
      .header('content-type', 'application/json; charset=utf-8')
      .send(answer.body);
  }

  /** Requests that arrive together share one look at the version. It is taken after they have all arrived. */
  #versionOf(data: Versioned, audience: Audience): Promise<string> {
    const key = `${data.key} ${audience}`;
    let asking = this.#asking.get(key);
    if (!asking) {
      asking = nextTurn().then(() => {
        this.#asking.delete(key);
        return data.version(audience);
      });
      this.#asking.set(key, asking);
    }
    return asking;
  }

  /** Requests that saw the same version share one build. It began after that version, so it is no older. */
  #build(key: string, version: string, gzipped: boolean, read: () => Promise<Answer>): Promise<Answer> {
    const job = `${key} ${version}`;
    let building = this.#building.get(job);
    if (!building) {
      building = read()
        .then(async (plain) => {
          const answer = gzipped ? { ...plain, body: await compress(plain.body) } : plain;
          this.#kept.set(key, answer);
          return answer;
        })
        .finally(() => this.#building.delete(job));
      this.#building.set(job, building);
    }
    return building;
  }
}
