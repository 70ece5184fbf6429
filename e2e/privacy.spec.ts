import {
  askToErase,
  downloadBackup,
  openSettings,
  pickBackup,
  startButton,
} from '../dev/harness/settingsScreen';
import { facingSign, openCamera, shutter } from './support/camera';
import { addSampleLibrary, journeyCard } from './support/library';
import { generateButton, pickCity } from '../dev/harness/planJourney';
import { expect, openApp, restartApp, test } from './support/test';
import {
  openTranslate,
  textToTranslate,
  translateButton,
} from './support/translate';

test.use(facingSign('latin'));

test('a walk through every screen finds no request without a tap or a typed city, and none to another host', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const button = name => page.getByRole('button', { name }).last();
  const tap = name => button(name).click();
  const openTab = name => page.getByRole('tab', { name }).first().click();

  const [calls, elsewhere, seenScreens] = [[], [], new Set()];
  await context.route(
    url => url.origin !== baseURL,
    route => {
      elsewhere.push(route.request().url());
      return route.abort();
    },
  );
  page.on('websocket', socket => elsewhere.push(socket.url()));
  context.on('request', request => {
    const { pathname, search } = new URL(request.url());
    const loadsTheApp =
      request.method() === 'GET' && !search && !pathname.startsWith('/api');
    if (!loadsTheApp) calls.push(`${request.method()} ${pathname}`);
  });

  /** First gives timers, a reconnection and a return to the app their chance to send something. */
  async function expectSent(...expected) {
    seenScreens.add(
      await page.evaluate(() => temavia.navigation.getCurrentRoute().name),
    );
    await context.setOffline(true);
    await context.setOffline(false);
    await page.waitForFunction(() => navigator.onLine);
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
    await page.clock.fastForward('02:00');
    expect(calls.splice(0)).toEqual(expected);
  }
  const expectSilence = () => expectSent();
  async function glanceAt(name) {
    await tap(name);
    await expectSilence();
    await tap(/^Back$/);
  }

  await test.step('Onboarding, and a launch with an unfinished route', async () => {
    await page.clock.install();
    await openApp(page, { onboarded: false });
    await startButton(page).waitFor();
    await expectSilence();
    await startButton(page).click();
    await addSampleLibrary(page);
    await restartApp(page);
    await glanceAt(/^Berlin/);
  });

  await test.step('Library, Search and Compare', async () => {
    await expectSilence();
    await tap('Search');
    await page.keyboard.type('canal');
    await expectSilence();
    await tap(/^Back$/);
    await tap('Select journeys');
    for (const city of ['Kyoto', 'Paris'])
      await journeyCard(page, city).click();
    await glanceAt(/^Compare/);
    await restartApp(page);
  });

  await test.step('a new route', async () => {
    await tap('New journey');
    await page.getByRole('textbox', { name: 'Topic' }).fill('city walls');
    await page.getByRole('radio', { name: '1 day' }).click();
    await expectSilence();
    await pickCity(page, 'Seoul');
    await expectSent('GET /api/geocode');
    await generateButton(page).click();
    await expect(page.getByRole('checkbox')).toHaveCount(3);
    await tap('More actions');
    await tap('Edit stops');
    await expectSent('POST /api/route');

    await tap('Add a stop');
    await page.getByRole('textbox').fill('A tea house');
    await expectSilence();
    await tap(/^Add$/);
    await page.getByText('Kept without a pin').waitFor();
    await expectSent('GET /api/geocode');
    await tap('Done');
  });

  await test.step('ticks, the map and a reflection', async () => {
    await page.getByRole('checkbox').first().click();
    await tap('Write a note');
    await page.getByRole('textbox').fill('The wall follows the ridge.');
    await expectSilence();
    await tap(/^Back$/);
    await page.getByRole('radio', { name: 'Map' }).click();
    await expectSilence();
    await tap(/^Back$/);
  });

  await test.step('Translate', async () => {
    await openTranslate(page);
    await textToTranslate(page).fill('Who built this bridge?');
    await context.setOffline(true);
    await translateButton(page).click();
    await page.getByText('Needs a connection').first().waitFor();
    await expectSilence();
    await translateButton(page).click();
    await tap('Star this phrase');
    await expectSent('POST /api/translate');
    await openTab('Phrases');
    await expectSilence();
  });

  await test.step('Camera, and a photo kept for later', async () => {
    await openCamera(page);
    await shutter(page).click();
    const followUp = page.getByRole('textbox', { name: 'Ask more' });
    await followUp.fill('How old is it?', { timeout: 60_000 });
    await expectSent('POST /api/photo');
    await followUp.clear();
    await context.setOffline(true);
    await shutter(page).click();
    await tap('Keep photo, ask later');
    await expectSilence();
  });

  await test.step('Record and Report', async () => {
    await openTab('Library');
    await journeyCard(page, 'Seoul').click();
    await tap(/^Record/);
    await expectSilence();
    await glanceAt('Who built this bridge?');
    await glanceAt('What am I looking at?');
    await tap(/^Back$/);
    await tap(/^Report/);
    await page.getByRole('region', { name: 'Summary' }).waitFor();
    await expectSent('POST /api/report');
    await Promise.all([page.waitForEvent('download'), tap('Export')]);
    await tap(/^Back$/);
    await glanceAt(/^Report/);
    await tap(/^Back$/);
  });

  const allScreens = await page.evaluate(() => {
    const { routeNames, routes } = temavia.navigation.getRootState();
    return ['Onboarding', ...routeNames, ...routes[0].state.routeNames];
  });

  await test.step('Settings, backup, erase and restore', async () => {
    await openSettings(page);
    await glanceAt('What each action sends');
    await glanceAt('About Temavia');
    const backup = await (await downloadBackup(page)).path();
    await expectSilence();
    await (await askToErase(page)).click();
    await startButton(page).waitFor();
    await pickBackup(page, backup);
    await page.getByText('Backup restored').waitFor();
    await expectSilence();
  });

  expect(allScreens.filter(name => !seenScreens.has(name))).toEqual(['Tabs']);
  expect([...calls, ...elsewhere]).toEqual([]);
});
