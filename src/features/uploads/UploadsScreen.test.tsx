import { FakeMediaStore } from '@dev/FakeMediaStore';
import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { FAKE_DEVICE_HASH } from '@dev/testing/createFakeServices';
import { buildAsset, buildJob } from '@dev/testing/factories';
import { renderScreen } from '@dev/testing/renderScreen';
import { createAssetId } from '@domain/asset';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { UploadsScreen } from './UploadsScreen';

const assetId = createAssetId(FAKE_DEVICE_HASH, 'local-1');

function renderUploads(options = {}) {
  return renderScreen(UploadsScreen, {
    items: [buildCameraRollItem()],
    documents: {
      jobs: [buildJob({ pendingDates: [] })],
      assets: [buildAsset({ id: assetId, localId: 'local-1' })],
    },
    handlers: { setUploadState: () => null, cancelJob: () => null },
    ...options,
  });
}

function createRefusingStore() {
  return Object.assign(new FakeMediaStore(), { behavior: 'refuse' });
}

test('one tap sends photos that wait for Wi-Fi over mobile data', async () => {
  await renderUploads({ connection: 'cellular' });
  await userEvent.press(await screen.findByRole('button', { name: /^Use mobile data · about \d/ }));
  expect(await screen.findByText('All done')).toBeOnTheScreen();
});

test('a refused item is listed with its reason', async () => {
  await renderUploads({ overrides: { mediaStore: createRefusingStore() } });
  expect(await screen.findByText('Too large to upload')).toBeOnTheScreen();
});

test('Retry uploads an item once its cause is gone', async () => {
  const mediaStore = createRefusingStore();
  await renderUploads({ overrides: { mediaStore } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mediaStore.behavior = 'normal';
  await userEvent.press(retryButton);
  await waitFor(() => expect(mediaStore.receivedBytes).toBeGreaterThan(0));
});

test('Skip removes an item from the list', async () => {
  await renderUploads({ overrides: { mediaStore: createRefusingStore() } });
  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  expect(await screen.findByText('All done')).toBeOnTheScreen();
});

test('Pause says that nothing uploads', async () => {
  await renderUploads({ connection: 'cellular' });
  await userEvent.press(await screen.findByRole('button', { name: 'Pause' }));
  expect(await screen.findByText('Nothing uploads until you resume.')).toBeOnTheScreen();
});

test('a waiting job is cancelled after a confirmation', async () => {
  const { calls } = await renderUploads({ connection: 'cellular' });
  await userEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await userEvent.press(screen.getByRole('button', { name: 'Stop curating' }));
  expect(calls).toContainEqual({ method: 'cancelJob', input: { jobId: 'job-1' } });
});

test('a job whose assets have not arrived is not reported as done', async () => {
  await renderUploads({ documents: { jobs: [buildJob()] } });
  expect(await screen.findByText('Getting ready')).toBeOnTheScreen();
});
