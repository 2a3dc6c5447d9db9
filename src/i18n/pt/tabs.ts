import type * as en from '../en/tabs';

export const tabs: typeof en.tabs = {
  home: 'Início',
  matches: 'Partidas',
  statistics: 'Análise',
  groups: 'Grupos',
  match: 'Partida',
  addMatch: 'Adicionar partida',
};
