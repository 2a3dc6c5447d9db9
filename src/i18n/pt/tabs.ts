import type * as en from '../en/tabs';

export const tabs: typeof en.tabs = {
  home: 'Início',
  matches: 'Partidas',
  statistics: 'Números',
  groups: 'Grupos',
  match: 'Partida',
  addMatch: 'Adicionar partida',
};
