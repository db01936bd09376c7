import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { WebhookEvent } from '@fullchair/server/interfaces/payments';
import type { Random } from '../../dev/support/random';
import { invokeGateway } from '../server-process';
import type { GatewayCall } from '../server-process/protocol';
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

type RandomFault = keyof typeof FAULT_PROBABILITIES;
type Fault = RandomFault | 'killedProcess' | 'terminatedConnections';

export class FaultInjector {
  isEnabled = true;
  /** Gives each card charge and refund attempt a new idempotency key, so a retry repeats it. */
  disablesIdempotency = false;
  readonly counts: Partial<Record<Fault, number>> = {};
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

  async callGateway(call: GatewayCall) {
    if (this.shouldInject('gatewayTimeoutBefore')) throw new Error(`Timeout before ${call.method}`);
    const losesKey = this.disablesIdempotency && ['chargeSaved', 'refund'].includes(call.method);
    const argument = losesKey ? { ...(call.argument as object), key: randomUUID() } : call.argument;
    const result = await invokeGateway(this.world.gateway, { ...call, argument });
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
