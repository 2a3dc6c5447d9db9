import {
  convertToMatchInput,
  formatScore,
  getPlayerInputKey,
  listProfileIds,
  type MatchInput,
  type NotificationEvent,
} from '@tramline/domain';
import type {NotificationDraft} from '../notifications/queries';
import type {MatchChange} from './matchChange';

/** Returns undefined when the profile does not play in `match`. */
function formatPlayerScore(match: MatchInput | null, profileId: string): string | undefined {
  const side = match?.players.find(player => getPlayerInputKey(player) === profileId)?.side;
  return match && side ? formatScore(match, side) : undefined;
}

function buildContentEvent({before, after}: MatchChange, profileId: string): NotificationEvent {
  const previousScore = formatPlayerScore(before && convertToMatchInput(before), profileId);
  const score = formatPlayerScore(after, profileId);
  if (!after || !score) {
    return {type: after ? 'match_player_removed' : 'match_deleted', previousScore: previousScore!};
  }
  return previousScore
    ? {type: 'match_edited', matchId: after.id, score, previousScore}
    : {type: 'match_entered', matchId: after.id, score};
}

export function buildMatchNotifications(change: MatchChange): NotificationDraft[] {
  const {before, after} = change;
  if (after && after.version === before?.version) {
    const type = after.status === 'confirmed' ? 'match_confirmed' : 'match_disputed';
    const score = formatPlayerScore(after, after.createdBy)!;
    return [{recipientId: after.createdBy, event: {type, matchId: after.id, score}}];
  }
  const recipientIds = new Set(
    listProfileIds([...(before?.players ?? []), ...(after?.players ?? [])]),
  );
  return Array.from(recipientIds, recipientId => ({
    recipientId,
    event: buildContentEvent(change, recipientId),
  }));
}
