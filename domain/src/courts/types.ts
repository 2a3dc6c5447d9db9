// PLACEHOLDER
export type CourtErrorCode = never;
