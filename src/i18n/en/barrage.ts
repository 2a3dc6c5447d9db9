export const barrage = {
  "title": "Barrage",
  "division": "Division %{rank}",
  "myDivision": "My division",
  "season": "Season",
  "status": {
    "draft": "Draft",
    "closed": "Closed"
  },
  "startsIn": {
    "one": "Starts tomorrow",
    "other": "Starts in %{count} days"
  },
  "daysLeft": {
    "one": "1 day left",
    "other": "%{count} days left"
  },
  "lastDay": "Last day",
  "overdue": "Waiting to be closed",
  "playerCount": {
    "one": "1 player",
    "other": "%{count} players"
  },
  "fixtureCount": {
    "one": "1 fixture",
    "other": "%{count} fixtures"
  },
  "pointCount": {
    "one": "1 point",
    "other": "%{count} points"
  },
  "progress": "%{resultCount} of %{fixtureCount} played",
  "toPlay": "%{count} to play",
  "allPlayed": "Nothing left to play",
  "position": "%{position} in Division %{rank}",
  "ownPosition": "You are %{position} in Division %{rank}",
  "ownDivision": "You play in Division %{rank}",
  "withdrawn": "Withdrawn",
  "offline": "You're offline. You can add a score, but booking needs a connection.",
  "row": {
    "hint": "Divisions, standings and fixtures",
    "noSeason": "No season yet",
    "closed": "Final standings and who moved",
    "noActiveSeason": "No season under way"
  },
  "empty": {
    "title": "No season yet",
    "member": "When an organiser starts a season, your division and your fixtures show here.",
    "organiser": "Split the group into divisions. Everyone plays everyone in theirs, and the best move up."
  },
  "standings": {
    "title": "Standings",
    "played": "P",
    "wins": "W",
    "losses": "L",
    "sets": "Sets",
    "points": "Pts",
    "row": "%{position}, %{name}. Points %{points}, played %{playedCount}, won %{wins}, lost %{losses}, set difference %{setDifference}."
  },
  "movement": {
    "active": {
      "up": "Moves up",
      "down": "Moves down"
    },
    "closed": {
      "up": "Moved up",
      "down": "Moved down"
    },
    "to": {
      "up": "Up to Division %{rank}",
      "down": "Down to Division %{rank}"
    },
    "own": {
      "up": "You move up to Division %{rank}",
      "down": "You move down to Division %{rank}",
      "stay": "You stay in Division %{rank}"
    }
  },
  "winner": "Division %{rank} winner",
  "whoMoved": "Who moved",
  "nextSeason": "Set up the next season",
  "nextSeasonHint": "It starts from these moves",
  "rules": {
    "open": "Rules",
    "title": "How the standings work",
    "points": "Points",
    "win": "Win",
    "loss": "Loss",
    "walkover": "Walkover",
    "pointsHint": "A result counts once it is confirmed. In a walkover, the absent player gets no points.",
    "order": "Order",
    "criteria": {
      "points": "Points",
      "wins": "Wins",
      "setDifference": "Set difference",
      "headToHead": "Wins among the tied players",
      "gameDifference": "Game difference",
      "seed": "Order at the start of the season"
    },
    "orderHint": "A player who withdraws ranks last.",
    "movement": "When the season closes",
    "movementSummary": "%{promotionCount} up and %{relegationCount} down between neighbouring divisions."
  },
  "fixtures": {
    "own": "Your fixtures",
    "others": "Other fixtures",
    "all": "Fixtures",
    "filter": {
      "all": "All",
      "open": "To play",
      "played": "Played"
    },
    "none": {
      "open": "Every fixture here has been played.",
      "played": "No results here yet."
    },
    "round": "Round %{round}",
    "next": "Play next",
    "versus": "%{first} v %{second}",
    "walkover": "Walkover",
    "wonBy": "Won by %{name}",
    "notPlayed": "Not played",
    "book": "Book",
    "bookWith": "Book a court with %{name}",
    "addScore": "Add score",
    "addScoreWith": "Add score against %{name}",
    "openMatch": "Open match",
    "walkoverMessage": "If one player couldn't play, give the other a walkover. Both are notified.",
    "walkoverWinner": "Who gets the walkover?",
    "chooseWinner": "Choose who gets the walkover.",
    "recordWalkover": "Record walkover",
    "walkoverRecorded": "Walkover recorded.",
    "reopen": "Reopen fixture",
    "reopenMessage": {
      "played": "Reopening takes this result out of the standings. The match stays in both players' history.",
      "walkover": "Reopening removes the walkover, so that they can play."
    },
    "reopenWithdrawn": {
      "played": "A player has withdrawn, so reopening replaces this result with a walkover for whoever remains.",
      "walkover": "A player has withdrawn, so this walkover is final."
    },
    "reopened": "Fixture reopened."
  },
  "share": {
    "title": "Share standings",
    "allDivisions": "All divisions",
    "line": "%{rank}. %{name}: %{points} (%{wins} W, %{losses} L)"
  },
  "link": {
    "title": "Counts for the barrage",
    "removed": "Saving keeps this match in your history, outside the barrage."
  },
  "manage": {
    "title": "Barrage seasons",
    "newSeason": "New season",
    "currentSeason": "Current season",
    "fixturesPlayed": "of %{count} fixtures played",
    "toConfirm": "Results to confirm",
    "confirmResult": "Confirm %{fixture}",
    "result": "%{winner} beat %{loser}",
    "mostToPlay": "Most left to play",
    "standings": "Standings and fixtures",
    "players": "Players",
    "playersHint": "Walkovers and withdrawals",
    "searchPlayers": "Search players",
    "noPlayerTitle": "Nobody by that name",
    "noPlayerMessage": "Check the spelling, or look through the whole list.",
    "endDate": "End date",
    "endDateChanged": "End date changed.",
    "drafts": "Drafts",
    "pastSeasons": "Past seasons"
  },
  "withdrawal": {
    "action": "Withdraw from season",
    "title": "Withdraw %{name}?",
    "message": "Played results stay, and open fixtures become walkovers for the opponents. The player ranks last and has no division next season. This can't be undone.",
    "confirm": "Withdraw player",
    "done": "Player withdrawn."
  },
  "close": {
    "title": "Close season",
    "hint": "See who moves before you decide",
    "unconfirmed": "Unconfirmed results",
    "exclude": "Leave these results out",
    "excludeHint": "They stay as group matches and score no points",
    "unconfirmedError": "Confirm these results, or choose to leave them out.",
    "openFixtures": {
      "one": "1 fixture hasn't been played and will score nothing.",
      "other": "%{count} fixtures haven't been played and will score nothing."
    },
    "whoMoves": "Who moves",
    "nobodyMoves": "Nobody changes division.",
    "confirmTitle": "Close %{name}?",
    "confirmMessage": "The standings and their matches become final, and every player is told where they go. This can't be undone.",
    "confirm": "Close and move players",
    "done": "Season closed."
  }
};

export const barrageErrors = {
  "season_dates_invalid": "The season can't end before it starts.",
  "season_player_repeated": "A player can only be in one division.",
  "season_player_not_member": "One of these players has left the group. Check the divisions and try again.",
  "division_too_large": "A division has more players than the season allows.",
  "division_too_small": "Each division needs at least 4 players to start.",
  "movement_zones_overlap": "A division is too small for this many players to move up and down.",
  "active_season_exists": "Close the current season before starting another.",
  "season_not_started": "This season hasn't started yet.",
  "season_already_started": "This season has already started.",
  "season_closed": "This season is closed and can't be changed.",
  "unconfirmed_results": "A new result has come in. Confirm it, or leave it out.",
  "fixture_mismatch": "This match doesn't fit its barrage fixture. You can save it without the fixture.",
  "fixture_taken": "This barrage fixture already has a result.",
  "fixture_season_closed": "The season closed before this result arrived. You can save it as a group match.",
  "fixture_player_withdrawn": "A player of this fixture has withdrawn from the season.",
  "match_frozen": "This match is part of a closed season, so it can't be edited, disputed or deleted.",
  "draft_limit_reached": "This group has too many drafts. Delete one first."
};
