import type * as en from '../en/groupAdmin';

export const groupAdmin: typeof en.groupAdmin = {
  title: 'Gerenciar grupo',
  open: {
    zero: 'Gerenciar grupo',
    one: 'Gerenciar grupo, 1 pedido de entrada',
    other: 'Gerenciar grupo, %{count} pedidos de entrada',
  },
  requests: {
    title: 'Pedidos de entrada',
    emptyTitle: 'Ninguém aguardando',
    emptyMessage: 'Os pedidos de entrada aparecem aqui.',
    approve: 'Aprovar',
    label: {
      approve: 'Aprovar %{name}',
      reject: 'Recusar %{name}',
    },
    done: {
      approve: '%{name} agora é membro',
      reject: 'Pedido de %{name} recusado',
    },
    rejectTitle: 'Recusar %{name}?',
    rejectMessage: 'A pessoa é avisada de que o pedido não foi aceito e pode pedir de novo.',
    reject: 'Recusar pedido',
    showAll: 'Ver os %{count} pedidos',
    approveAll: 'Aprovar todos',
    approveAllTitle: 'Aprovar todos os pedidos?',
    approveAllMessage:
      'Eles verão os membros e as partidas do grupo e poderão reservar as quadras.',
    approveCount: 'Aprovar %{count} jogadores',
    allApproved: 'Pedidos aprovados',
  },
  invite: {
    share: 'Enviar',
    shareLabel: 'Enviar código de convite',
    text: 'Entre em %{name} no Tramline com o código de convite %{code}, ou abra %{link}',
    replace: 'Trocar o código de convite',
    replaceTitle: 'Trocar o código de convite?',
    replaceMessage:
      'O código atual e o link dele deixam de funcionar. Os membros e os pedidos de entrada ficam.',
    replaceConfirm: 'Trocar código',
    replaced: 'O novo código está pronto para enviar',
  },
  members: {
    adminCount: {
      one: '1 admin',
      other: '%{count} admins',
    },
    role: 'Papel',
    adminHint: 'Um admin tem todas as permissões e altera papéis e ajustes.',
    ownDemotion: 'Só outro admin pode tornar você admin de novo.',
    adminOnly: 'Só um admin pode remover outro admin.',
    permissions: 'Permissões',
    saved: 'Acesso de %{name} salvo',
    remove: 'Remover do grupo',
    removeTitle: 'Remover %{name}?',
    removeMessage:
      'As próximas reservas são canceladas e os jogos em aberto na barragem viram W.O. As partidas já jogadas ficam.',
    removeConfirm: 'Remover membro',
    removed: '%{name} não é mais membro',
  },
  permissions: {
    manage_members: {
      label: 'Gerenciar membros',
      description: 'Responder a pedidos, remover membros',
    },
    manage_courts: {
      label: 'Gerenciar quadras',
      description: 'Editar e bloquear quadras, cancelar reservas',
    },
    manage_barrage: {
      label: 'Organizar a barragem',
      description: 'Abrir e encerrar temporadas, decidir resultados',
    },
  },
  form: {
    createTitle: 'Novo grupo',
    editTitle: 'Ajustes do grupo',
    name: 'Nome do grupo',
    nameInvalid: 'Digite um nome de 2 a 60 caracteres.',
    city: 'Cidade',
    cityInvalid: 'Digite a cidade onde o grupo joga.',
    visibility: 'Visibilidade',
    results: 'Resultados',
    usePhoneTimeZone: 'Usar o fuso deste celular',
    timeZoneInvalid: 'Não conhecemos este fuso. Digite um como America/Sao_Paulo.',
    saved: 'Ajustes do grupo salvos',
  },
};
