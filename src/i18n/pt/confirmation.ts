import type * as en from '../en/confirmation';

export const confirmation: typeof en.confirmation = {
  confirm: 'Confirmar',
  confirmed: 'Resultado confirmado.',
  dispute: 'Contestar',
  question: 'O placar está certo? Confirmação automática: %{date}.',
  waiting: 'Aguardando um adversário. Confirmação automática: %{date}.',
  needsConnection: 'Para responder, é preciso ter conexão.',
  disputeTitle: 'Contestar este resultado?',
  disputeMessage: 'Ele não conta para ninguém até %{name} corrigir.',
  disputeResult: 'Contestar resultado',
  reason: 'Motivo (opcional)',
  reasonExample: 'O segundo set foi 7–5',
  givenReason: 'Motivo: “%{reason}”',
  disputed: 'Este resultado só conta depois que quem o registrou fizer a correção.',
  disputedForAuthor:
    'Seu adversário contestou este resultado. Corrija, reenvie como está ou exclua.',
  correctScore: 'Corrigir o resultado',
  resultsToConfirm: {
    one: '1 resultado para confirmar',
    other: '%{count} resultados para confirmar',
  },
  loggedScore: '%{name} registrou %{score}',
};
