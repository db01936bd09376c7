import {
  ApiError,
  Client,
  Environment,
  OrdersController,
  PaymentsController,
} from '@paypal/paypal-server-sdk';
import type { ApiResponse, Configuration, OAuthToken } from '@paypal/paypal-server-sdk';
import { stripCredentials, toRefusal } from './errors';
import type { Refusal } from './errors';

export interface PayPalAccount {
  clientId: string;
  clientSecret: string;
  environment: 'sandbox' | 'production';
}

type Call<Through, Result> = (through: Through) => Promise<ApiResponse<Result>>;

/** Without it, a reply promises only an id, a status and links. */
export const WHOLE_RESOURCE = 'return=representation';

/** Calls are not retried, so they time out within the app's own request timeout. */
const TIMEOUT_MS = 8000;
const RENEW_TOKEN_EARLY_SECONDS = 60;

/** Authenticates calls. A rejection is returned as a `Refusal`; an unknown outcome is thrown. */
export class PayPalApi {
  private readonly credentials: { oAuthClientId: string; oAuthClientSecret: string };
  private readonly client: Client;
  private token: OAuthToken | undefined;

  constructor(account: PayPalAccount, sdkOptions: Partial<Configuration>) {
    this.credentials = { oAuthClientId: account.clientId, oAuthClientSecret: account.clientSecret };
    this.client = new Client({
      environment:
        account.environment === 'production' ? Environment.Production : Environment.Sandbox,
      clientCredentialsAuthCredentials: {
        ...this.credentials,
        oAuthClockSkew: RENEW_TOKEN_EARLY_SECONDS,
      },
      timeout: TIMEOUT_MS,
      ...sdkOptions,
    });
  }

  orders<Result>(call: Call<OrdersController, Result>): Promise<Result | Refusal> {
    return this.send((client) => call(new OrdersController(client)));
  }

  payments<Result>(call: Call<PaymentsController, Result>): Promise<Result | Refusal> {
    return this.send((client) => call(new PaymentsController(client)));
  }

  /** For the parts of the REST API that the SDK has no controller for. JSON goes as text. */
  rest(method: 'GET' | 'POST', path: string, json?: string): Promise<string | Refusal> {
    return this.send((client) => {
      const request = client.getRequestBuilderFactory()(method, path);
      request.header('Content-Type', 'application/json');
      if (json) request.text(json);
      request.authenticate([{ oauth2: true }]);
      return request.callAsText();
    });
  }

  /**
   * A client that fetches its own token keeps a failed fetch for good, and fails every later call
   * with it. So the token is kept here, and each call gets a client that starts out with it.
   */
  private async signedInClient(): Promise<Client> {
    try {
      this.token = await this.client.clientCredentialsAuthManager.updateToken(this.token);
    } catch (error) {
      throw stripCredentials(error);
    }
    return this.client.withConfiguration({
      clientCredentialsAuthCredentials: { ...this.credentials, oAuthToken: this.token },
    });
  }

  private async send<Result>(call: Call<Client, Result>): Promise<Result | Refusal> {
    const client = await this.signedInClient();
    try {
      return (await call(client)).result;
    } catch (error) {
      if (error instanceof ApiError && error.statusCode === 401) this.token = undefined;
      const refusal = toRefusal(error);
      if (refusal) return refusal;
      throw stripCredentials(error);
    }
  }
}
