import { describe } from 'vitest';
import { cardProviderContract, providerContract } from './contract';
import { startFakeCard, startFakePayPal } from './fake-harness';

describe('the fake card provider', () => cardProviderContract(startFakeCard));
describe('the fake PayPal', () => providerContract(startFakePayPal));
