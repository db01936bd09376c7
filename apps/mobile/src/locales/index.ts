import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import appointment from './en/appointment.json';
import assistant from './en/assistant.json';
import booking from './en/booking.json';
import business from './en/business.json';
import calendar from './en/calendar.json';
import checkout from './en/checkout.json';
import clients from './en/clients.json';
import common from './en/common.json';
import designs from './en/designs.json';
import discover from './en/discover.json';
import forms from './en/forms.json';
import home from './en/home.json';
import importing from './en/import.json';
import lookbook from './en/lookbook.json';
import messages from './en/messages.json';
import money from './en/money.json';
import names from './en/names.json';
import onboarding from './en/onboarding.json';
import plan from './en/plan.json';
import policies from './en/policies.json';
import services from './en/services.json';
import settings from './en/settings.json';
import visit from './en/visit.json';
import welcome from './en/welcome.json';

const translation = {
  appointment,
  assistant,
  booking,
  business,
  calendar,
  checkout,
  clients,
  common,
  designs,
  discover,
  forms,
  home,
  import: importing,
  lookbook,
  messages,
  money,
  names,
  onboarding,
  plan,
  policies,
  services,
  settings,
  visit,
  welcome,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // React never treats text as markup, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
