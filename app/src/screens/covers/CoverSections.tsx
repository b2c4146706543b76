import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Text } from '../../components';
import type { PlannedCover } from '../../hooks/covers';
import { useNow } from '../../utils';
import { hasEnded } from '../timetable/lessons';
import { CoverCard } from './CoverCard';

const SECTIONS = ['proposed', 'open', 'confirmed', 'ended'] as const;

function getSection(cover: PlannedCover, now: Date): (typeof SECTIONS)[number] {
  if (hasEnded(cover, now)) return 'ended';
  if (cover.state !== 'open') return 'confirmed';
  return cover.proposal ? 'proposed' : 'open';
}

interface CoverSectionsProps {
  covers: PlannedCover[];
  onChange?: (coverId: string) => void;
}

export function CoverSections({ covers, onChange }: CoverSectionsProps) {
  const { t } = useTranslation();
  const now = useNow();

  return SECTIONS.map((section) => {
    const items = covers.filter((cover) => getSection(cover, now) === section);
    if (items.length === 0) return null;
    const settledCount = items.filter(
      ({ proposal, state }) => (proposal?.state ?? state) !== 'open',
    ).length;
    const progress = (
      <Text variant="label" tone="accent">
        {t('common.countOfTotal', { value: settledCount, total: items.length })}
      </Text>
    );

    return (
      <Fragment key={section}>
        <SectionHeader
          title={t(`covers.distribution.${section}Section`)}
          trailing={section === 'proposed' && progress}
        />
        {items.map((cover) => (
          <CoverCard
            key={cover.id}
            cover={cover}
            isEnded={section === 'ended'}
            onChange={onChange && (() => onChange(cover.id))}
          />
        ))}
      </Fragment>
    );
  });
}
