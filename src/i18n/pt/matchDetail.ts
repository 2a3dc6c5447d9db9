import type * as en from '../en/matchDetail';

export const matchDetail: typeof en.matchDetail = {
  title: 'Partida',
  youWon: 'Você venceu',
  sideWon: {
    one: '%{names} venceu',
    other: '%{names} venceram',
  },
  loggedBy: 'Registrada por %{name}',
  loggedByYou: 'Registrada por você',
  groupMatch: 'Partida do grupo',
  rematch: 'Revanche',
  deleteTitle: 'Excluir esta partida?',
  deleteMessage:
    'Ela sai do histórico de todos os jogadores, e estatísticas e níveis são recalculados. Não dá para desfazer.',
  deleteMatch: 'Excluir partida',
  deleted: 'Partida excluída.',
  waitingMessage: 'Salva neste celular. Será enviada sozinha quando houver conexão.',
  saveAnyway: 'Salvar assim mesmo',
  sameMatch: 'É a mesma',
  fixMatch: 'Corrigir',
  discardTitle: 'Descartar o que não foi enviado?',
  discardMessage: 'Esta alteração está só neste celular. O que já foi enviado continua como está.',
  discardChange: 'Descartar alteração',
};
