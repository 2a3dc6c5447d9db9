import type * as en from '../en/history';

export const history: typeof en.history = {
  title: 'Partidas',
  all: 'Todas',
  results: {
    win: 'Vitórias',
    loss: 'Derrotas',
  },
  result: 'Resultado',
  allMatches: 'Todas as partidas',
  friendlies: 'Amistosos (sem grupo)',
  filterTitle: 'Filtrar partidas',
  reset: 'Limpar',
  resetFilters: 'Limpar filtros',
  showMatches: 'Mostrar partidas',
  showCount: {
    zero: 'Nenhuma partida',
    one: 'Mostrar 1 partida',
    other: 'Mostrar %{count} partidas',
  },
  search: 'Buscar',
  closeSearch: 'Fechar busca',
  searchLabel: 'Buscar pelo nome do jogador',
  emptyTitle: 'Nenhuma partida ainda',
  emptyMessage: 'Um placar em poucos toques.\nFunciona até sem sinal.',
  logFirstMatch: 'Registrar a 1ª partida',
  noResultsTitle: 'Nenhuma partida encontrada',
  noResultsMessage: 'Tente outro nome ou menos filtros.',
  endOfCache: 'Isso é tudo o que está neste celular. Partidas mais antigas precisam de conexão.',
};
