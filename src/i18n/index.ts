import {LANGUAGES, type Language, type RequestError} from '@tramline/domain';
import {I18n, type TranslateOptions} from 'i18n-js';
import moment from 'moment';
import 'moment/locale/pt-br';
import {findBestLanguageTag} from 'react-native-localize';
import {en} from './en';
import {pt} from './pt';

/** The dotted paths to the strings of `Tree`. An object with plural forms counts as one string. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | {one: string; other: string}
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

const MOMENT_LOCALES: Record<Language, string> = {en: 'en', pt: 'pt-br'};

const i18n = new I18n({en, pt});

export function setLanguage(language: Language): void {
  i18n.locale = language;
  moment.locale(MOMENT_LOCALES[language]);
}

function parseLanguage(languageTag?: string): Language {
  return LANGUAGES.find(language => language === languageTag) ?? 'en';
}

export function getLanguage(): Language {
  return parseLanguage(i18n.locale);
}

export function getPhoneLanguage(): Language {
  return parseLanguage(findBestLanguageTag(LANGUAGES)?.languageTag);
}

export function translate(key: TranslationKey, values?: TranslateOptions): string {
  return i18n.t(key, values);
}

export function translateError({code}: Pick<RequestError, 'code'>): string {
  return translate(`errors.${code}`);
}

setLanguage(getPhoneLanguage());
