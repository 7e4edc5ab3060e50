import { beforeEach, expect, jest, test } from '@jest/globals';
import '@rnmapbox/maps/setup-jest';
import {
  Camera,
  CameraGestureObserver,
  CircleLayer,
  MapView,
  MarkerView,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text, View } from 'react-native';
import { darkPalette, lightPalette, PaletteContext } from '../../theme/index.ts';
import { createMap } from './index.ts';

// The library's mock lacks two events that its native modules have.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

const HERE = { lat: 25.04, lon: 121.51 };
const DOTS = [
  { id: 'near', colour: 'green', ...HERE },
  { id: 'far', colour: 'green', lat: 25.041, lon: 121.51 },
];

const propsOf = (type) => screen.UNSAFE_getByType(type.type ?? type).props;

function show({ token = 'pk.test', palette = lightPalette, ...props } = {}) {
  const map = createMap(token);
  const markers = [{ id: 'bus', ...HERE, view: <Text>307</Text> }];
  render(
    <PaletteContext value={palette}>
      <map.View label="map" camera={{ centre: HERE }} dots={DOTS} markers={markers} {...props} />
    </PaletteContext>,
  );
  fireEvent(screen.UNSAFE_getByType(MapView).findByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

beforeEach(() => void jest.useFakeTimers());

test('switches telemetry off before any map is drawn', () => {
  createMap('pk.test');
  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenLastCalledWith('pk.test');
  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenLastCalledWith(false);
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('has %s streets', (name, palette) => {
  show({ palette });
  expect(propsOf(MapView).styleURL).toBe(`mapbox://styles/mapbox/${name}-v11`);
});

test('without a token, draws dots and markers on plain ground', () => {
  show({ token: '' });
  expect(propsOf(MapView).styleJSON).toContain(lightPalette.well);
  expect(propsOf(CircleLayer)).toMatchObject({
    sourceID: 'dots',
    style: { circleStrokeColor: ['get', 'colour'] },
  });
  expect(propsOf(MarkerView).coordinate).toEqual([121.51, 25.04]);
  expect(screen.UNSAFE_queryByType(SymbolLayer)).toBeNull();
});

test.each([
  ['fail', () => propsOf(MapView).onMapLoadingError()],
  ['dawdle', () => jest.advanceTimersByTime(8000)],
])('goes blank when the streets %s, and tries again on reconnecting', (_how, happen) => {
  show();
  act(() => void happen());
  expect(propsOf(MapView).styleURL).toBeUndefined();
  expect(propsOf(MapView).localizeLabels).toBeDefined();
  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));
  expect(propsOf(MapView).styleURL).toContain('light');
});

test('keeps loaded streets when a tile is missing', () => {
  show();
  act(() => void propsOf(MapView).onDidFinishLoadingStyle());
  act(() => void propsOf(MapView).onMapLoadingError());
  act(() => jest.advanceTimersByTime(8000));
  expect(propsOf(MapView).styleURL).toContain('light');
});

test('fits bounds clear of what covers the map', () => {
  show({ camera: { bounds: { south: 1, north: 2, west: 3, east: 4 } }, inset: { bottom: 300 } });
  expect(propsOf(Camera).defaultSettings).toMatchObject({
    bounds: { sw: [3, 1], ne: [4, 2] },
    padding: { paddingTop: 28, paddingBottom: 328 },
  });
});

test("reports where a rider's fling comes to rest, and none of its own moves", () => {
  const onMoved = jest.fn();
  show({ onMoved });
  const move = (center, isGestureActive) =>
    propsOf(MapView).onCameraChanged({
      properties: { center, zoom: 16 },
      gestures: { isGestureActive },
    });

  move([121, 24], false);
  propsOf(CameraGestureObserver).onMapSteady();
  move([121.1, 24], true);
  move([121.2, 24], false);
  expect(onMoved).not.toHaveBeenCalled();
  propsOf(CameraGestureObserver).onMapSteady();
  expect(onMoved.mock.calls).toEqual([[{ lat: 24, lon: 121.2 }, 16]]);
});

test('a touch that covers two dots presses the nearer', () => {
  const onDotPress = jest.fn();
  show({ onDotPress });
  const { shape, onPress } = screen
    .UNSAFE_getAllByType(ShapeSource)
    .find(({ props }) => props.id === 'dots').props;
  onPress({ features: shape.features, coordinates: { latitude: 25.0408, longitude: 121.51 } });
  expect(onDotPress).toHaveBeenCalledWith('far');
});
