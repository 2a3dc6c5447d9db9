import type * as en from '../en/home';

export const home: typeof en.home = {
  greeting: 'Olá, %{name}',
  lastMatches: 'Últimas partidas',
  joinGroup: 'Entre em um grupo ou crie o seu',
  joinGroupHint: 'Ranking, barragem e reserva de quadras',
  needsAttention: {
    one: '1 partida precisa de atenção',
    other: '%{count} partidas precisam de atenção',
  },
  needsAttentionHint: 'Fica neste celular até você decidir',
};
