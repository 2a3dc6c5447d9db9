import type * as en from '../en/agenda';

export const agenda: typeof en.agenda = {};

export const agendaErrors: typeof en.agendaErrors = {
  court_hours_invalid: 'Defina o fechamento pelo menos um horário depois da abertura.',
  court_limit_reached: 'Este grupo não pode ter mais quadras.',
  court_inactive: 'Esta quadra não aceita mais reservas.',
  reservation_overlap: 'Esse horário acabou de ser ocupado. Escolha outro.',
  reservation_id_taken: 'Não foi possível salvar. Feche e comece de novo.',
  reservation_in_past: 'Esse horário já começou. Escolha um mais tarde.',
  reservation_too_far_ahead: 'Escolha uma data dentro de um ano.',
  reservation_outside_window: 'Esse dia ainda não está aberto para reservas.',
  reservation_outside_hours: 'A quadra está fechada nesse horário.',
  reservation_misaligned: 'Os horários da quadra mudaram. Escolha de novo.',
  reservation_too_long: 'Isso passa da duração máxima de uma reserva neste grupo.',
  reservation_quota_reached:
    'Você atingiu o limite de reservas do grupo. Jogue ou cancele uma antes.',
  reservation_player_not_member: 'Um dos jogadores não está mais neste grupo.',
  reservation_fixture_not_open: 'Esse jogo da barragem não está mais em aberto.',
  cancellation_cutoff_passed: 'O prazo para cancelar acabou. Fale com um administrador.',
  block_period_invalid: 'Defina o fim depois do início.',
  block_in_past: 'Esse período já passou. Defina um fim mais tarde.',
  block_too_long: 'Um bloqueio pode durar até 90 dias.',
  block_overlap: 'A quadra já está bloqueada em parte desse período.',
  block_conflicts_changed: 'Alguém acabou de reservar nesse período. Confira a lista de novo.',
};
