import type { Contract } from '@fullchair/domain';
import * as accounts from './modules/accounts/routes';
import * as appointments from './modules/appointments/routes';
import * as assistant from './modules/assistant/routes';
import * as bookings from './modules/bookings/routes';
import * as businesses from './modules/businesses/routes';
import * as calendar from './modules/calendar/routes';
import * as clientFiles from './modules/client-files/routes';
import * as clients from './modules/clients/routes';
import * as designs from './modules/designs/routes';
import * as discovery from './modules/discovery/routes';
import * as forms from './modules/forms/routes';
import * as lookbook from './modules/lookbook/routes';
import * as messages from './modules/messages/routes';
import * as money from './modules/money/routes';
import * as notices from './modules/notices/routes';
import * as payments from './modules/payments/routes';
import * as plans from './modules/plans/routes';
import * as visits from './modules/visits/routes';
import * as walkIns from './modules/walk-ins/routes';
import type { Handlers } from './platform/handlers';
import * as workflows from './workflows/routes';

/** A use case for every route in the contract, under the route's own name. */
export const routeHandlers: Handlers<Contract> = {
  ...accounts,
  ...appointments,
  ...assistant,
  ...bookings,
  ...businesses,
  ...calendar,
  ...clientFiles,
  ...clients,
  ...designs,
  ...discovery,
  ...forms,
  ...lookbook,
  ...messages,
  ...money,
  ...notices,
  ...payments,
  ...plans,
  ...visits,
  ...walkIns,
  ...workflows,
};
