import type * as en from '../en/matchForm';

export const matchForm: typeof en.matchForm = {
  newTitle: 'Nova partida',
  editTitle: 'Editar partida',
  save: 'Salvar partida',
  date: 'Data',
  scoring: 'Contagem',
  scoringHints: {
    bo3: 'Vence quem ganhar dois sets',
    bo3_mtb: 'Dois sets e, se precisar, um tie-break até 10',
    bo5: 'Vence quem ganhar três sets',
    pro8: 'Um set até 8 games',
  },
  noGroup: 'Sem grupo',
  noGroupHint: 'Um amistoso, fora dos rankings',
  you: 'Você · %{level}',
  changePlayer: 'Trocar %{name}',
  positions: {
    partner: {
      add: 'Adicionar parceiro',
      choose: 'Escolha seu parceiro',
      missing: 'Falta o seu parceiro de dupla.',
    },
    opponent: {
      add: 'Adicionar adversário',
      choose: 'Escolha seu adversário',
      missing: 'Adicione seu adversário.',
    },
    secondOpponent: {
      add: 'Adicionar segundo adversário',
      choose: 'Escolha o segundo adversário',
      missing: 'Falta o segundo adversário.',
    },
  },
  recentOpponents: 'Adversários recentes',
  recentPartners: 'Seu parceiro',
  searchPlayers: 'Busque ou digite um convidado',
  yourGroups: 'Seus grupos',
  otherGroups: 'Seus outros grupos',
  guests: 'Convidados',
  playedCount: {
    zero: 'Ainda não jogaram',
    one: 'Jogaram uma vez',
    other: 'Jogaram %{count} vezes',
  },
  morePlayers: {
    one: 'Digite um nome para achar mais 1 jogador.',
    other: 'Digite um nome para achar mais %{count} jogadores.',
  },
  addGuest: 'Adicionar “%{name}” como convidado',
  guestHint: 'Conta nas estatísticas, não no nível',
  typeGuestName: 'Digite um nome para adicionar um convidado. Ele não precisa ter conta.',
  notInGroup: '%{name} não está em %{group}. Escolha outro grupo ou jogador.',
  column: {
    games: 'Set %{set}',
    points: 'TB',
  },
  box: {
    games: {
      own: 'Set %{set}, seus games',
      opponent: 'Set %{set}, games do adversário',
    },
    points: {
      own: 'Set %{set}, seus pontos no tie-break',
      opponent: 'Set %{set}, pontos do adversário no tie-break',
    },
  },
  pick: {
    games: {
      won: 'Você venceu o set %{set}',
      lost: 'Você perdeu o set %{set}',
    },
    points: {
      won: 'Você venceu o super tie-break',
      lost: 'Você perdeu o super tie-break',
    },
  },
  tiebreakTitle: 'Tie-break do set %{set}',
  tiebreakRule: 'Até 7, com 2 de vantagem',
  tiebreakPoints: 'Pontos do tie-break',
  typeHint: 'Ou toque numa caixa para digitar.',
  retirementHint: 'Digite o placar em que o jogo parou.',
  playerRetired: 'Houve desistência',
  whoRetired: 'Quem desistiu?',
  opponentRetired: 'O adversário desistiu',
  ownSideRetired: 'Seu lado desistiu',
  nobodyRetired: 'Ninguém desistiu',
  youWin: 'Você vence por %{score}',
  sideWins: {
    one: '%{names} vence por %{score}',
    other: '%{names} vencem por %{score}',
  },
  yourOpponent: 'Seu adversário',
  setMissing: 'Informe o placar do set %{set}.',
  gamesInvalid: 'O set %{set} não termina em %{games}. Foi %{first} ou %{second}?',
  pointsMissing: 'Informe os pontos do tie-break do set %{set}.',
  pointsInvalid:
    'O tie-break do set %{set} não termina em %{points}. Vai até %{target}, ou até alguém abrir 2 pontos.',
  pointsMismatch: 'O set %{set} terminou em %{games}, então o tie-break não pode ser %{points}.',
};
