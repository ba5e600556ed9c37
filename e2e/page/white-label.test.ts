import { expect, line, test } from '../support/server';
import { button, sign, signedPdf, SIGNER, submit, thanks, tick, total, watchFaults } from './client';
import { aLogo } from './images';

const OUR_NAMES =
  /sales.?proposal|interactive|react|fastify|\bexpo\b|esbuild|\bzod|luxon|kysely|powered.by|licen[sc]e/i;

test('nothing that the browser receives names us, leaves our server or holds a private field', async ({
  page,
  context,
  server,
  provider,
}) => {
  const client = { clientEmail: 'cliente@example.com', clientPhone: '+52 442 765 4321' };
  await provider.put('/provider/logo', await aLogo(200, 200, '#7A2E3B'));
  const proposal = await provider.shared(client);
  const cancelled = await provider.shared();
  await provider.post(`/proposals/${cancelled.id}/cancel`);

  const outside = [];
  const received = [];
  async function note(response) {
    const text = [response.url(), JSON.stringify(response.headers()), await response.text()].join();
    received.push({ status: response.status(), text });
    return response;
  }
  await note(await context.request.get(`${server.url}/favicon.ico`));
  await context.route('**', async (route) => {
    const url = route.request().url();
    if (!url.startsWith(server.url)) return outside.push(url) && route.abort();
    await route.fulfill({ response: await note(await route.fetch()) });
  });

  await page.goto(proposal.url);
  await provider.put(`/proposals/${proposal.id}`, { ...proposal, notes: 'Gate two' });
  await sign(page);
  await button(page, 'Confirm').click();
  await expect(signedPdf(page)).toBeVisible();
  for (const url of [proposal.url, cancelled.url, '/', '/p/unknown', '/p/%zz', '/nothing', '/robots.txt'])
    await page.goto(new URL(url, server.url).href);

  const { signatureSvg, ipHash } = (await provider.reload(proposal)).authorisation;
  const secrets = [
    ...Object.values(client),
    SIGNER.email,
    provider.email,
    ipHash,
    signatureSvg.match(/ d="(.*?)"/)[1],
  ];
  const everything = received.map(({ text }) => text).join() + JSON.stringify(await context.storageState());
  expect(received.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 204, 404, 409, 410]));
  expect(everything.match(OUR_NAMES)?.[0]).toBeUndefined();
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
  expect(outside).toEqual([]);
});

test('the page is one request, plus the logo and the heading font', async ({ page, provider }) => {
  const { logoUrl } = await provider.put('/provider/logo', await aLogo(200, 200, '#7A2E3B'));
  const proposal = await provider.shared();
  const fetched = [];
  page.on('request', (request) => request.method() === 'GET' && fetched.push(request.url()));
  await page.goto(proposal.url);
  await Promise.all([page.waitForResponse('**/events'), tick(page, 'Bar').uncheck()]);
  expect(fetched).toEqual([proposal.url, logoUrl, expect.stringMatching(/\/f\/\w+\.woff2$/)]);
});

test('markup in any field stays text, under a strict policy', async ({ page, server }) => {
  const markup = (field) => `</script><!--"><img src=x>&lt;${field}`;
  const inFields = (...fields) => Object.fromEntries(fields.map((field) => [field, markup(field)]));
  const project = inFields('title', 'clientName', 'clientCompany', 'location', 'notes', 'terms');
  const onLine = inFields('descriptionSnapshot', 'unitLabel', 'section');
  const brand = {
    ...inFields('businessName', 'legalName', 'address'),
    contactPhone: '<img src=1>',
    taxLabel: '<img src=x>',
  };
  const provider = await server.signUp({ ...brand, ...inFields('about', 'paymentDetails') });
  const proposal = await provider.shared({
    ...project,
    lines: [line(markup('line'), '1000', { ...onLine, groupName: markup('group') })],
  });
  const faults = watchFaults(page);
  async function expectAsText(...more) {
    for (const text of [...Object.values({ ...project, ...onLine, ...brand }), markup('line'), ...more])
      await expect(page.locator('body')).toContainText(text);
    await expect(page.locator('img')).toHaveCount(0);
  }

  const response = await page.goto(proposal.url);
  expect(response.headers()['content-security-policy']).toMatch(/^default-src 'none'(?!.*unsafe)/);
  await expect(page).toHaveTitle(`${project.title} · ${brand.businessName}`);
  await button(page, `Increase ${markup('line')}`).click();
  await expect(total(page)).toHaveText('$2,320.00');
  await expectAsText(markup('group'), markup('about'));

  await provider.put(`/proposals/${proposal.id}`, {
    ...proposal,
    lines: [...proposal.lines, line(markup('new'), '1')],
  });
  await sign(page, { name: markup('signer') });
  await expectAsText(`New service: ${markup('new')}`);
  await submit(page);
  await expect(thanks(page)).toBeVisible();
  await expectAsText(markup('signer'));
  await page.reload();
  await expectAsText(markup('signer'), markup('paymentDetails'));
  expect(faults).toEqual([]);
});
