import { defineTask } from 'expo-task-manager';

import { defineLocationTask } from '@/device/location-task';

import { createNativeLocation } from './native-location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runTask(onFix, body) {
  defineLocationTask(onFix);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask(body);
}

test('the task reports only the newest location of a batch', async () => {
  const onFix = jest.fn();
  const locations = [
    createNativeLocation({ latitude: 1, ageMs: 30_000 }),
    createNativeLocation({ latitude: 2 }),
    createNativeLocation({ latitude: 3, ageMs: 15_000 }),
  ];

  await runTask(onFix, { data: { locations } });

  expect(onFix.mock.calls).toEqual([[expect.objectContaining({ lat: 2 })]]);
});

test('the task ignores a cached location that is over 2 minutes old', async () => {
  const onFix = jest.fn();

  await runTask(onFix, { data: { locations: [createNativeLocation({ ageMs: 120_001 })] } });

  expect(onFix).not.toHaveBeenCalled();
});

test('the task ignores an error without data', async () => {
  const onFix = jest.fn();

  await runTask(onFix, { data: null, error: { code: 0, message: 'kCLErrorDomain' } });

  expect(onFix).not.toHaveBeenCalled();
});

test('the task settles with the result of onFix, so the system waits for the upload', async () => {
  const onFix = jest.fn().mockRejectedValue(new Error('Upload failed'));

  const task = runTask(onFix, { data: { locations: [createNativeLocation()] } });

  await expect(task).rejects.toThrow('Upload failed');
});
