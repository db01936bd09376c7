import type { Configuration } from '@paypal/paypal-server-sdk';
import type { PaymentProvider } from '../../interfaces/payments';
import { PayPalApi } from './api';
import type { PayPalAccount } from './api';
import { readOrder } from './order-state';
import { abandonOrder, captureOrder, openOrder } from './orders';
import { readRefund, refundOrder } from './refunds';
import { verifyWebhook } from './webhooks';

interface PayPalSettings extends PayPalAccount {
  webhookId: string;
}

export function createPayPal(
  settings: PayPalSettings,
  sdkOptions: Partial<Configuration> = {},
): PaymentProvider {
  const api = new PayPalApi(settings, sdkOptions);
  return {
    open: (request) => openOrder(api, request),
    read: (ref) => readOrder(api, ref),
    capture: (request) => captureOrder(api, request),
    abandon: (ref) => abandonOrder(api, ref),
    refund: (request) => refundOrder(api, request),
    readRefund: (ref) => readRefund(api, ref),
    verifyWebhook: (delivery) => verifyWebhook(api, settings.webhookId, delivery),
  };
}
