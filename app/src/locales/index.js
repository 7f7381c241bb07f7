import { createInstance } from 'i18next';
import { formatDate, weekdayOf } from '../../../rules';
import en from './en';
import vi from './vi';

export const LANGUAGES = { vi: 'Tiếng Việt', en: 'English' };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, vi: { translation: vi } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Texts go into native views and notifications, never into HTML.
  interpolation: { escapeValue: false },
});

// Looking a key up is most of a translation's cost, which shows with a thousand tickets, so it is done once.
function translator(language) {
  const templates = new Map();
  return function t(key, values) {
    if (!templates.has(key)) templates.set(key, i18n.t(key, { lng: language, returnObjects: true }));
    const template = templates.get(key);
    return values ? i18n.services.interpolator.interpolate(template, values, language, {}) : template;
  };
}

// Numbers and dates are formatted here because Hermes's Intl differs from one system to the next.
function createTexts(language) {
  const t = translator(language);
  const count = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, t('format.thousands'));
  const weekday = (date) => t(`weekdays.${weekdayOf(date)}`);
  const prizeName = (tier) =>
    /^G\d$/.test(tier) ? t('tiers.numbered', { rank: tier[1] }) : t(`tiers.${tier}`);
  return {
    language,
    t,
    count,
    weekday,
    prizeName,
    prizeNames: (hits) => hits.map(({ tier }) => prizeName(tier)).join(' + '),
    money: (amount) => `${count(amount)}\u00a0₫`,
    longDate: (date) => `${weekday(date)} ${formatDate(date)}`,
    shortDate: (date) => `${t(`shortWeekdays.${weekdayOf(date)}`)} ${formatDate(date, 'DD/MM')}`,
  };
}

const TEXTS = { en: createTexts('en'), vi: createTexts('vi') };

export const textsFor = (language) => TEXTS[language];
