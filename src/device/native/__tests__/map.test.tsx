import { distanceKm, toRadians } from '@temavia/contract';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { nativeMap } from '../map';

const mockSetCamera = jest.fn();
jest.mock('../buildSettings', () => ({ buildSettings: { hasMapsKey: true } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        setCamera: mockSetCamera,
      }));
      return createElement('MapView', props);
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});

const SHANGHAI = { lat: 31.1774276, lon: 121.5272106 };
const onSelect = jest.fn();

const pin = (number, point, selected = false) => ({
  ...point,
  number,
  label: `Stop ${number}`,
  state: 'open',
  selected,
});

const canvas = (trails, countryCode = 'JP', height = 560) => (
  <nativeMap.Canvas
    trails={trails}
    countryCode={countryCode}
    size={{ width: 390, height }}
    insets={{ top: 40, bottom: 120 }}
    Pin={() => null}
    onSelect={onSelect}
  />
);

function showMap(...args: Parameters<typeof canvas>) {
  render(canvas(...args));
  fireEvent(screen.root, 'mapReady');
}

function drawnAt(label: string) {
  const { latitude, longitude } = screen.getByLabelText(label).props.coordinate;
  return { lat: latitude, lon: longitude };
}

afterEach(() => jest.clearAllMocks());

test('a Shanghai pin is drawn where GCJ-02 streets put its building', () => {
  showMap([[pin(1, SHANGHAI)]], 'CN');
  expect(
    distanceKm(drawnAt('Stop 1'), { lat: 31.175304, lon: 121.531542 }),
  ).toBeLessThan(0.002);
});

test.each([
  ['JP', { lat: 35.0254, lon: 135.7621 }],
  ['KR', { lat: 37.5796, lon: 126.977 }],
  ['HK', { lat: 22.2819, lon: 114.1582 }],
  ['TW', { lat: 25.034, lon: 121.5645 }],
])('a pin in %s is not shifted', (countryCode, point) => {
  showMap([[pin(1, point)]], countryCode);
  expect(drawnAt('Stop 1')).toEqual(point);
});

test.each([
  ['Ping Shan, from Shenzhen', 'CN', { lat: 22.4449, lon: 114.0078 }, false],
  ["St. Paul's, from Zhuhai", 'CN', { lat: 22.1976, lon: 113.5408 }, false],
  ['Dongmen, from Hong Kong', 'HK', { lat: 22.5481, lon: 114.1153 }, true],
  ['Gongbei, from Macao', 'MO', { lat: 22.2231, lon: 113.5478 }, true],
])(
  '%s is drawn as its own side of the border is',
  (_, countryCode, point, isShifted) => {
    showMap([[pin(1, point)]], countryCode);
    expect(distanceKm(drawnAt('Stop 1'), point) > 0.3).toBe(isShifted);
  },
);

test('the map is framed again for other pins, but not for a tapped one', () => {
  const [a, b, c] = [35, 35.01, 35.05].map(lat => ({ lat, lon: 135.7 }));
  showMap([[pin(1, a), pin(2, b)], [pin(4, c)]]);
  expect(screen.root.props.provider).toBe('google');
  expect(screen.UNSAFE_getAllByType('Polyline')).toHaveLength(1);

  fireEvent.press(screen.getByLabelText('Stop 4'));
  expect(onSelect).toHaveBeenCalledWith(4);
  screen.rerender(canvas([[pin(1, a), pin(2, b)], [pin(4, c, true)]]));
  expect(mockSetCamera).toHaveBeenCalledTimes(1);

  screen.rerender(canvas([[pin(4, c, true)]]));
  expect(mockSetCamera.mock.lastCall[0].center.latitude).toBe(c.lat);
});

test.each([
  ['wide', { lat: 35, lon: 135.65 }, { lat: 35.01, lon: 135.8 }, 560],
  ['tall', { lat: 64.1, lon: -21.9 }, { lat: 64.2, lon: -21.89 }, 560],
  ['cramped', { lat: 35, lon: 135.7 }, { lat: 35.02, lon: 135.71 }, 150],
])('a %s day fits between the controls', (_, a, b, height) => {
  showMap([[pin(1, a), pin(2, b)]], 'JP', height);
  const { initialCamera, initialRegion, mapPadding } = screen.root.props;
  expect(initialRegion).toBeUndefined();

  const world = 256 * 2 ** initialCamera.zoom;
  const mercator = ({ lat }) =>
    Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI);
  const freeHeight = height - mapPadding.top - mapPadding.bottom;
  expect(freeHeight).toBeGreaterThan(0);
  const shareFilled = Math.max(
    (world * (b.lon - a.lon)) / 360 / 390,
    (world * (mercator(b) - mercator(a))) / freeHeight,
  );
  expect(shareFilled).toBeCloseTo(0.74);
});

test('a build without a key has no map to mount', () => {
  jest.isolateModules(() => {
    require('../buildSettings').buildSettings.hasMapsKey = false;
    jest.doMock('../GoogleMapCanvas', () => ({ GoogleMapCanvas: 'Map' }));
    expect(require('../map').nativeMap.Canvas).toBeNull();
  });
});

describe('Open in Maps', () => {
  const pinned = { name: 'M&M (hall) #2?', localName: '', ...SHANGHAI };
  const unpinned = {
    name: 'The Bund',
    localName: '外滩',
    lat: null,
    lon: null,
  };
  const AT = '31.175304,121.531542';
  const LABEL = 'M%26M%20%28hall%29%20%232%3F';
  const QUERY = encodeURIComponent('外滩, Shanghai');

  test.each([
    ['android', pinned, `geo:${AT}?q=${AT}(${LABEL})`],
    ['android', unpinned, `geo:0,0?q=${QUERY}`],
    ['ios', pinned, `https://maps.apple.com/?ll=${AT}&q=${LABEL}`],
    ['ios', unpinned, `https://maps.apple.com/?q=${QUERY}`],
  ])('on %s the name stays text (%#)', async (os, place, url) => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    await nativeMap.openPlace(place, { city: 'Shanghai', countryCode: 'CN' });
    platform.restore();
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});
