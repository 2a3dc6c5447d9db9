import type * as en from '../en/seasonForm';

export const seasonForm: typeof en.seasonForm = {
  "newTitle": "Nova temporada",
  "editTitle": "Rascunho de temporada",
  "stepCount": "Etapa %{step} de %{stepCount}",
  "steps": {
    "settings": "Ajustes",
    "players": "Jogadores",
    "review": "Revisão"
  },
  "toPlayers": "Seguir para jogadores",
  "toReview": "Revisar temporada",
  "name": "Nome da temporada",
  "nameExample": "Verão %{year}",
  "nameInvalid": "Dê um nome à temporada.",
  "startsOn": "Início",
  "endsOn": "Fim",
  "divisions": "Divisões",
  "size": "Tamanho",
  "playersPerDivision": "Jogadores por divisão",
  "atMost": "No máximo",
  "capacity": "Vagas para %{capacity} jogadores. Membros no grupo: %{memberCount}.",
  "promotionCount": "Sobem",
  "relegationCount": "Descem",
  "movementHint": "De cada divisão. Ninguém sobe da primeira nem desce da última.",
  "choosePlayers": "Quem joga",
  "selectAll": "Marcar todos",
  "selectNone": "Limpar",
  "seedByLevel": "Ordenar por nível",
  "seedByMovement": "Da última temporada",
  "notPlaying": "Fora da temporada",
  "memberCount": {
    "one": "1 membro",
    "other": "%{count} membros"
  },
  "divisionSize": "%{count} de %{max}",
  "tooFew": {
    "one": "Falta 1",
    "other": "Faltam %{count}"
  },
  "tooMany": "%{count} a mais",
  "dropHere": "Solte aqui",
  "movePlayer": "Mover %{name} para…",
  "violations": {
    "division_too_large": "A Divisão %{rank} tem mais de %{max} jogadores. Mova alguém ou aumente o limite na etapa 1.",
    "division_too_small": "A Divisão %{rank} precisa de pelo menos %{min} jogadores para começar.",
    "movement_zones_overlap": "Na Divisão %{rank}, alguém subiria e desceria ao mesmo tempo. Inclua jogadores ou mova menos."
  },
  "totals": {
    "players": "Jogadores",
    "divisions": "Divisões",
    "fixtures": "Jogos"
  },
  "pointsSummary": "Vitória %{winPoints} · Derrota %{lossPoints} · W.O. %{walkoverPoints}",
  "startHint": "Ao começar, os jogos são criados e cada jogador é avisado da sua divisão. Depois disso, só a data final pode mudar.",
  "otherSeasonActive": "%{name} ainda está em andamento. Salve como rascunho e comece depois de encerrá-la.",
  "start": "Começar temporada",
  "saveDraft": "Salvar rascunho",
  "started": "A temporada começou.",
  "draftSaved": "Rascunho salvo.",
  "deleteDraft": "Excluir rascunho",
  "deleteTitle": "Excluir este rascunho?",
  "deleteMessage": "Os ajustes e as divisões serão perdidos.",
  "draftDeleted": "Rascunho excluído.",
  "doneWithCount": "Pronto · %{players}"
};
