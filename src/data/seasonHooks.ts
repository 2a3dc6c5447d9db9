import type {CurrentDivision, OpenFixture} from '@tramline/domain';

// PLACEHOLDER
export function useOpenFixtures(): OpenFixture[] {
  return [];
}

// PLACEHOLDER
export function useOwnDivision(_groupId: string): CurrentDivision | null {
  return null;
}
