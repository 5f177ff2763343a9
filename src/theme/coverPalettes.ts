export interface CoverPalette {
  background: string;
  /** Title and author; at least 4.5:1 on `background`. */
  text: string;
  /** A neighbour of `background`, for large shapes. */
  base: string;
  accent: string;
  highlight: string;
}

function definePalette(
  background: string,
  text: string,
  base: string,
  accent: string,
  highlight: string,
): CoverPalette {
  return { background, text, base, accent, highlight };
}

export const COVER_PALETTES = {
  midnight: definePalette('#17214A', '#F4EFE3', '#3D58A8', '#F28B5F', '#F8D9A0'),
  lagoon: definePalette('#0F4C5C', '#F2F0E2', '#2A8C99', '#F6C761', '#F2F0E2'),
  oxblood: definePalette('#781D2B', '#FBEBDB', '#B5473F', '#F2B56B', '#FBE3CB'),
  forest: definePalette('#15372C', '#F1ECD8', '#2F6E55', '#E0A83E', '#F1E3BC'),
  aubergine: definePalette('#271A3A', '#F0E8FA', '#56399A', '#BC88F4', '#F7C9A0'),
  charcoal: definePalette('#1C1C21', '#F3EEE6', '#45454F', '#E5483D', '#F3E6D0'),
  cobalt: definePalette('#1E43B0', '#FFF7E8', '#132C7C', '#FFB8A8', '#FFF0CF'),
  plum: definePalette('#57204C', '#FCE9EC', '#8E3A6E', '#F58F8F', '#FBD7A8'),
  petrol: definePalette('#0C2B35', '#E6F4F1', '#1B5A66', '#5FD4C4', '#F5EBC8'),
  espresso: definePalette('#35221B', '#F6E8D3', '#70432C', '#E58A3C', '#F3D9A9'),
  olive: definePalette('#47501F', '#F7F2D8', '#7B8637', '#EFC94C', '#F7EFCF'),
  slate: definePalette('#34475C', '#F1F2EC', '#5F7D96', '#F2C2A2', '#F7F2E2'),
  vermilion: definePalette('#BE3620', '#FFF6E8', '#842016', '#F9B65A', '#FFEBD2'),
  emerald: definePalette('#0B6B4F', '#F7F5E4', '#084735', '#F7B7A3', '#FBEFC9'),
  violet: definePalette('#5436B0', '#F8F2FF', '#34207A', '#FFA36B', '#FFE3B8'),
  parchment: definePalette('#F1E5CC', '#2A1D14', '#E0AE48', '#C8432B', '#2F2A3A'),
  blush: definePalette('#F3CBC0', '#3F1420', '#E5917F', '#9A2C45', '#FFF1E4'),
  mustard: definePalette('#E9B53A', '#261A08', '#C9862A', '#2B2A3D', '#FBF0D2'),
  sky: definePalette('#BBDBE8', '#10283D', '#6FA8C7', '#E2583E', '#FFF8EA'),
  sage: definePalette('#C9D6B8', '#1B2E20', '#86A57C', '#27513D', '#FBF3DA'),
  lilac: definePalette('#D9CCF0', '#27174A', '#A68FDB', '#4B2E9E', '#FFF3DC'),
  apricot: definePalette('#F6B283', '#38160F', '#E37B50', '#23495A', '#FFF0DA'),
  ivory: definePalette('#F6F2E9', '#16203A', '#A9C0D6', '#1F3F94', '#EE6C45'),
  mint: definePalette('#BFE5D4', '#0F3330', '#6DBBA5', '#E8604F', '#FFFAEB'),
  rose: definePalette('#EE93A4', '#3A0E22', '#D45C7C', '#5A1838', '#FFEBD9'),
};

export type CoverPaletteName = keyof typeof COVER_PALETTES;

export const COVER_FINISH_COLORS = {
  spineShadow: '#0000002E',
  spineHighlight: '#FFFFFF24',
  edge: '#8080802E',
};
