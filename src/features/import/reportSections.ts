import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ImportReport } from '@/api/generated/schema';
import type { Tone } from '@/components/IconTile';

export const SECTION_NAMES = ['matched', 'added', 'skipped', 'warnings'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

interface ReportSection {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  description: string;
  emptyDescription: string;
}

export const REPORT_SECTIONS: Record<SectionName, ReportSection> = {
  matched: {
    label: 'Matched',
    icon: BookCheck,
    tone: 'success',
    description: "Tercet knows these books, so they'll shape your picks.",
    emptyDescription: "No new books in this file are in Tercet's catalog.",
  },
  added: {
    label: 'Your own',
    icon: PenLine,
    tone: 'accent',
    description: "These aren't in the catalog. They'll be added as your own, for only you to see.",
    emptyDescription: 'No books need to be added as your own.',
  },
  skipped: {
    label: 'Skipped',
    icon: CircleSlash,
    tone: 'error',
    description: "These rows won't be imported.",
    emptyDescription: 'No rows were skipped.',
  },
  warnings: {
    label: 'Warnings',
    icon: TriangleAlert,
    tone: 'warning',
    description: 'These books will be imported with a detail left out.',
    emptyDescription: 'No details were left out.',
  },
};

export function countImportedBooks(report: ImportReport): number {
  return report.matched_count + report.added_count;
}
