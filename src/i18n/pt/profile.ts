import type * as en from '../en/profile';

export const profile: typeof en.profile = {
  setupTitle: 'Monte seu perfil',
  setupSubtitle: 'É assim que seus grupos vão ver você.',
  editTitle: 'Editar perfil',
  saveAndContinue: 'Salvar e continuar',
  useAnotherAccount: 'Usar outra conta',
  photo: {
    title: 'Foto do perfil',
    sources: {camera: 'Tirar foto', gallery: 'Escolher foto'},
    change: 'Trocar foto',
    remove: 'Remover foto',
    failures: {
      cancelled: 'Nenhuma foto escolhida',
      permission: 'O Tramline não tem acesso',
      camera_unavailable: 'A câmera não está disponível',
      others: 'Essa foto não abriu',
    },
    accessHint:
      'Você pode liberar a câmera e as fotos nos ajustes do celular, ou pular por enquanto.',
    openSettings: 'Abrir ajustes',
    skip: 'Pular',
    uploadFailed: 'Perfil salvo, mas sem a foto.',
  },
  name: 'Nome',
  nameInvalid: 'Digite um nome de 2 a 40 caracteres.',
  hand: 'Mão dominante',
  hands: {
    left: 'Esquerda',
    right: 'Direita',
  },
  startingLevel: 'Nível inicial',
  lockedLevel: 'Fixado em %{level}',
  lowerLevel: 'Diminuir nível',
  raiseLevel: 'Aumentar nível',
  setLevel: 'Definir nível %{level}',
  bands: {
    beginner: {
      name: 'Iniciante',
      description: 'Você está aprendendo a pôr a bola em jogo.',
    },
    improver: {
      name: 'Em evolução',
      description: 'Você saca e mantém uma troca de bolas lenta.',
    },
    intermediate: {
      name: 'Intermediário',
      description: 'Você troca bolas com regularidade e direciona os golpes.',
    },
    advanced: {
      name: 'Avançado',
      description: 'Você usa efeito, profundidade e tática para ganhar pontos.',
    },
    expert: {
      name: 'Competitivo',
      description: 'Você disputa torneios com um jogo completo.',
    },
    elite: {
      name: 'Elite',
      description: 'Você já jogou em nível nacional ou profissional.',
    },
  },
};
