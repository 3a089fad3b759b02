export const VENTURE = {
  name: 'Lakeview',
  locationText: 'Shadnagar',
  latitude: 17.07,
  longitude: 78.2,
  isPublic: true,
};

/** Calls the API over HTTP, as a guest or with a token. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const json =
      text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, bytes, text, body: json };
  }

  get(path: string, headers?: Record<string, string>) {
    return this.call('GET', path, undefined, headers);
  }

  post(path: string, body?: unknown) {
    return this.call('POST', path, body);
  }

  patch(path: string, body: unknown) {
    return this.call('PATCH', path, body);
  }

  delete(path: string) {
    return this.call('DELETE', path);
  }

  /** The body of a call that must succeed. */
  async must(method: string, path: string, body?: unknown) {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path} gave ${answer.status}: ${answer.text}`);
    return answer.body;
  }

  async signIn({ email, password }: { email: string; password: string }) {
    return new Client(this.url, (await this.must('POST', '/auth/login', { email, password })).token);
  }

  /** A venture with one sector, "A". */
  async addVenture(fields = {}) {
    const venture = await this.must('POST', '/ventures', { ...VENTURE, ...fields });
    return { venture, sector: await this.must('POST', '/sectors', { ventureId: venture.id, name: 'A' }) };
  }

  addPlot(sector: { id: string; ventureId: string }, fields = {}) {
    return this.must('POST', '/plots', plotIn(sector, fields));
  }

  move(plot: { id: string; updatedAt: string }, status: string, reopen?: boolean) {
    return this.post(`/plots/${plot.id}/status`, { status, updatedAt: plot.updatedAt, reopen });
  }

  paste(ventureId: string, text: string, options = {}) {
    return this.post(`/ventures/${ventureId}/plots/import`, { text, ...options });
  }

  upload(fields: Record<string, string>, file?: Uint8Array) {
    return this.post('/media', form(fields, file));
  }

  addMedia(fields: Record<string, string>, file?: Uint8Array) {
    return this.must('POST', '/media', form(fields, file));
  }

  async invite(email: string) {
    const { user, password } = await this.must('POST', '/associates', {
      email,
      displayName: 'Demo Associate',
    });
    return { user, password, client: await this.signIn({ email, password }) };
  }

  /** Each venture whose counts or version differ from those of its own plots answer. */
  async miscounted() {
    const wrong = [];
    for (const venture of await this.must('GET', '/ventures')) {
      const { version, sectors, plots } = await this.must('GET', `/ventures/${venture.id}/plots`);
      const count = (status: string) =>
        plots.filter((plot: { status: string }) => plot.status === status).length;
      const recount = {
        version,
        sectorCount: sectors.length,
        totalPlots: plots.length,
        availablePlots: count('available'),
        blockedPlots: count('blocked'),
        soldPlots: count('sold'),
      };
      if (Object.entries(recount).some(([key, value]) => venture[key] !== value))
        wrong.push({ venture, recount });
    }
    return wrong;
  }
}

export function plotIn(sector: { id: string; ventureId: string }, fields = {}) {
  return {
    ventureId: sector.ventureId,
    sectorId: sector.id,
    plotNumber: '1',
    facing: 'E',
    areaSqYd: 200,
    ...fields,
  };
}

/** The file's name and type are wrong on purpose: the server must judge by content. */
export function form(fields: Record<string, string>, file?: Uint8Array) {
  const data = new FormData();
  for (const [name, value] of Object.entries({ title: 'Untitled', ...fields })) data.set(name, value);
  if (file) data.set('file', new Blob([new Uint8Array(file)], { type: 'text/plain' }), 'file.txt');
  return data;
}

/** A list to paste, of plots numbered from `first`, a third of them sold. */
export function sheetOf(count: number, first = 1) {
  const rows = Array.from({ length: count }, (_, at) =>
    [
      first + at,
      'ABCD'[at % 4],
      'East',
      150 + (at % 200),
      1_800_000 + at,
      at % 3 ? 'Available' : 'Sold',
    ].join('\t'),
  );
  return ['Plot No\tBlock\tFacing\tArea\tPrice\tStatus', ...rows].join('\n');
}
