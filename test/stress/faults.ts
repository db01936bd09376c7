import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { WebhookEvent } from '@fullchair/server/interfaces/payments';
import { invokeGateway } from '../server-process';
import type { GatewayCall } from '../server-process/protocol';
import type { Random } from '../support/random';
import type { World } from '../support/world';
import type { Cluster } from './cluster';

const FAULT_PROBABILITIES = {
  gatewayTimeoutBefore: 0.05,
  gatewayTimeoutAfter: 0.1,
  smtpFailure: 0.1,
  droppedWebhook: 0.3,
  repeatedWebhook: 0.3,
};
const MAX_GATEWAY_LATENCY_MS = 30;
const MAX_WEBHOOK_DELAY_MS = 1500;
const ATTEMPT_SEPARATOR = '#';

type RandomFault = keyof typeof FAULT_PROBABILITIES;
type Fault = RandomFault | 'killedProcess' | 'terminatedConnections';

/** Returns the idempotency key that the server sent, without any suffix for the attempt. */
export function getOriginalKey(key: string) {
  return key.split(ATTEMPT_SEPARATOR)[0];
}

export class FaultInjector {
  /** Whether random faults are injected. */
  isEnabled = false;
  /** Makes the server retry each card charge and refund, and the gateway repeat it. */
  disablesIdempotency = false;
  readonly counts: Partial<Record<Fault, number>> = {};
  private readonly attemptedKeys = new Set<string>();
  private readonly world: World;
  private readonly random: Random;

  constructor(world: World, random: Random) {
    this.world = world;
    this.random = random;
  }

  private recordFault(fault: Fault) {
    this.counts[fault] = (this.counts[fault] ?? 0) + 1;
  }

  private shouldInject(fault: RandomFault) {
    const isInjected = this.isEnabled && this.random.nextBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) this.recordFault(fault);
    return isInjected;
  }

  /** Gives each attempt its own key, and drops the first response so that a retry is certain. */
  private async invokeWithoutIdempotency(call: GatewayCall) {
    const request = call.argument as { key: string };
    const isFirstAttempt = !this.attemptedKeys.has(request.key);
    this.attemptedKeys.add(request.key);
    const argument = { ...request, key: request.key + ATTEMPT_SEPARATOR + randomUUID() };
    const result = await invokeGateway(this.world.gateway, { ...call, argument });
    if (isFirstAttempt) throw new Error(`Timeout after ${call.method}`);
    return result;
  }

  async callGateway(call: GatewayCall) {
    if (this.shouldInject('gatewayTimeoutBefore')) throw new Error(`Timeout before ${call.method}`);
    const losesKey = this.disablesIdempotency && ['chargeSaved', 'refund'].includes(call.method);
    const result = losesKey
      ? await this.invokeWithoutIdempotency(call)
      : await invokeGateway(this.world.gateway, call);
    await sleep(this.random.nextInt(MAX_GATEWAY_LATENCY_MS));
    if (this.shouldInject('gatewayTimeoutAfter')) throw new Error(`Timeout after ${call.method}`);
    return result;
  }

  receiveEmail() {
    if (this.shouldInject('smtpFailure')) throw new Error('Injected SMTP failure');
  }

  /** Delivers `event` zero, one or two times. A random delay reorders the deliveries. */
  sendWebhook(origin: string, event: WebhookEvent) {
    if (this.shouldInject('droppedWebhook')) return;
    const { headers, rawBody: body } = this.world.gateway.webhook(event);
    const deliverWebhook = () =>
      fetch(`${origin}/webhooks/stripe`, { method: 'POST', headers, body }).catch(() => undefined);
    const deliveryCount = this.shouldInject('repeatedWebhook') ? 2 : 1;
    for (let index = 0; index < deliveryCount; index++)
      setTimeout(deliverWebhook, this.random.nextInt(MAX_WEBHOOK_DELAY_MS));
  }

  async killProcess(cluster: Cluster) {
    this.recordFault('killedProcess');
    await cluster.restartServer();
  }

  async terminateConnections(applicationName: string) {
    this.recordFault('terminatedConnections');
    await this.world.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [applicationName],
    );
  }
}
