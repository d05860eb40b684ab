import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  createSampleAlerts,
  createSampleGrid,
  createSampleReport,
  getSampleTimeZone,
  type SamplePoint,
} from './weatherSamples';

const HOST = '127.0.0.1';
/** A grid cell encodes its position, so the stand-in keeps no state. */
const CELLS_PER_DEGREE = 50;

export interface WeatherStandIn {
  /** The value for the server's WEATHER_API_URL. */
  url: string;
  stop(): Promise<void>;
}

function parsePoint(text: string): SamplePoint {
  const [lat = NaN, lon = NaN] = text.split(',').map(Number);
  return { lat, lon };
}

function parseGridCell(text: string): SamplePoint {
  const [x = NaN, y = NaN] = text.split(',').map(Number);
  return { lat: y / CELLS_PER_DEGREE - 90, lon: x / CELLS_PER_DEGREE - 180 };
}

function createPointProperties(point: SamplePoint): object {
  return {
    gridId: 'SMP',
    gridX: Math.round((point.lon + 180) * CELLS_PER_DEGREE),
    gridY: Math.round((point.lat + 90) * CELLS_PER_DEGREE),
    timeZone: getSampleTimeZone(point),
  };
}

function createStation(gridCell: string): object {
  const { lat, lon } = parseGridCell(gridCell);
  return {
    geometry: { coordinates: [lon + 0.05, lat + 0.08] },
    properties: {
      stationIdentifier: `SAMPLE-${gridCell.replace(',', '-')}`,
      name: 'Sample data, not a real station',
    },
  };
}

function createCollection(items: object[]): object {
  return { features: items.map(properties => ({ properties })) };
}

function createResponseBody({ pathname, searchParams }: URL, now: Date): object | null {
  const [, resource, id = '', gridCell = '', subresource] = pathname.split('/');
  switch (resource) {
    case 'points':
      return { properties: createPointProperties(parsePoint(id)) };
    case 'gridpoints':
      return subresource === 'stations'
        ? { features: [createStation(gridCell)] }
        : { properties: createSampleGrid(parseGridCell(gridCell), now) };
    case 'stations':
      return createCollection([createSampleReport(now)]);
    case 'alerts':
      return createCollection(createSampleAlerts(parsePoint(searchParams.get('point') ?? ''), now));
    default:
      return null;
  }
}

/** Serves sample weather for any point, in the shape of the National Weather Service API. */
export async function startWeatherStandIn({ port = 0 } = {}): Promise<WeatherStandIn> {
  const server = createServer((request, response) => {
    const body = createResponseBody(new URL(`http://${HOST}${request.url}`), new Date());
    response.writeHead(body ? 200 : 404, { 'Content-Type': 'application/geo+json' });
    response.end(JSON.stringify(body ?? { title: 'Not Found', status: 404 }));
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
