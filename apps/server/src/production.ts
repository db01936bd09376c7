import { z } from 'zod';
import { createPayPal } from './adapters/paypal';
import { createSmtpMail } from './adapters/smtp';
import { createStripe } from './adapters/stripe';
import type { PaymentProvider } from './interfaces/payments';
import { storedPlans } from './modules/plans/stored-plans';
import { describeError } from './platform/log';
import { commaSeparated, readSettings, serverSettings, SettingsError } from './platform/settings';
import type { ServerParts } from './server';

const productionSettings = serverSettings.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  STRIPE_SECRET_KEY: z.string(),
  STRIPE_WEBHOOK_SECRETS: commaSeparated,
});

const payPalSettings = z.object({
  PAYPAL_CLIENT_ID: z.string(),
  PAYPAL_CLIENT_SECRET: z.string(),
  PAYPAL_WEBHOOK_ID: z.string(),
  PAYPAL_ENVIRONMENT: z.enum(['sandbox', 'production']),
});

/** PayPal is optional, but one of its settings calls for them all. */
function createPayPalFromEnv(env: NodeJS.ProcessEnv): PaymentProvider | null {
  if (!Object.keys(payPalSettings.shape).some((name) => env[name])) return null;
  const settings = readSettings(payPalSettings, env);
  return createPayPal({
    clientId: settings.PAYPAL_CLIENT_ID,
    clientSecret: settings.PAYPAL_CLIENT_SECRET,
    webhookId: settings.PAYPAL_WEBHOOK_ID,
    environment: settings.PAYPAL_ENVIRONMENT,
  });
}

/** The real adapters, from the environment. */
export function createProductionParts(env: NodeJS.ProcessEnv): ServerParts {
  const settings = readSettings(productionSettings, env);
  const stripe = createStripe({
    secretKey: settings.STRIPE_SECRET_KEY,
    webhookSecrets: settings.STRIPE_WEBHOOK_SECRETS,
  });
  return {
    settings,
    mail: createSmtpMail({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    payments: { ...stripe, paypal: createPayPalFromEnv(env) },
    plans: storedPlans,
    webRoot: `${import.meta.dirname}/../../mobile/dist`,
  };
}

export function exitOnStartupError(error: unknown): never {
  const { message, code } = describeError(error);
  console.error(
    error instanceof SettingsError
      ? error.message
      : `Fullchair could not start: ${message || code}`,
  );
  process.exit(1);
}
