import { appLinks } from '@fullchair/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { FORM, SAMPLE_ID, START } from '../memory-api/sample-records';
import { expectText, pressControl, renderApp } from './support/render-app';

test('a timed-out query shows a retry that loads the screen', async () => {
  const { backend } = renderApp('client', '/cards');
  backend.failures.listCards = 'timeout';
  await expectText('The server took too long. Please try again.');

  delete backend.failures.listCards;
  await pressControl('button', 'Try again');
  await expectText('Visa 4242');
});

test('a timed-out save keeps the typed values', async () => {
  const { backend } = renderApp('pro', '/policies');
  backend.failures.updatePolicy = 'timeout';
  fireEvent.changeText(await screen.findByLabelText('Late-cancel fee'), '75');
  await pressControl('button', 'Save policy');

  await expectText('The server took too long. Please try again.');
  expect(screen.getByLabelText('Late-cancel fee')).toHaveDisplayValue('75');
});

test('a 401 returns to Welcome', async () => {
  const { backend } = renderApp('client', '/bookings');
  backend.failures.listVisits = 'unauthorized';

  await expectText('Continue with email');
});

test('a checkout conflict returns to the slot picker with the reason', async () => {
  const { backend } = renderApp('client', appLinks.checkout(SAMPLE_ID, START));
  backend.failures.checkout = 'conflict';
  await pressControl('checkbox', /I accept/);
  await pressControl('button', 'Pay $20.00 and book');

  await expectText('Pick a time');
  await expectText('That time was just taken');
});

test('intake answers survive a checkout conflict', async () => {
  const { backend } = renderApp('client', appLinks.checkout(SAMPLE_ID, START));
  const { getOffer } = backend.handlers;
  const fields = [{ id: 'q1', label: 'Allergies', type: 'text', required: true, options: [] }];
  backend.handlers.getOffer = (request) => ({ ...getOffer(request), intake: { ...FORM, fields } });
  backend.failures.checkout = 'conflict';
  fireEvent.changeText(await screen.findByLabelText('Allergies'), 'Latex');
  await pressControl('checkbox', /I accept/);
  await pressControl('button', 'Pay $20.00 and book');

  await pressControl('radio', '10:45 AM');
  await pressControl('button', /^Continue with/);

  expect(await screen.findByLabelText('Allergies')).toHaveDisplayValue('Latex');
});

test('a choice that is too long is reported, not shortened', async () => {
  renderApp('pro', '/forms/intake');
  await pressControl('button', 'Add');
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Which finish?');
  await pressControl('radio', 'Choice');
  fireEvent.changeText(
    await screen.findByLabelText('Answers, one on each line'),
    `Matte\n${'a'.repeat(81)}`,
  );
  await pressControl('button', 'Done');

  await expectText('Use at most 80 characters.');
});
