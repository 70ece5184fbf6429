import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { samplePlan, storeSamples } from '../../../../dev/samples';
import { renderApp } from '../../../../dev/testing/renderApp';
import { resumeRoute } from '../../../actions/generation';
import { rootNavigation } from '../../../navigation/rootNavigation';
import { slotState } from '../slotState';

// A row asks for its slot's state once in each render.
jest.mock('../slotState', () => ({
  slotState: jest.fn(jest.requireActual('../slotState').slotState),
}));
// Drawing some hundred icons would take most of the test's time.
jest.mock('../components/list/StopTools', () => ({ StopTools: () => null }));

const renderedStops = () =>
  jest
    .mocked(slotState)
    .mock.calls.flatMap(([{ stop }]) => stop?.placeName ?? []);

test('35 streamed stops render once each, and a tick renders one row', async () => {
  const { app, services } = await renderApp();
  const { journey, days, stops } = samplePlan({
    days: 7,
    status: 'generating',
    routeComplete: false,
  });
  let send, finish, generation;
  services.api.streamRoute = (_request, onPart) => {
    send = onPart;
    return new Promise(resolve => (finish = resolve));
  };
  await act(async () => {
    await storeSamples(app, { journeys: [journey] });
    rootNavigation.navigate('Route', { journeyId: journey.id });
    generation = resumeRoute(app, journey.id);
  });
  await screen.findAllByText('Planning this day');

  const sent = [];
  for (const day of days) {
    const places = [0, 1, 2, 3, 4].map(order => ({
      ...day.places[0],
      name: `Place ${day.index}.${order}`,
    }));
    send({ ...day, type: 'day', places });
    for (const [order, { name: placeName, ...place }] of places.entries()) {
      send({
        ...stops[0],
        ...place,
        type: 'stop',
        dayIndex: day.index,
        order,
        placeName,
      });
      sent.push(placeName);
      await waitFor(() => expect(renderedStops()).toContain(placeName), {
        interval: 5,
      });
    }
  }
  await act(async () => {
    finish();
    await generation;
  });
  const { announceForAccessibility: announce } = AccessibilityInfo;
  await waitFor(() =>
    expect(announce).toHaveBeenLastCalledWith('Your route is ready'),
  );
  expect(announce).toHaveBeenCalledWith(`Day 2 · ${days[1].theme}`);
  expect(renderedStops()).toEqual(sent);
  // Before its stop, a row showed the planned place.
  expect(slotState.mock.calls.length).toBeLessThanOrEqual(2 * sent.length);

  slotState.mockClear();
  fireEvent.press(screen.getByLabelText('Visited · Place 3.2'));
  await screen.findByText(/1\/35 stops/);
  expect(renderedStops()).toEqual(['Place 3.2']);
});
