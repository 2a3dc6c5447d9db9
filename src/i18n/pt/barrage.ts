import type * as en from '../en/barrage';

export const barrage: typeof en.barrage = {
  "title": "Barragem",
  "division": "Divisão %{rank}",
  "myDivision": "Minha divisão",
  "season": "Temporada",
  "status": {
    "draft": "Rascunho",
    "closed": "Encerrada"
  },
  "startsIn": {
    "one": "Começa amanhã",
    "other": "Começa em %{count} dias"
  },
  "daysLeft": {
    "one": "Falta 1 dia",
    "other": "Faltam %{count} dias"
  },
  "lastDay": "Último dia",
  "overdue": "Aguardando encerramento",
  "playerCount": {
    "one": "1 jogador",
    "other": "%{count} jogadores"
  },
  "fixtureCount": {
    "one": "1 jogo",
    "other": "%{count} jogos"
  },
  "pointCount": {
    "one": "1 ponto",
    "other": "%{count} pontos"
  },
  "progress": "%{resultCount} de %{fixtureCount} jogados",
  "toPlay": "%{count} a jogar",
  "allPlayed": "Nada a jogar",
  "position": "%{position} na Divisão %{rank}",
  "ownPosition": "Você está em %{position} na Divisão %{rank}",
  "ownDivision": "Você joga na Divisão %{rank}",
  "withdrawn": "Desistiu",
  "offline": "Você está offline. Dá para lançar um placar, mas reservar exige conexão.",
  "row": {
    "hint": "Divisões, classificação e jogos",
    "noSeason": "Nenhuma temporada ainda",
    "closed": "Classificação final, quem subiu e desceu",
    "noActiveSeason": "Nenhuma temporada em andamento"
  },
  "empty": {
    "title": "Nenhuma temporada ainda",
    "member": "Quando a organização começar uma temporada, sua divisão e seus jogos aparecem aqui.",
    "organiser": "Divida o grupo em divisões. Todos jogam contra todos na sua, e os melhores sobem."
  },
  "standings": {
    "title": "Classificação",
    "played": "J",
    "wins": "V",
    "losses": "D",
    "sets": "Sets",
    "points": "Pts",
    "row": "%{position}, %{name}. Pontos %{points}, jogos %{playedCount}, vitórias %{wins}, derrotas %{losses}, saldo de sets %{setDifference}."
  },
  "movement": {
    "active": {
      "up": "Sobe",
      "down": "Desce"
    },
    "closed": {
      "up": "Subiu",
      "down": "Desceu"
    },
    "to": {
      "up": "Sobe para a Divisão %{rank}",
      "down": "Desce para a Divisão %{rank}"
    },
    "own": {
      "up": "Você sobe para a Divisão %{rank}",
      "down": "Você desce para a Divisão %{rank}",
      "stay": "Você continua na Divisão %{rank}"
    }
  },
  "winner": "1º lugar da Divisão %{rank}",
  "whoMoved": "Quem subiu e desceu",
  "nextSeason": "Montar a próxima temporada",
  "nextSeasonHint": "Ela parte destas mudanças",
  "rules": {
    "open": "Regras",
    "title": "Como funciona a classificação",
    "points": "Pontos",
    "win": "Vitória",
    "loss": "Derrota",
    "walkover": "W.O.",
    "pointsHint": "Um resultado vale depois de confirmado. No W.O., quem falta não pontua.",
    "order": "Critérios",
    "criteria": {
      "points": "Pontos",
      "wins": "Vitórias",
      "setDifference": "Saldo de sets",
      "headToHead": "Vitórias entre os empatados",
      "gameDifference": "Saldo de games",
      "seed": "Ordem no início da temporada"
    },
    "orderHint": "Quem desiste fica em último.",
    "movement": "No fim da temporada",
    "movementSummary": "Entre divisões vizinhas: %{promotionCount} para cima e %{relegationCount} para baixo."
  },
  "fixtures": {
    "own": "Seus jogos",
    "others": "Outros jogos",
    "all": "Jogos",
    "filter": {
      "all": "Todos",
      "open": "A jogar",
      "played": "Jogados"
    },
    "none": {
      "open": "Todos estes jogos já foram disputados.",
      "played": "Nenhum resultado ainda."
    },
    "round": "Rodada %{round}",
    "next": "Próximo jogo",
    "versus": "%{first} x %{second}",
    "walkover": "W.O.",
    "wonBy": "Vitória de %{name}",
    "notPlayed": "Não jogado",
    "book": "Reservar",
    "bookWith": "Reservar quadra com %{name}",
    "addScore": "Placar",
    "addScoreWith": "Placar do jogo contra %{name}",
    "openMatch": "Ver partida",
    "walkoverMessage": "Se alguém não pôde jogar, dê o W.O. ao adversário. Os dois são avisados.",
    "walkoverWinner": "Quem vence por W.O.?",
    "chooseWinner": "Escolha quem vence por W.O.",
    "recordWalkover": "Registrar W.O.",
    "walkoverRecorded": "W.O. registrado.",
    "reopen": "Reabrir jogo",
    "reopenMessage": {
      "played": "Reabrir tira este resultado da classificação. A partida continua no histórico dos dois.",
      "walkover": "Reabrir remove o W.O., e os dois podem jogar."
    },
    "reopenWithdrawn": {
      "played": "Houve desistência: reabrir troca este resultado por um W.O. para quem continua.",
      "walkover": "Houve desistência, então este W.O. é definitivo."
    },
    "reopened": "Jogo reaberto."
  },
  "share": {
    "title": "Compartilhar classificação",
    "allDivisions": "Todas as divisões",
    "line": "%{rank}. %{name}: %{points} (%{wins} V, %{losses} D)"
  },
  "link": {
    "title": "Vale pela barragem",
    "removed": "Ao salvar, a partida fica no seu histórico, fora da barragem."
  },
  "manage": {
    "title": "Temporadas da barragem",
    "newSeason": "Nova temporada",
    "currentSeason": "Temporada atual",
    "fixturesPlayed": "de %{count} jogos disputados",
    "toConfirm": "Resultados a confirmar",
    "confirmResult": "Confirmar %{fixture}",
    "result": "%{winner} venceu %{loser}",
    "mostToPlay": "Mais jogos pendentes",
    "standings": "Classificação e jogos",
    "players": "Jogadores",
    "playersHint": "W.O. e desistências",
    "searchPlayers": "Buscar jogadores",
    "noPlayerTitle": "Ninguém com esse nome",
    "noPlayerMessage": "Confira a grafia ou veja a lista inteira.",
    "endDate": "Data final",
    "endDateChanged": "Data final alterada.",
    "drafts": "Rascunhos",
    "pastSeasons": "Temporadas anteriores"
  },
  "withdrawal": {
    "action": "Retirar da temporada",
    "title": "Retirar %{name}?",
    "message": "Os resultados ficam, e os jogos pendentes viram W.O. para os adversários. O jogador termina em último e fica sem divisão na próxima temporada. Não é possível desfazer.",
    "confirm": "Retirar jogador",
    "done": "Jogador retirado."
  },
  "close": {
    "title": "Encerrar temporada",
    "hint": "Veja quem sobe e desce antes de decidir",
    "unconfirmed": "Resultados sem confirmação",
    "exclude": "Deixar estes resultados de fora",
    "excludeHint": "Ficam como partidas do grupo e não pontuam",
    "unconfirmedError": "Confirme estes resultados ou escolha deixá-los de fora.",
    "openFixtures": {
      "one": "1 jogo não foi disputado e não vai pontuar.",
      "other": "%{count} jogos não foram disputados e não vão pontuar."
    },
    "whoMoves": "Quem sobe e desce",
    "nobodyMoves": "Ninguém muda de divisão.",
    "confirmTitle": "Encerrar %{name}?",
    "confirmMessage": "A classificação e as partidas ficam definitivas, e cada jogador é avisado do seu destino. Não é possível desfazer.",
    "confirm": "Encerrar e mover jogadores",
    "done": "Temporada encerrada."
  }
};

export const barrageErrors: typeof en.barrageErrors = {
  "season_dates_invalid": "A temporada não pode terminar antes de começar.",
  "season_player_repeated": "Cada jogador só pode estar em uma divisão.",
  "season_player_not_member": "Um destes jogadores saiu do grupo. Confira as divisões e tente de novo.",
  "division_too_large": "Uma divisão tem mais jogadores do que a temporada permite.",
  "division_too_small": "Cada divisão precisa de pelo menos 4 jogadores para começar.",
  "movement_zones_overlap": "Uma divisão é pequena demais para tantos jogadores subirem e descerem.",
  "active_season_exists": "Encerre a temporada atual antes de começar outra.",
  "season_not_started": "Esta temporada ainda não começou.",
  "season_already_started": "Esta temporada já começou.",
  "season_closed": "Esta temporada foi encerrada e não pode ser alterada.",
  "unconfirmed_results": "Chegou um novo resultado. Confirme-o ou deixe-o de fora.",
  "fixture_mismatch": "Esta partida não corresponde ao jogo da barragem. Você pode salvá-la fora da barragem.",
  "fixture_taken": "Este jogo da barragem já tem um resultado.",
  "fixture_season_closed": "A temporada foi encerrada antes de este resultado chegar. Você pode salvá-lo como partida do grupo.",
  "fixture_player_withdrawn": "Um dos jogadores deste jogo saiu da temporada.",
  "match_frozen": "Esta partida faz parte de uma temporada encerrada e não pode ser editada, contestada nem excluída.",
  "draft_limit_reached": "Este grupo tem rascunhos demais. Exclua um primeiro."
};
