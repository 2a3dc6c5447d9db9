import type * as en from '../en/barrage';

export const barrage: typeof en.barrage = {};

export const barrageErrors: typeof en.barrageErrors = {
  season_dates_invalid: 'A temporada não pode terminar antes de começar.',
  season_player_repeated: 'Cada jogador só pode estar em uma divisão.',
  season_player_not_member:
    'Um destes jogadores saiu do grupo. Confira as divisões e tente de novo.',
  division_too_large: 'Uma divisão tem mais jogadores do que a temporada permite.',
  division_too_small: 'Cada divisão precisa de pelo menos 4 jogadores para começar.',
  movement_zones_overlap: 'Uma divisão é pequena demais para tantos jogadores subirem e descerem.',
  active_season_exists: 'Encerre a temporada atual antes de começar outra.',
  season_not_started: 'Esta temporada ainda não começou.',
  season_already_started: 'Esta temporada já começou.',
  season_closed: 'Esta temporada foi encerrada e não pode ser alterada.',
  unconfirmed_results: 'Chegou um novo resultado. Confirme-o ou deixe-o de fora.',
  fixture_mismatch:
    'Esta partida não corresponde ao jogo da barragem. Você pode salvá-la fora da barragem.',
  fixture_taken: 'Este jogo da barragem já tem um resultado.',
  fixture_season_closed:
    'A temporada foi encerrada antes de este resultado chegar. Você pode salvá-lo como partida do grupo.',
  fixture_player_withdrawn: 'Um dos jogadores deste jogo saiu da temporada.',
  match_frozen:
    'Esta partida faz parte de uma temporada encerrada e não pode ser editada, contestada nem excluída.',
};
