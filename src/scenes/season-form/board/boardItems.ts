/** A row of the board. The sections are the divisions, and last the members who are not playing. */
export interface BoardItem {
  key: string;
  sectionIndex: number;
  sectionSize: number;
  /** Null for the section's heading. */
  profileId: string | null;
  indexInSection: number;
}

export function buildBoardItems(sections: string[][]): BoardItem[] {
  return sections.flatMap((profileIds, sectionIndex) => {
    const section = {sectionIndex, sectionSize: profileIds.length};
    return [
      {...section, key: `heading${sectionIndex}`, profileId: null, indexInSection: -1},
      ...profileIds.map((profileId, indexInSection) => ({
        ...section,
        key: profileId,
        profileId,
        indexInSection,
      })),
    ];
  });
}

/** Returns the sections with the player's row at `targetIndex` of the board, which is at least 1. */
export function moveBoardItem(
  sections: string[][],
  profileId: string,
  targetIndex: number,
): string[][] {
  const nextSections = sections.map(profileIds => profileIds.filter(id => id !== profileId));
  const itemAbove = buildBoardItems(nextSections).slice(0, targetIndex).pop()!;
  nextSections[itemAbove.sectionIndex]!.splice(itemAbove.indexInSection + 1, 0, profileId);
  return nextSections;
}
