import { appLinks } from '@fullchair/domain';
import { useCameraPermissions } from 'expo-image-picker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { SAMPLE_ID, START } from '../memory-api/sample-records';
import { PAY_URL } from '../memory-api/sample-responses';
import { expectText, pressControl, renderApp } from './support/render-app';

const REMINDER = {
  id: SAMPLE_ID,
  bookingId: SAMPLE_ID,
  dueAt: START,
  businessName: 'Gloss Studio',
};

test('signing in stores the session token in the keychain', async () => {
  renderApp('guest', '/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'mina@example.com');
  await pressControl('button', 'Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await expectText('Morning, Mina');
  expect(setItemAsync).toHaveBeenLastCalledWith(
    'session',
    expect.stringContaining('session-token'),
  );
});

test('checkout asks the server for the result after the payment browser is dismissed', async () => {
  const { backend } = renderApp('client', appLinks.checkout(SAMPLE_ID, START));
  await pressControl('checkbox', /I accept/);
  await pressControl('button', 'Pay $20.00 and book');

  await waitFor(() =>
    expect(backend.calls).toContainEqual({ name: 'syncVisit', input: { ref: SAMPLE_ID } }),
  );
  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAY_URL, 'fullchair://');
});

test("the server's reminders are scheduled on the device and confirmed", async () => {
  const { backend, push } = renderApp('client', '/cards', { listReminders: [REMINDER] });

  await waitFor(() =>
    expect(backend.calls).toContainEqual({ name: 'confirmReminders', input: { ids: [SAMPLE_ID] } }),
  );
  expect(push.notifications).toMatchObject([
    { at: new Date(START), path: appLinks.visit(SAMPLE_ID) },
  ]);
});

test("a live update removes a cancelled booking's notification", async () => {
  const { backend, push } = renderApp('client', '/cards', { listReminders: [REMINDER] });
  await waitFor(() => expect(push.notifications).toHaveLength(1));

  backend.handlers.listReminders = () => [];
  act(() => backend.publishUpdate('bookings'));

  await waitFor(() => expect(push.notifications).toEqual([]));
});

test('with notifications denied, the device confirms no reminders', async () => {
  const { backend, push } = renderApp('client', '/cards', { listReminders: [REMINDER] });
  push.isPermissionGranted = false;

  await waitFor(() =>
    expect(backend.calls).toContainEqual({ name: 'confirmReminders', input: { ids: [] } }),
  );
});

test('a denied camera permission hides the camera upload', async () => {
  jest.mocked(useCameraPermissions).mockReturnValue([{ status: 'denied' }]);
  renderApp('pro', '/lookbook');

  await expectText('Add a photo');
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('a sheet opens from a menu sheet', async () => {
  renderApp('pro', `/client/${SAMPLE_ID}`);
  await pressControl('button', 'Client options');
  await pressControl('button', /Edit details/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rina Kato');
});

test('launching from a notification opens its booking, with no reminders left', async () => {
  const { push } = renderApp('client', '/', { listReminders: [] });
  push.subscribeToTaps = (openPath) => {
    openPath(appLinks.visit(SAMPLE_ID));
    return () => undefined;
  };

  await expectText('Cancel booking');
});

test('a question over a sheet opens no second modal', async () => {
  renderApp('pro', '/clients');
  await pressControl('button', 'New client');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Kim');
  await pressControl('button', 'Close');

  await expectText('Discard your changes?');
  expect(screen.root.findAll(({ type }) => type === 'Modal')).toHaveLength(1);
});

test("a field's error is announced to the screen reader", async () => {
  renderApp('pro', '/policies');
  fireEvent.changeText(await screen.findByLabelText('Late-cancel fee'), '175');
  await pressControl('button', 'Save policy');

  const [error] = await screen.findAllByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
});

if (Platform.OS === 'android') {
  test('the system Back goes to the previous onboarding step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderApp('newPro', '/onboarding');
    await pressControl('radio', /Barber/);
    await pressControl('button', 'Continue');
    await expectText('Where do you work?');

    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());

    await expectText("What's your trade?");
  });
}
