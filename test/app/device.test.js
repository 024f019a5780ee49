import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { I18nextProvider } from 'react-i18next';
import { GoogleMap } from '../../src/components/map/GoogleMap.js';
import { boundsAround, nearestTurn, projection, spanOf } from '../../src/shared/map/geometry.js';
import { useMapFrame } from '../../src/shared/map/useMapFrame.js';
import { distanceKm } from '../../src/shared/rules/trip.js';
import { i18n } from '../../src/shared/text/i18n.js';
import { JFK, PLAZA, ROUTE } from './support/examples.js';

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const cover = { top: 60, bottom: 300 };
const vehicle = { lat: 40.75, lng: -73.98, heading: 350 };

/** Loads a module afresh, as a build with these settings would. */
function builtWith({ development = true, ...settings }, path) {
  const before = { ...process.env };
  Object.assign(process.env, settings);
  globalThis.__DEV__ = development;
  try {
    let exports;
    jest.isolateModules(() => (exports = require(path)));
    return exports;
  } finally {
    for (const name of Object.keys(settings)) if (!(name in before)) delete process.env[name];
    globalThis.__DEV__ = true;
  }
}

test('a release build talks only to an https address', () => {
  const addressOf = (settings) =>
    builtWith({ development: false, ...settings }, '../../src/shared/device/apiAddress.js').API_ADDRESS;
  expect(() => addressOf({})).toThrow('EXPO_PUBLIC_API_URL');
  expect(() => addressOf({ EXPO_PUBLIC_API_URL: 'http://api.example.com' })).toThrow('https://');
  expect(addressOf({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' })).toBe('https://api.example.com');
});

test('NetInfo is configured once, to probe no host of its own, however often it is listened to', () => {
  jest.isolateModules(() => {
    const NetInfo = require('@react-native-community/netinfo');
    const { onNetworkChange } = require('../../src/shared/device/network.js');
    onNetworkChange(() => {});
    onNetworkChange(() => {});
    expect(NetInfo.configure).toHaveBeenCalledTimes(1);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

test("the iOS project adopts the scene life cycle that Expo's delegate needs", () => {
  const read = (path) => readFileSync(path, 'utf8');
  const [, sceneClass] = /@objc\((\w+)\)/.exec(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  );
  expect(read('ios/PremiumCar/Info.plist')).toMatch(
    new RegExp(`UISceneDelegateClassName</key>\\s*<string>${sceneClass}<`),
  );
  const appDelegate = read('ios/PremiumCar/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
});

describe("Google's map", () => {
  test('is used only when a key is set', () => {
    const mapOf = (settings) => builtWith(settings, '../../src/components/map/RideMap.js').RideMap;
    expect(mapOf({}).type.name).toBe('PlainMap');
    expect(mapOf({ EXPO_PUBLIC_GOOGLE_MAPS_KEY: 'key' }).name).toBe('GoogleMap');
  });

  test('frames the trip once it is ready, and glides the car to each position', async () => {
    const fitToCoordinates = jest.fn();
    const trip = { pickup: PLAZA, dropoff: JFK, route: ROUTE, cover };
    render(<GoogleMap {...trip} vehicle={vehicle} />, {
      wrapper,
      createNodeMock: () => ({ fitToCoordinates }),
    });
    expect(screen.getByLabelText('Map').props.provider).toBe('google');
    fireEvent(screen.getByLabelText('Map'), 'mapReady');
    const [northWest, southEast] = fitToCoordinates.mock.lastCall[0];
    expect(northWest.latitude).toBeGreaterThan(PLAZA.lat);
    expect(southEast.longitude).toBeGreaterThan(JFK.lng);

    screen.rerender(<GoogleMap {...trip} vehicle={{ lat: 40.7, lng: -73.9, heading: 10 }} />);
    await act(() => jest.advanceTimersByTimeAsync(1100));
    const { coordinate, rotation } = screen.getByLabelText('Your car').props;
    expect(JSON.parse(JSON.stringify({ coordinate, rotation }))).toEqual({
      coordinate: { latitude: 40.7, longitude: -73.9 },
      rotation: 370,
    });
  });
});

describe('the plain map', () => {
  test('is to scale, and keeps the trip clear of what covers it', () => {
    const { project, metresPerPoint } = projection(
      boundsAround([PLAZA, JFK]),
      { width: 390, height: 700 },
      cover,
    );
    const [from, to] = [PLAZA, JFK].map(project);
    expect((Math.hypot(to.x - from.x, to.y - from.y) * metresPerPoint) / 1000).toBeCloseTo(
      distanceKm(PLAZA, JFK),
      1,
    );
    expect(from.y).toBeGreaterThan(cover.top);
    expect(to.y).toBeLessThan(700 - cover.bottom);
  });

  test('holds its frame until the car leaves it', () => {
    const { result, rerender } = renderHook(
      (at) => useMapFrame({ pickup: PLAZA, dropoff: JFK, vehicle: at, approaching: true, cover }),
      { initialProps: vehicle },
    );
    const { bounds } = result.current;
    rerender({ ...vehicle, lat: 40.76 });
    expect(result.current.bounds).toBe(bounds);
    rerender({ ...vehicle, lat: 40.6 });
    expect(result.current.bounds.south).toBeLessThan(40.6);
  });

  test('comes back to scale after one position at 0,0', () => {
    const { result, rerender } = renderHook(
      (at) => useMapFrame({ pickup: PLAZA, dropoff: JFK, vehicle: at, approaching: true, cover }),
      { initialProps: { ...vehicle, lat: 0, lng: 0 } },
    );
    rerender(vehicle);
    expect(spanOf(result.current.bounds)).toBeLessThan(0.1);
  });

  test('turns the car the short way round', () => {
    expect([nearestTurn(350, 10), nearestTurn(10, 350), nearestTurn(730, 20)]).toEqual([370, -10, 740]);
  });
});
