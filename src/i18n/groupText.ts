import type {GroupSummary, RegisteredPlayer} from '@tramline/domain';
import {translate} from '.';
import {formatLevel} from './numbers';

const NO_BREAK_SPACE = '\u00A0';

/** `Curitiba · 48 members` */
export function formatGroupCaption({city, memberCount}: GroupSummary): string {
  const members = translate('groups.memberCount', {count: memberCount});
  return `${city} · ${members.replace(' ', NO_BREAK_SPACE)}`;
}

/** `Level 3.82`. Members and applicants always have a level. */
export function formatMemberLevel({level}: RegisteredPlayer): string {
  return translate('groups.members.level', {level: formatLevel(level!)});
}

/** Formats `America/Sao_Paulo` as `Sao Paulo`. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

export function describeConfirmationRule(requireConfirmation: boolean): {
  label: string;
  description: string;
} {
  const rule = requireConfirmation ? 'required' : 'optional';
  return {
    label: translate(`groups.confirmation.${rule}.label`),
    description: translate(`groups.confirmation.${rule}.description`),
  };
}
