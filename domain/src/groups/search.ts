import {normalizeName} from '../common/names';
import type {GroupSummary} from './types';

type SearchableGroup = Pick<GroupSummary, 'name' | 'city'>;

export function buildGroupSearchText({name, city}: SearchableGroup): string {
  return normalizeName(`${name} ${city}`);
}

export function splitSearchTerms(search: string): string[] {
  return normalizeName(search).split(' ');
}

/** Each term must occur in the name or the city, so "clay santos" finds Red Clay in Santos. */
export function satisfiesGroupSearch(group: SearchableGroup, search: string): boolean {
  const searchText = buildGroupSearchText(group);
  return splitSearchTerms(search).every(term => searchText.includes(term));
}
