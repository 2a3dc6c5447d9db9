import type * as en from '../en/groups';

export const groups: typeof en.groups = {
  title: 'Grupos',
  fallbackTitle: 'Grupo',
  create: 'Criar grupo',
  searchLabel: 'Buscar por nome ou cidade',
  myGroups: 'Meus grupos',
  publicGroups: 'Grupos públicos',
  useInviteCode: 'Usar um código',
  offline: 'Você está offline. Conecte-se para entrar em um grupo.',
  memberCount: {
    one: '1 membro',
    other: '%{count} membros',
  },
  roles: {
    member: 'Membro',
    admin: 'Admin',
  },
  organiser: 'Gestão',
  division: 'Divisão',
  points: 'Pontos',
  requestCount: {
    one: 'Pedido',
    other: 'Pedidos',
  },
  emptyTitle: 'Jogue com a sua turma',
  emptyMessage: 'Um grupo tem ranking, barragem e quadras. Entre em um ou comece o seu.',
  startGroup: 'Começar um grupo',
  noOtherGroups: 'Nenhum outro grupo público para mostrar.',
  noResultsTitle: 'Nenhum grupo encontrado',
  noResultsMessage:
    'Tente outro nome ou cidade. Para entrar em um grupo privado, peça o código a um admin.',
  resetSearch: 'Refazer a busca',
  request: {
    send: 'Pedir entrada',
    sendShort: 'Entrar',
    sendLabel: 'Pedir entrada em %{name}',
    sent: 'Pedido enviado para %{name}',
    count: {
      one: '1 pedido',
      other: '%{count} pedidos',
    },
    pending: 'Pendente',
    pendingTitle: 'Aguardando aprovação',
    pendingMessage:
      'Avisaremos quando %{name} responder. Se retirar o pedido, você pode pedir de novo depois.',
    withdraw: 'Retirar pedido',
    keep: 'Continuar aguardando',
    withdrawn: 'Pedido retirado',
  },
  join: {
    title: 'Entrar em um grupo',
    code: 'Código de convite',
    codeHint: 'Peça o código de 8 caracteres a um admin do grupo.',
    codeInvalid: 'O código de convite tem 8 letras e números.',
    introTitle: 'Recebeu um convite?',
    introMessage: 'Digite ou cole o código para encontrar o grupo.',
    status: {
      none: 'Um admin aprova o pedido antes de você entrar.',
      pending: 'Você já pediu para entrar neste grupo.',
      active: 'Você já é membro deste grupo.',
    },
    submit: {
      none: 'Pedir entrada',
      pending: 'Concluir',
      active: 'Abrir grupo',
    },
  },
  tabs: {
    ranking: 'Ranking',
    matches: 'Partidas',
    members: 'Membros',
    agenda: 'Agenda',
  },
  tabsLabel: 'Seções do grupo',
  ranking: {
    pointCount: {
      one: '1 ponto',
      other: '%{count} pontos',
    },
    record: '%{wins} V · %{losses} D · nível %{level}',
    entryLabel: '%{name}, %{rank}, %{points}. Vitórias: %{wins}. Derrotas: %{losses}',
    ownSummary: 'Você: %{rank} · %{points}',
    noOwnPoints: 'Você ainda não pontuou',
    rulesTitle: 'Como pontuar',
    win: 'Uma vitória',
    loss: 'Uma derrota',
    countedTitle: 'O que conta',
    countedMessage:
      'As partidas confirmadas deste grupo, de simples e de duplas. Partida com convidado não vale pontos.',
    tiesTitle: 'Empate em pontos',
    tiesMessage:
      'Vale o número de vitórias e depois o saldo de sets. Quem continua empatado divide a posição.',
    emptyTitle: 'O primeiro lugar está livre',
    emptyMessage: 'O ranking começa com a primeira partida confirmada entre membros.',
    inviteTitle: 'Chame os seus jogadores',
    inviteMessage: 'Envie o código de convite e aprove quem pedir para entrar.',
    invite: 'Convidar jogadores',
  },
  matches: {
    emptyTitle: 'Nenhuma partida ainda',
    emptyMessage: 'As partidas que os membros registram neste grupo aparecem aqui.',
    log: 'Registrar partida',
  },
  members: {
    search: {
      one: 'Buscar em 1 membro',
      other: 'Buscar entre %{count} membros',
    },
    level: 'Nível %{level}',
    you: 'Você',
    noResultsTitle: 'Nenhum membro encontrado',
    noResultsMessage: 'Ninguém neste grupo tem esse nome.',
  },
  about: {
    title: 'Sobre o grupo',
  },
  visibility: {
    public: {
      label: 'Público',
      description: 'Qualquer pessoa encontra o grupo e pede para entrar.',
    },
    private: {
      label: 'Privado',
      description: 'Só quem tem o código de convite pede para entrar.',
    },
  },
  confirmation: {
    required: {
      label: 'Exige confirmação',
      description: 'O resultado vale quando um adversário confirma, ou após 7 dias.',
    },
    optional: {
      label: 'Resultados valem na hora',
      description: 'O resultado vale na hora. O adversário tem 7 dias para contestar.',
    },
  },
  timeZone: 'Fuso horário',
  timeZoneHint: 'Os horários das quadras usam este fuso.',
  leave: {
    action: 'Sair do grupo',
    title: 'Sair de %{name}?',
    message:
      'Suas próximas reservas são canceladas e seus jogos em aberto na barragem viram W.O. As partidas que você jogou ficam.',
    confirm: 'Sair',
    done: 'Você saiu de %{name}',
    lastAdminTitle: 'Só você é admin',
    lastAdminMessage: 'Um grupo precisa de um admin. Torne outro membro admin antes de sair.',
    chooseAdmin: 'Escolher um admin',
    lastMemberMessage:
      'Um grupo precisa de um admin, e ainda não há mais ninguém aqui. Para tirar o grupo da busca, torne-o privado.',
    openSettings: 'Abrir ajustes do grupo',
  },
};

export const groupsErrors: typeof en.groupsErrors = {
  group_full: 'Este grupo está cheio.',
  group_limit_reached: 'Você atingiu o limite de grupos. Saia de um ou cancele um pedido.',
  last_admin: 'Um grupo precisa de um admin. Torne outro membro admin primeiro.',
  request_not_pending: 'Este pedido foi retirado ou já foi respondido.',
  invite_code_unknown: 'Nenhum grupo tem este código. Confira ou peça o código atual a um admin.',
};
