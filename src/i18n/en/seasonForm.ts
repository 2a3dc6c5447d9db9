export const seasonForm = {
  "newTitle": "New season",
  "editTitle": "Draft season",
  "stepCount": "Step %{step} of %{stepCount}",
  "steps": {
    "settings": "Settings",
    "players": "Players",
    "review": "Review"
  },
  "toPlayers": "Continue to players",
  "toReview": "Review season",
  "name": "Season name",
  "nameExample": "Summer %{year}",
  "nameInvalid": "Give the season a name.",
  "startsOn": "Starts",
  "endsOn": "Ends",
  "divisions": "Divisions",
  "size": "Size",
  "playersPerDivision": "Players per division",
  "atMost": "At most",
  "capacity": "Room for %{capacity} players. Members in the group: %{memberCount}.",
  "promotionCount": "Move up",
  "relegationCount": "Move down",
  "movementHint": "From each division. Nobody moves up from the top one, or down from the bottom one.",
  "choosePlayers": "Who plays",
  "selectAll": "Select all",
  "selectNone": "Clear",
  "seedByLevel": "Seed by level",
  "seedByMovement": "From last season",
  "notPlaying": "Not playing",
  "memberCount": {
    "one": "1 member",
    "other": "%{count} members"
  },
  "divisionSize": "%{count} of %{max}",
  "tooFew": {
    "one": "Needs 1 more",
    "other": "Needs %{count} more"
  },
  "tooMany": "%{count} too many",
  "dropHere": "Drop here",
  "movePlayer": "Move %{name} to…",
  "violations": {
    "division_too_large": "Division %{rank} has more than %{max} players. Move someone, or allow more in step 1.",
    "division_too_small": "Division %{rank} needs at least %{min} players to start.",
    "movement_zones_overlap": "In Division %{rank}, someone would move both up and down. Add players, or move fewer."
  },
  "totals": {
    "players": "Players",
    "divisions": "Divisions",
    "fixtures": "Fixtures"
  },
  "pointsSummary": "Win %{winPoints} · Loss %{lossPoints} · Walkover %{walkoverPoints}",
  "startHint": "Starting creates the fixtures and tells every player their division. After that, only the end date can change.",
  "otherSeasonActive": "%{name} is still under way. Save this as a draft, and start it after you close that season.",
  "start": "Start season",
  "saveDraft": "Save draft",
  "started": "The season has started.",
  "draftSaved": "Draft saved.",
  "deleteDraft": "Delete draft",
  "deleteTitle": "Delete this draft?",
  "deleteMessage": "Its settings and divisions will be lost.",
  "draftDeleted": "Draft deleted.",
  "doneWithCount": "Done · %{players}"
};
