import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { ChangesView, type PreviewViewProps } from './ChangesView';
import { ErrorsView } from './ErrorsView';
import { MatchesView } from './MatchesView';
import { PreviewNotices } from './PreviewNotices';

const TABS = ['changes', 'matches', 'errors'] as const;

export function PreviewBody(props: PreviewViewProps) {
  const { preview } = props;
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('changes');
  const hasContent = {
    changes: true,
    matches: preview.grades.length + preview.classes.length + preview.teachers.length > 0,
    errors: preview.error_count > 0,
  };
  const tab = hasContent[selectedTab] ? selectedTab : 'changes';
  const tabOptions = TABS.filter((value) => hasContent[value]).map((value) => ({
    value,
    label: t(`imports.preview.tabs.${value}`, { total: preview.error_count }),
  }));
  const notices = (
    <PreviewNotices
      preview={preview}
      onShowMatches={() => setSelectedTab('matches')}
      onShowErrors={() => setSelectedTab('errors')}
    />
  );

  return (
    <>
      {tabOptions.length > 1 && (
        <SegmentedControl
          label={t('imports.preview.title')}
          options={tabOptions}
          value={tab}
          onChange={setSelectedTab}
        />
      )}
      {tab === 'changes' && <ChangesView {...props} notices={notices} />}
      {tab === 'matches' && <MatchesView {...props} />}
      {tab === 'errors' && <ErrorsView preview={preview} />}
    </>
  );
}
