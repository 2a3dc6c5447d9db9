import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  version: 'Tramline, versão %{version}',
  offline: 'Você está sem conexão. Alterações na conta precisam de internet.',
  appearance: 'Aparência',
  theme: 'Tema',
  themes: {
    system: 'Auto',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  languages: {
    system: 'Igual ao celular',
    en: 'English',
    pt: 'Português',
  },
  notifications: {
    title: 'Notificações',
    hint: 'O que você desligar continua listado no sino, sem gerar alertas.',
    matches: {
      title: 'Partidas',
      description: 'Resultados e contestações',
    },
    groups: {
      title: 'Grupos',
      description: 'Pedidos de entrada e funções',
    },
    barrage: {
      title: 'Barragem',
      description: 'Temporadas e W.O.',
    },
    reservations: {
      title: 'Reservas',
      description: 'Inclusões e cancelamentos',
    },
  },
  account: 'Conta',
  signOut: 'Sair',
  confirmSignOut: 'Sim, sair',
  signOutTitle: 'Sair do Tramline?',
  signOutMessage:
    'Suas partidas e grupos continuam na sua conta. Você vai precisar da senha para voltar.',
  signOutUnsynced: {
    one: '1 partida ainda aguarda sincronização. Ela fica neste celular até você entrar aqui de novo.',
    other:
      '%{count} partidas ainda aguardam sincronização. Elas ficam neste celular até você entrar aqui de novo.',
  },
  data: {
    title: 'Seus dados',
    subtitle: 'O que guardamos e por quê',
    heading: 'Só para o app funcionar',
    message: 'Não há anúncios nem rastreamento, e seus dados não têm nenhum outro uso.',
    account: {
      title: 'E-mail e senha',
      description:
        'Para você entrar e receber códigos de redefinição. Outros jogadores não veem seu e-mail, e ninguém consegue ler sua senha.',
    },
    profile: {
      title: 'Nome, foto, mão e nível',
      description:
        'Para seus grupos e adversários saberem quem você é. As fotos são guardadas sem a localização.',
    },
    matches: {
      title: 'Partidas',
      description:
        'Para seu histórico, estatísticas e nível. Uma partida é vista por quem jogou e pelo grupo dela.',
    },
    groups: {
      title: 'Grupos e reservas',
      description:
        'Para o ranking, a barragem e a agenda das quadras, que os membros do grupo veem.',
    },
    devices: {
      title: 'Seus celulares',
      description:
        'Uma chave aleatória por celular, para manter sua sessão e entregar notificações.',
    },
    retention:
      'Guardamos isso até você excluir sua conta. Depois, ficam só placares e níveis, sem o seu nome.',
  },
  deletion: {
    action: 'Excluir minha conta',
    title: 'Excluir conta',
    erased: {
      title: 'Seus dados pessoais são apagados',
      description: 'Nome, e-mail, foto e notificações somem na hora.',
    },
    groups: {
      title: 'Você sai de todos os grupos',
      description:
        'Suas reservas futuras são canceladas. Se só você administra o grupo, o membro mais antigo assume.',
    },
    scores: {
      title: 'Os adversários mantêm os placares',
      description: 'Nas partidas deles, você aparece como “%{name}”.',
    },
    unsynced: {
      one: '1 partida não sincronizada também será apagada.',
      other: '%{count} partidas não sincronizadas também serão apagadas.',
    },
    passwordHint: 'Digite para confirmar que a conta é sua.',
    confirmTitle: 'Excluir sua conta de vez?',
    confirmMessage: 'Você perde seu histórico, nível e grupos. Não dá para desfazer.',
    confirm: 'Excluir de vez',
    cancel: 'Manter minha conta',
    done: 'Sua conta foi excluída.',
  },
};
