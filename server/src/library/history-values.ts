export const HISTORY_KINDS = ['read', 'loved'] as const;
export const HISTORY_SOURCES = ['burst', 'detail', 'search', 'import'] as const;

export type HistoryKind = (typeof HISTORY_KINDS)[number];
export type HistorySource = (typeof HISTORY_SOURCES)[number];
