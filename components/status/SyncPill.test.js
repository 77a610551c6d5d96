import { act, render, renderAsync, screen } from '@testing-library/react-native';

import SyncPill from './SyncPill';

jest.useFakeTimers();

test('shows a delayed pending status only after the delay', async () => {
  render(<SyncPill status="pending" isDelayed />);
  expect(screen.queryByText('Pending sync')).toBeNull();

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
});

test('shows a rejected status without a delay', async () => {
  await renderAsync(<SyncPill status="rejected" isDelayed />);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
