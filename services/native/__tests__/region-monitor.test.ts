import { beaconRegion, executeTask, registeredTasks } from './native-module-fakes';

import * as Location from 'expo-location';

import { createRegionMonitor } from '@/services/native/beacons/region-monitor';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));

const uuids = ['0af1c2d3-e4b5-4607-8899-00aabbccddee'];
const geofence = { latitude: 37.5, longitude: 127.1, radiusMeters: 150 };
const region = { identifier: 'library', latitude: 37.5, longitude: 127.1, radius: 150 };

// As sent by expo-location's geofencing task consumers.
const GEOFENCE_ENTER = { eventType: 1, region: { ...region, state: 1 } };
const GEOFENCE_EXIT = { eventType: 2, region: { ...region, state: 2 } };

const onState = jest.fn();
const monitor = createRegionMonitor(onState);
const getBackgroundPermissions = Location.getBackgroundPermissionsAsync as jest.Mock;
const startGeofencing = Location.startGeofencingAsync as jest.Mock;

beforeEach(() => {
  getBackgroundPermissions.mockResolvedValue({ granted: true });
  startGeofencing.mockImplementation(async (name, regions) => {
    registeredTasks.set(name, { regions });
  });
});

describe('start', () => {
  it('registers the beacon region after the geofence', async () => {
    await monitor.start({ uuids, geofence });

    expect([...registeredTasks]).toEqual([
      ['library-geofence', { regions: [region] }],
      ['beacon-region', { uuids }],
    ]);
  });

  it('does not register an unchanged geofence again', async () => {
    await monitor.start({ uuids, geofence });
    await monitor.start({ uuids, geofence });

    expect(startGeofencing).toHaveBeenCalledTimes(1);
  });

  it('registers a changed geofence', async () => {
    await monitor.start({ uuids, geofence });
    await monitor.start({ uuids, geofence: { ...geofence, radiusMeters: 200 } });

    expect(registeredTasks.get('library-geofence')).toEqual({
      regions: [{ ...region, radius: 200 }],
    });
  });

  it('unregisters a geofence that is no longer configured', async () => {
    await monitor.start({ uuids, geofence });
    await monitor.start({ uuids, geofence: null });

    expect([...registeredTasks.keys()]).toEqual(['beacon-region']);
  });

  it('skips the geofence without background location', async () => {
    getBackgroundPermissions.mockResolvedValue({ granted: false });

    await monitor.start({ uuids, geofence });

    expect([...registeredTasks.keys()]).toEqual(['beacon-region']);
  });

  it('registers the beacon region when the geofence fails', async () => {
    startGeofencing.mockRejectedValue(new Error('Geofencing is not available'));

    await monitor.start({ uuids, geofence });

    expect([...registeredTasks.keys()]).toEqual(['beacon-region']);
  });

  it('reports the state that the module already knows', async () => {
    beaconRegion.startMonitoringAsync.mockResolvedValueOnce('outside');

    await monitor.start({ uuids, geofence: null });

    expect(onState.mock.calls).toEqual([['outside']]);
  });
});

it('unregisters both tasks on stop', async () => {
  await monitor.start({ uuids, geofence });

  await monitor.stop();

  expect(registeredTasks.size).toBe(0);
});

describe('a geofence event in a new process', () => {
  beforeEach(() => {
    registeredTasks.set('beacon-region', { uuids });
  });

  it('restarts beacon monitoring with the persisted UUIDs', async () => {
    await executeTask('library-geofence', GEOFENCE_ENTER);

    expect(beaconRegion.startMonitoringAsync).toHaveBeenCalledWith('beacon-region', uuids);
  });

  it('reports outside for an exit when a 5 s scan finds no beacon', async () => {
    await executeTask('library-geofence', GEOFENCE_EXIT);

    expect(beaconRegion.detectBeaconAsync).toHaveBeenCalledWith(uuids, 5000);
    expect(onState.mock.calls).toEqual([['outside']]);
  });

  it('reports inside for an exit when the scan finds a beacon', async () => {
    beaconRegion.detectBeaconAsync.mockResolvedValueOnce(true);

    await executeTask('library-geofence', GEOFENCE_EXIT);

    expect(onState.mock.calls).toEqual([['inside']]);
  });

  it('reports inside for an exit when the background scan has a recent result', async () => {
    beaconRegion.startMonitoringAsync.mockResolvedValueOnce('inside');

    await executeTask('library-geofence', GEOFENCE_EXIT);

    expect(onState.mock.calls).toEqual([['inside']]);
  });

  it('does not report outside for an exit when the region task reports inside during the scan', async () => {
    beaconRegion.detectBeaconAsync.mockImplementationOnce(async () => {
      await executeTask('beacon-region', { state: 'inside' });
      return false;
    });

    await executeTask('library-geofence', GEOFENCE_EXIT);

    expect(onState).not.toHaveBeenCalledWith('outside');
  });

  it('reports outside for an exit when the region task reported inside only before it', async () => {
    await executeTask('beacon-region', { state: 'inside' });

    await executeTask('library-geofence', GEOFENCE_EXIT);

    expect(onState).toHaveBeenLastCalledWith('outside');
  });

  it('reports nothing for an enter when the scan finds no beacon', async () => {
    await executeTask('library-geofence', GEOFENCE_ENTER);

    expect(onState).not.toHaveBeenCalled();
  });

  it('ignores a geofencing error', async () => {
    await executeTask('library-geofence', {}, { message: 'Geofencing not available.' });

    expect(beaconRegion.detectBeaconAsync).not.toHaveBeenCalled();
  });
});
