/** A player as others see them. `profileId` and `level` are null for a guest. */
export interface Player {
  profileId: string | null;
  displayName: string;
  photoKey: string | null;
  level: number | null;
}

export interface RegisteredPlayer extends Player {
  profileId: string;
}

export interface List<Item> {
  items: Item[];
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}
