import { fireEvent, render, screen } from '@testing-library/react-native';
import { samplePlan, storeSamples } from '../../dev/samples';
import { launchTestApp } from '../../dev/testing/launchTestApp';
import { renderApp } from '../../dev/testing/renderApp';
import { createTestServices } from '../../dev/testing/services';
import { eraseAll } from '../actions/erase';
import { App } from '../App';

test('Onboarding starts in the device language', async () => {
  const services = {
    ...createTestServices(),
    deviceLanguages: () => ['de-AT'],
  };
  await renderApp(services, { onboarded: false });
  expect(
    await screen.findByRole('button', { name: 'Starten' }),
  ).toBeOnTheScreen();
});

test('a database from a newer app is explained and left as it is', async () => {
  const { app, services } = await launchTestApp();
  await storeSamples(app, samplePlan());
  await app.db.write([{ sql: 'PRAGMA user_version = 99' }]);
  await services.files.write('photos/unknown.jpg', new Uint8Array(3));

  render(<App services={services} />);

  expect(await screen.findByText(/newer version of Temavia/)).toBeOnTheScreen();
  expect(await app.db.read('SELECT id FROM stops')).toHaveLength(6);
  expect(await services.files.list('photos')).toHaveLength(1);
});

test('a database that will not open can be tried again', async () => {
  const services = createTestServices();
  jest.spyOn(services.sql, 'open').mockRejectedValueOnce(new Error('locked'));

  render(<App services={services} />);
  expect(
    await screen.findByText("Couldn't open your library"),
  ).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(
    await screen.findByRole('button', { name: 'Start' }),
  ).toBeOnTheScreen();
});

test('an erase that launch cannot finish is not passed off as an untouched library', async () => {
  const { app, services } = await launchTestApp();
  jest.spyOn(services.files, 'clear').mockRejectedValue(new Error('EIO'));
  await expect(eraseAll(app)).rejects.toThrow();

  render(<App services={services} />);

  expect(await screen.findByText("The erase didn't finish")).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing has been deleted/)).toBeNull();
});
