import { PLOTS } from './lists';

/** Walks through every screen and sheet of the demo, calling `look` at each. */
export async function tour(world, options, look) {
  const ventures = await world.office.must('GET', '/ventures');
  const [{ id }, empty] = [ventures[0], ventures.find(({ totalPlots }) => totalPlots === 0)];
  let app = await world.phone('visitor', options);

  async function stop(name, words, ...steps) {
    for (const step of steps)
      await (typeof step === 'function' ? step() : step.startsWith?.('/') ? app.open(step) : app.press(step));
    await app.sees(words);
    // A sheet slides in, and pictures follow the text.
    await app.page.waitForTimeout(500);
    await look(app, name);
  }
  const firstRow = () => app.page.getByTestId('plot-row').first().click();

  await stop('welcome', 'Welcome', '/');
  await stop('sign-in', 'Enter your password', 'Sign in', () => app.field('Password').press('Enter'));
  await stop('guest-ventures', 'Updated just now', 'Back', 'Continue as guest');
  await stop('guest-profile', /as a guest/, () => app.tab('Profile'));
  await stop('shared-link', 'Ref: K7Q2MX', `/venture/${id}?ref=K7Q2MX`);
  await stop('not-found', 'This is not available', '/nowhere');

  app = await world.phone('associate', options);
  await stop('associate-profile', 'K7Q2MX', () => app.tab('Profile'));
  await stop('password', 'New password', 'Change password');

  app = await world.phone('employee', options);
  await stop('ventures', 'Updated just now');
  await stop('menu', 'Services', 'Menu');
  await stop('vacant-all', /^[\d,]+ plots · updated/, 'Close', () => app.tab('Vacant plots'));
  await stop('venture-filter', 'All ventures', 'Venture');
  await stop(
    'area-filter',
    'Near 200',
    () => app.choose(/^Amaltas/),
    () => app.facing('East').click(),
    'Area',
  );
  await stop('vacant', '180–220 sq yd', () => app.choose(/^Near 200/));
  await stop('plot-sheet', 'Mark sold', firstRow);
  await stop('prices-question', 'Include prices?', 'Close', 'Share PDF');
  await stop('vacant-offline', /^You're offline/, 'Close', () => app.setOffline(true));
  await stop('ventures-offline', /Showing ventures/, () => app.tab('Ventures'));
  await app.setOffline(false);
  await stop('profile', 'Office', () => app.tab('Profile'));
  await stop('associate', 'Deactivate', 'Associates', /^Demo Associate/);
  await stop('invite', 'Create account', 'Close', 'Invite associate');
  await stop('venture', 'Navigate', `/venture/${id}`);
  await stop('delete-venture', 'Delete this venture?', 'Delete');
  await stop('layout', /^Available \d/, 'Close', 'Layout', 'Zoom in');
  await stop('all-plots', /^\d+ plots ·/, 'All plots');
  await stop('plot-editor', 'Area (sq yd)', 'Add plot');
  await stop('venture-editor', 'Cover picture', `/office/venture?id=${id}`);
  await stop('sectors', 'Sector A', `/office/sectors?venture=${id}`);
  await stop('sector-editor', 'Sector name', 'Add sector');
  await stop('no-layout', 'Layout not uploaded', `/venture/${empty.id}/layout`);
  await stop(
    'paste',
    'Columns read',
    `/office/paste?venture=${empty.id}`,
    () => app.fill({ 'Plot list': PLOTS }),
    'Preview',
  );
  await stop(
    'paste-problems',
    /^Line 2/,
    () => app.fill({ 'Plot list': 'Plot No,Area,Facing,Status\n1,200,E,Resale\n2,0,W,Sold' }),
    'Preview',
  );
  await stop('media', /^Brochure · /, `/office/media?venture=${id}`);
  await stop('upload', 'Choose a PDF', 'Upload media');
  await stop('services', 'Company-wide', '/services');
  await stop('gallery', 'Gallery', () => app.tab('Gallery'));
  await stop('slideshow', / · 1 of /, () => app.page.locator('button:has(img)').first().click());
  await stop('about', 'About Us', '/about');
  await stop('about-editor', 'Heading', 'Edit');
  await stop('contact', 'Call the office', '/contact');
  await stop('contact-editor', 'Phone', 'Edit');
}
