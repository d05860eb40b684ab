import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '../../src/services/platform/MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: props => <View testID="marker" {...props} />,
  };
});

const PIN = { lat: 38.95, lon: -92.33 };
const COORDINATE = { latitude: 38.95, longitude: -92.33 };
const onPress = jest.fn();

function createMapElement(props) {
  return <MapView pin={null} isInteractive accessibilityLabel="Map" onPress={onPress} {...props} />;
}

const getMap = () => screen.getByLabelText('Map');

function renderReadyMap(props) {
  render(createMapElement(props));
  fireEvent(getMap(), 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

test('opens centered on the pin', () => {
  renderReadyMap({ pin: PIN });

  expect(getMap()).toHaveProp('initialRegion', expect.objectContaining(COORDINATE));
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', COORDINATE);
});

test.each(['press', 'poiClick'])('reports the coordinates of a %s event', eventName => {
  renderReadyMap();

  fireEvent(getMap(), eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPress).toHaveBeenCalledWith(PIN);
});

test('moves to a pin that was set outside the map', () => {
  renderReadyMap();

  screen.rerender(createMapElement({ pin: PIN }));

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining(COORDINATE));
});

test('keeps the region when a tap sets the pin', () => {
  renderReadyMap();

  fireEvent.press(getMap(), { nativeEvent: { coordinate: COORDINATE } });
  screen.rerender(createMapElement({ pin: PIN }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('defers the move until the map is ready', () => {
  render(createMapElement());
  screen.rerender(createMapElement({ pin: PIN }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(getMap(), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('disables gestures when it is not interactive', () => {
  renderReadyMap({ isInteractive: false });

  expect(getMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});
