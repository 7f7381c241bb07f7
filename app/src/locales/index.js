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
});

// A full translation for each of a thousand tickets is slow, so a text is looked up once and then only filled in.
function translator(language) {
  const templates = new Map();
  return function t(key, values) {
    if (!templates.has(key))
      templates.set(key, i18n.t(key, { lng: language, returnObjects: true, skipInterpolation: true }));
    const template = templates.get(key);
    return values ? template.replace(/{{(\w+)}}/g, (_, name) => values[name]) : template;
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
