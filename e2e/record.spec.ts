import { goTo, seedRecord } from './support/seedRecord';
import { expect, openApp, restartApp, test } from './support/test';
import { buttonContaining } from './support/locators';

// Tall enough for the whole list, which draws only what is in view.
test.use({ viewport: { width: 390, height: 1500 } });

const filter = (page, name) => page.getByRole('radio', { name }).click();
const back = page => buttonContaining(page, /^Back$/).click();

async function openKyoto(page) {
  await openApp(page);
  const seeded = await seedRecord(page);
  await goTo(page, 'Record', { journeyId: seeded.kyoto.journey.id });
  await expect(page.getByText('Kyoto · 8 items')).toBeVisible();
  return seeded;
}

async function move(page, card, destination) {
  await buttonContaining(page, `More actions: ${card}`).click();
  await buttonContaining(page, 'Move to another journey').click();
  await page.getByRole('radio', { name: destination }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function remove(page, card, warning, answer = 'Delete') {
  const dialog = page.getByRole('dialog');
  await buttonContaining(page, `More actions: ${card}`).click();
  await buttonContaining(dialog, 'Delete').click();
  await expect(dialog).toContainText(warning);
  await buttonContaining(dialog, answer).click();
  await expect(dialog).toBeHidden();
}

test('the record lists by day, filters, takes a note offline and asks a kept photo', async ({
  page,
  context,
  standIn,
}) => {
  await openKyoto(page);
  await context.setOffline(true);
  await expect(page.getByRole('heading')).toHaveText([
    'Record',
    /^Day 2 · \w+ 7 April$/,
    /^Day 1 · \w+ 6 April$/,
    /^Before the journey · \w+ 5 April$/,
  ]);
  await expect(buttonContaining(page, 'Conversation · 2 turns')).toContainText(
    'Is this channel still in use?',
  );
  for (const [name, cards] of Object.entries({
    Notes: 3,
    Translations: 1,
    Photos: 3,
    Phrases: 1,
  })) {
    await filter(page, name);
    await expect(buttonContaining(page, 'More actions:')).toHaveCount(cards);
  }

  const note = page.getByRole('textbox', { name: 'Your note' });
  await buttonContaining(page, 'Add a note').click();
  await note.fill('Moss on the north side');
  await back(page);
  await buttonContaining(page, 'Moss on the north side').click();
  await note.clear();
  await expect(page.getByText('Removed from the record')).toBeVisible();
  await note.fill('Lichen, not moss');
  await back(page);
  await expect(buttonContaining(page, 'Lichen, not moss')).toBeVisible();
  await expect(page.getByText('Kyoto · 9 items')).toBeVisible();

  await buttonContaining(page, 'Ask now').click();
  await expect(page.getByRole('alert')).toHaveText('Needs a connection');
  await context.setOffline(false);
  await page.waitForFunction(() => temavia.app.online.getState());
  expect(await standIn.calls()).toEqual([]);
  await buttonContaining(page, 'Ask now').click();
  await expect(
    buttonContaining(page, 'More actions: Photo question · 10:03'),
  ).toBeVisible();
  expect(await standIn.calls()).toHaveLength(1);
});

test('refiling moves a conversation, a photo with its follow-up and a free note, offline', async ({
  page,
  context,
}) => {
  const { berlin } = await openKyoto(page);
  await context.setOffline(true);
  await move(page, 'Conversation', 'Berlin');
  await move(page, 'Photo question', 'Berlin');
  await move(page, 'Note · 21:15', 'Unfiled');
  await expect(page.getByText('Kyoto · 3 items')).toBeVisible();
  await buttonContaining(page, 'More actions: Reflection').click();
  await expect(buttonContaining(page, 'Delete')).toBeVisible();
  await expect(buttonContaining(page, 'Move to another journey')).toBeHidden();

  await context.setOffline(false);
  await restartApp(page);
  await buttonContaining(page, /^Unfiled/).click();
  await expect(buttonContaining(page, '1890 survey maps')).toBeVisible();
  await move(page, 'Note', 'Berlin');
  await expect(page.getByText('Nothing is unfiled')).toBeVisible();
  await goTo(page, 'Record', { journeyId: berlin.journey.id });
  await expect(page.getByText('Berlin · 5 items')).toBeVisible();
  await expect(buttonContaining(page, 'Who designed it?')).toBeVisible();
});

test('deleting asks first, and a photo goes with its last question, offline', async ({
  page,
  context,
}) => {
  const photoFiles = () =>
    page.evaluate(
      async () => (await temavia.app.services.files.list('photos')).length,
    );
  await openKyoto(page);
  await context.setOffline(true);
  await remove(page, 'Reflection', 'What you wrote', 'Cancel');
  await remove(page, 'Conversation', 'Its 2 translations');
  await remove(page, 'Follow-up question', 'The photo stays');
  await expect(page.getByText('Kyoto · 5 items')).toBeVisible();
  expect(await photoFiles()).toBe(4);
  await remove(page, 'Photo question', 'The photo and its question');
  await expect.poll(photoFiles).toBe(2);
  await expect(buttonContaining(page, 'From the tower')).toBeVisible();
});

test.describe(() => {
  // Chromium takes one override of its zone at a time.
  test.use({ timezoneId: '' });

  test('entries keep their day and time after a flight', async ({
    page,
    context,
  }) => {
    const phone = await context.newCDPSession(page);
    const flyTo = timezoneId =>
      phone.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('Europe/Berlin');
    await page.clock.setFixedTime('2027-11-01T18:00:00+01:00');
    await openApp(page);
    await goTo(page, 'Reflection', { journeyId: null });
    await page.getByRole('textbox').fill('Dusk at the lock');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();

    await flyTo('Asia/Seoul');
    await restartApp(page);
    expect(await page.evaluate(() => temavia.app.today.getState())).toBe(
      '2027-11-02',
    );
    await goTo(page, 'Record', { journeyId: null });
    await expect(page.getByRole('heading')).toHaveText([
      'Record',
      'Monday 1 November',
    ]);
    await expect(buttonContaining(page, 'Dusk at the lock')).toContainText(
      '18:00',
    );
  });
});
