import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { setAnalyticsEnabled, trackEvent } from '@/features/analytics/analytics';
import { useBookActions } from '@/features/records/useBookActions';

import { REBECCA } from '../../support/books';
import { TestDevice } from '../../support/TestDevice';

async function sendAppToBackground(device: TestDevice) {
  act(() => focusManager.setFocused(false));
  await waitFor(() => expect(device.api.getRequests('post /events')).toHaveLength(1));
  act(() => focusManager.setFocused(true));
}

test('events go in one batch with the install id and no bearer header', async () => {
  const device = new TestDevice();
  const app = await device.launchHook(useBookActions);
  act(() => app.current.save(REBECCA));

  await sendAppToBackground(device);

  const [request] = device.api.getRequests('post /events');
  expect(request?.body).toEqual({
    install_id: 'install-id-1',
    events: [{ name: 'app_opened' }, { name: 'book_saved' }],
  });
  expect(request?.header).not.toHaveProperty('Authorization');
});

test('the opt-out survives a restart', async () => {
  const device = new TestDevice();
  await device.launchHook(useBookActions);
  setAnalyticsEnabled(false);
  await device.restart();
  trackEvent('book_opened');

  setAnalyticsEnabled(true);
  trackEvent('set_shared');
  await sendAppToBackground(device);

  expect(device.api.eventNames).toEqual(['set_shared']);
});
