import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { createFileStorage } from '../../desktop/shell/fileStorage.js';
import { EMPTY_FORM, parseResolverForm } from '../../src/common/resolvers/form.js';
import { readDetail } from '../../src/common/stored/stateFile.js';
import {
  entryAdded,
  entryDeleted,
  historyCleared,
  saveRecord,
  selectHistory,
} from '../../src/features/history/historySlice.js';
import { deleteResolver, saveResolver } from '../../src/features/resolvers/resolversSlice.js';
import { syncNow } from '../../src/features/sync/sync.js';
import { makeRecord, memoryCloud, memoryStorage, startDevice } from '../support/devices.js';

const started = [];
const start = async (options) => started[started.push(await startDevice(options)) - 1];
afterEach(() => started.splice(0).forEach(({ stop }) => stop()));

const entries = (device) => selectHistory(device.getState());
const names = (device) => entries(device).map(({ qname }) => qname);
const resolverNamed = (name) => parseResolverForm({ ...EMPTY_FORM, name, host: '[::1]:5353' }).resolver;

test('records and resolvers open whole after a restart, and deleting a record deletes its bytes', async () => {
  const first = await start();
  const record = makeRecord();
  first.dispatch(saveResolver(resolverNamed('Mine')));
  await first.dispatch(saveRecord(record));
  const second = await start({ storage: first.storage });
  expect(second.getState().resolvers).toMatchObject([
    { addresses: ['::1'], ports: { udp: 5353, tcp: 5353 } },
  ]);
  expect(await readDetail(first.storage, record.id)).toEqual(record);
  second.dispatch(entryDeleted(entries(second)[0]));
  expect(await readDetail(first.storage, record.id)).toBeUndefined();
});

test.each([
  ['{"version":2}', /newer version/],
  ['{"vers', /damaged/],
])('%s is never written over', async (text, problem) => {
  const device = await start({
    storage: memoryStorage(new Map([['state', text]])),
    cloud: memoryCloud(text),
  });
  await device.dispatch(saveRecord(makeRecord()));
  await device.dispatch(syncNow());
  expect([...device.storage.data.values()]).toEqual([text]);
  expect(device.getState()).toMatchObject({
    storage: { stateProblem: expect.stringMatching(problem) },
    sync: { problem: expect.stringMatching(problem) },
  });
});

test('a read that fails once loses nothing', async () => {
  const first = await start();
  await first.dispatch(saveRecord(makeRecord('old.')));
  const read = jest.fn(first.storage.read).mockRejectedValueOnce(new Error('busy'));
  await (await start({ storage: { ...first.storage, read } })).dispatch(saveRecord(makeRecord('new.')));
  expect(names(await start({ storage: first.storage })).sort()).toEqual(['new.', 'old.']);
});

test('two windows on one folder keep each other’s records', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dns-storage-'));
  const open = () => start({ storage: { ...createFileStorage(folder), onChange: () => () => {} } });
  const windows = [await open(), await open()];
  await Promise.all([...windows, ...windows].map((each) => each.dispatch(saveRecord(makeRecord()))));
  expect(entries(await open())).toHaveLength(4);
  await Promise.all(started.map(({ flush }) => flush()));
  fs.rmSync(folder, { recursive: true, maxRetries: 5 });
});

test('check 10: a deletion and Clear all reach a second device, past the 100 that sync', async () => {
  const cloud = memoryCloud();
  const [one, two] = [await start({ cloud }), await start({ cloud })];
  const syncInTurn = async (...devices) => {
    for (const device of devices) await device.dispatch(syncNow());
  };
  for (let count = 0; count <= 500; count += 1) two.dispatch(entryAdded(makeRecord(`n${count}.`)));
  await syncInTurn(two, one);
  expect([entries(one).length, entries(two).length, names(two).at(-1)]).toEqual([100, 500, 'n1.']);
  expect(cloud.payload).not.toContain('queryBytes');
  one.dispatch(entryDeleted(entries(one)[0]));
  await syncInTurn(one, two);
  expect(names(two)[0]).toBe('n499.');
  one.dispatch(historyCleared());
  await syncInTurn(one, two, one);
  expect([entries(one), entries(two)]).toEqual([[], []]);
});

test('three devices converge under any order of adds, edits, deletes and syncs', async () => {
  const ownResolver = (device) => device.getState().resolvers.find(({ deleted }) => !deleted);
  const ACTIONS = [
    () => entryAdded(makeRecord()),
    (device) => entries(device)[0] && entryDeleted(entries(device)[0]),
    () => historyCleared(),
    () => saveResolver(resolverNamed('Added')),
    (device, at) => saveResolver(resolverNamed(`Edit ${at}`), ownResolver(device)?.id),
    (device) => ownResolver(device) && deleteResolver(ownResolver(device)),
    syncNow,
    syncNow,
  ];
  const steps = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...ACTIONS)), { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(steps, async (script) => {
    const cloud = memoryCloud();
    const devices = [await start({ cloud }), await start({ cloud }), await start({ cloud })];
    for (const [at, [which, act]] of script.entries()) {
      const action = act(devices[which], at);
      if (action) await devices[which].dispatch(action);
    }
    for (const device of [...devices, ...devices]) await device.dispatch(syncNow());
    const [first, ...others] = devices.map((device) => [entries(device), device.getState().resolvers]);
    expect(others).toEqual([first, first]);
  });
  await fc.assert(property, { seed: 3, numRuns: 60 });
});
