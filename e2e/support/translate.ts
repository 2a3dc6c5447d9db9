import {I18n} from 'i18n-js';
import {en} from '../../src/i18n/en';
import {pt} from '../../src/i18n/pt';
import {LANGUAGE} from './device';

const i18n = new I18n({en, pt}, {locale: LANGUAGE, missingBehavior: 'error'});

/** Screenshot scripts name controls through this, so that they run in either language. */
export function translate(key: string, values = {}) {
  return i18n.t(key, values);
}
