import type * as en from '../en/match';

export const match: typeof en.match = {
  formatLabel: 'Formato',
  format: {
    singles: 'Simples',
    doubles: 'Duplas',
  },
  scoring: {
    bo3: 'Melhor de 3',
    bo3_mtb: 'Super tie-break',
    bo5: 'Melhor de 5',
    pro8: 'Set pró',
  },
  result: {
    win: 'Vitória',
    loss: 'Derrota',
  },
  resultLetter: {
    win: 'V',
    loss: 'D',
  },
  status: {
    confirmed: 'Confirmada',
    pending: 'Pendente',
    toConfirm: 'A confirmar',
    disputed: 'Contestada',
    waitingToSync: 'Aguardando envio',
    needsAttention: 'Precisa de atenção',
  },
  group: 'Grupo',
  players: 'Jogadores',
  guest: 'Convidado',
  formerMember: 'Ex-membro',
  level: 'Nível %{level}',
  barrage: 'Barragem',
  friendly: 'Amistoso',
  retired: 'Desistência',
  byRetirement: 'por desistência',
  sideRetired: {
    one: '%{names} desistiu',
    other: '%{names} desistiram',
  },
  nameSeparator: ' e ',
  beat: {
    one: '%{names} venceu %{opponents} por %{score}',
    other: '%{names} venceram %{opponents} por %{score}',
  },
  lostTo: {
    one: '%{names} perdeu para %{opponents} por %{score}',
    other: '%{names} perderam para %{opponents} por %{score}',
  },
  keptOnPhone: 'Ainda não enviada. Está salva neste celular.',
};

export const matchErrors: typeof en.matchErrors = {
  invalid_set_games: 'Um dos sets tem um placar impossível.',
  set_unfinished: 'Um dos sets não terminou.',
  extra_set: 'Há um set depois do fim da partida.',
  match_unfinished: 'Ninguém venceu sets suficientes ainda.',
  retirement_after_match_end: 'Os sets já decidem a partida, então ninguém desistiu.',
  tiebreak_points_missing: 'Faltam os pontos de um tie-break.',
  tiebreak_points_invalid: 'Um tie-break tem um placar impossível.',
  tiebreak_points_unexpected: 'Um set sem tie-break tem pontos de tie-break.',
  tiebreak_winner_mismatch: 'Quem vence o set também vence o tie-break.',
  player_count_invalid: 'Falta um jogador.',
  player_repeated: 'O mesmo jogador aparece duas vezes.',
  author_not_playing: 'Você só pode registrar partidas que jogou.',
  played_on_in_future: 'A data está no futuro. Escolha o dia em que jogou.',
  not_group_member: 'Você não está mais neste grupo. Escolha outro, ou nenhum.',
  player_not_member:
    'Um jogador não está mais no seu grupo. Escolha nenhum grupo ou adicione-o como convidado.',
  possible_duplicate: 'Outro jogador já registrou este resultado. É a mesma partida?',
  match_id_taken: 'Não foi possível guardar esta partida. Descarte-a e registre de novo.',
  match_deleted: 'Esta partida foi excluída.',
  match_disputed: 'Este resultado foi contestado. Quem o registrou precisa corrigi-lo primeiro.',
  dispute_closed: 'Este resultado está confirmado e não pode mais ser contestado.',
  stale_version: 'Esta partida foi alterada nesse meio-tempo. Confira o placar e tente de novo.',
};
