import { getTitleKey, normalizeText, splitSeriesSuffix } from '../../books/book-text.js';
import type { SeriesEntry } from './parse-book-xml.js';
import type { GoodbooksWork } from './read-works.js';

export interface SeriesVolume {
  name: string;
  index: number;
}

interface Membership extends SeriesVolume {
  id: string;
}

const SUFFIX_ENTRY = /([^#;,\s][^#;]*?)[,\s]*#\s?(\d+(?:\.\d+)?)/g;
const VOLUME_NUMBER = /\bvol(?:ume|\.)? ?(\d+)/i;
const ORDER_NOTE = /\s*[:(-]\s*(publication|chronological|collected|original)\b.*$/i;

/**
 * Returns the series volume of each work that has one. The XML also lists publishers' collections
 * and loose "universes", so a series counts only if titles name it, as in "Dune (Dune, #1)".
 */
export function resolveSeries(works: readonly GoodbooksWork[]): Map<GoodbooksWork, SeriesVolume> {
  const titledMemberships = new Map(works.map((work) => [work, listTitledMemberships(work)]));
  const volumeCounts = new Map<string, number>();
  for (const [membership] of titledMemberships.values()) {
    if (membership) {
      volumeCounts.set(membership.id, (volumeCounts.get(membership.id) ?? 0) + 1);
    }
  }

  const volumes = new Map<GoodbooksWork, SeriesVolume>();
  const assignName = createNameAssigner();
  for (const [work, titled] of titledMemberships) {
    const candidates = titled.length > 0 ? titled : listUntitledMemberships(work);
    // A work in several series belongs to the one that most titles name first.
    const [membership] = candidates
      .filter(({ id }) => volumeCounts.has(id))
      .sort((left, right) => (volumeCounts.get(right.id) ?? 0) - (volumeCounts.get(left.id) ?? 0));
    if (membership) {
      volumes.set(work, { name: assignName(membership, work), index: membership.index });
    }
  }
  return volumes;
}

function listTitledMemberships(work: GoodbooksWork): Membership[] {
  const { title, suffix } = splitSeriesSuffix(work.title);
  if (suffix !== undefined) {
    return [...suffix.matchAll(SUFFIX_ENTRY)].map(([, name = '', index]) =>
      findMembership(work.series, name, Number(index)),
    );
  }
  const volume = VOLUME_NUMBER.exec(title);
  const name = volume && title.slice(0, volume.index).replace(/[\s,:(]+$/, '');
  return name ? [findMembership(work.series, name, Number(volume[1]))] : [];
}

/** Titles spell one series in several ways, so its identity comes from the XML where possible. */
function findMembership(entries: readonly SeriesEntry[], name: string, index: number): Membership {
  const hasIndex = ({ position }: SeriesEntry): boolean => parseFloat(position) === index;
  const entry =
    entries.find((candidate) => getTitleKey(candidate.name) === getTitleKey(name)) ??
    entries.find((candidate) => hasIndex(candidate) && hasCommonWord(candidate.name, name)) ??
    entries.find(hasIndex);
  return entry ? toMembership(entry, index) : { id: getTitleKey(name), name, index };
}

/** A classic whose title names no series is read on its own. */
function listUntitledMemberships(work: GoodbooksWork): Membership[] {
  return work.series
    .filter(({ position }) => /^\d+(\.\d+)?$/.test(position))
    .map((entry) => toMembership(entry, Number(entry.position)))
    .filter(({ index }) => index === 1 || work.categories[0] !== 'Classics');
}

function toMembership({ id, name }: SeriesEntry, index: number): Membership {
  return { id, name: name.replace(ORDER_NOTE, ''), index };
}

function hasCommonWord(left: string, right: string): boolean {
  const words = new Set(normalizeText(left).split(' '));
  return normalizeText(right)
    .split(' ')
    .some((word) => word !== 'the' && words.has(word));
}

/** Books are grouped by series name, so another author's series of that name gets a qualifier. */
function createNameAssigner(): (membership: Membership, work: GoodbooksWork) => string {
  const namesById = new Map<string, string>();
  const firstSeriesByKey = new Map<string, { name: string; author: string }>();
  return ({ id, name }, work) => {
    const author = work.contributors[0]?.name ?? '';
    const firstSeries = firstSeriesByKey.get(getTitleKey(name)) ?? { name, author };
    firstSeriesByKey.set(getTitleKey(name), firstSeries);
    const assignedName =
      namesById.get(id) ??
      (firstSeries.author === author ? firstSeries.name : `${name} (${author})`);
    namesById.set(id, assignedName);
    return assignedName;
  };
}
