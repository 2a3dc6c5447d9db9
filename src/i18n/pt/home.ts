import type * as en from '../en/home';

export const home: typeof en.home = {
  greeting: 'Olá, %{name}',
  yourLevel: 'Seu nível',
  levelHint: 'Ele muda quando você joga com outros membros.',
  trendPeriod: 'em %{dayCount} dias',
  lastResults: {one: 'Última partida', other: 'Últimas %{count}'},
  lastMatches: 'Últimas partidas',
  joinGroup: 'Entre em um grupo ou crie o seu',
  joinGroupHint: 'Ranking, barragem e reserva de quadras',
  needsAttention: {
    one: '1 partida precisa de atenção',
    other: '%{count} partidas precisam de atenção',
  },
  needsAttentionHint: 'Fica neste celular até você decidir',
};
