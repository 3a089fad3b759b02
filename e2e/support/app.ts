import type { Locator, Page } from 'playwright-core';

/** The app in one browser tab, driven as a user sees it: by role and by label. */
export class App {
  constructor(
    readonly page: Page,
    readonly url: string,
  ) {}

  open(path = '/') {
    return this.page.goto(this.url + path);
  }

  button(name: string | RegExp) {
    // The last, so that a sheet's button wins over the screen's beneath it.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  press(name: string | RegExp) {
    return this.button(name).click();
  }

  choose(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  field(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'))
      .last();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Only what is on the screen in front: the screens behind it stay in the page. */
  front(locator: Locator) {
    return locator.filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.front(this.page.getByText(text, { exact: true }));
  }

  sees(text: string | RegExp) {
    return this.text(text).first().waitFor();
  }

  loses(text: string | RegExp) {
    return this.text(text).first().waitFor({ state: 'detached' });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  card(name: string) {
    return this.front(this.page.getByTestId('venture-card')).filter({ hasText: name });
  }

  openVenture(name: string) {
    return this.card(name).getByRole('button').first().click();
  }

  row(plotNumber: string) {
    return this.front(this.page.getByTestId('plot-row')).filter({
      has: this.page.getByText(plotNumber, { exact: true }),
    });
  }

  /** The plot numbers that are drawn, from the top. The list recycles its rows, so their order in the page is no guide. */
  plotNumbers() {
    return this.front(this.page.getByTestId('plot-row')).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.firstChild?.textContent),
    );
  }

  facing(name: string) {
    return this.page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.press('Sign in');
    await this.fill({ 'E-mail': email, Password: password });
    await this.press('Sign in');
    await this.field('Search by name or location').waitFor();
  }

  async signOut() {
    await this.tab('Profile');
    await this.press('Sign out');
    await this.sees('Continue as guest');
  }

  async pick(buttonName: string, file: string | { name: string; mimeType: string; buffer: Buffer }) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.press(buttonName)]);
    await chooser.setFiles(file);
  }

  /** Puts the app in the background, and brings it to the front again. */
  async leaveAndReturn() {
    for (const value of ['hidden', 'visible']) {
      await this.page.evaluate((state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }, value);
    }
  }

  setOffline(offline: boolean) {
    return this.page.context().setOffline(offline);
  }

  /** Everything that the app has stored, as one string. */
  storage() {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  /** The API calls made from now on, as "GET /ventures 304". */
  recordCalls() {
    const calls: string[] = [];
    this.page.on('response', (response) => {
      const request = response.request();
      const { pathname } = new URL(request.url());
      if (request.resourceType() === 'xhr' && !pathname.endsWith('/file'))
        calls.push(`${request.method()} ${pathname} ${response.status()}`);
    });
    return calls;
  }
}
