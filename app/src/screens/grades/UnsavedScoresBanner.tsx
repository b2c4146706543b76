import { useTranslation } from 'react-i18next';

import { Banner, useConfirm } from '../../components';
import { useScoreEdits, useSendScoreEdits } from '../../hooks/scoreEdits';
import { translateError } from '../../i18n';
import { updateScoreEdits } from '../../store/scoreEdits';

/** Shows why scores were not saved. Unsent ones can be retried, and refused ones discarded. */
export function UnsavedScoresBanner() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const sendEdits = useSendScoreEdits();
  const edits = useScoreEdits();
  const unsent = edits.filter(({ failure }) => failure && !failure.isPermanent);
  const refused = edits.filter(({ failure }) => failure?.isPermanent);
  const shown = unsent.length > 0 ? unsent : refused;

  async function discardRefused() {
    const isConfirmed = await confirm({
      title: t('grades.sync.discardQuestion'),
      message: t('grades.sync.discardMessage'),
      confirmLabel: t('common.form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) updateScoreEdits((all) => all.filter((edit) => !refused.includes(edit)));
  }

  if (!shown[0]) return null;
  return (
    <Banner
      tone="danger"
      title={t('grades.sync.failed', { count: shown.length })}
      message={translateError(shown[0].failure)}
      action={
        shown === unsent
          ? { label: t('common.actions.retry'), onPress: sendEdits }
          : { label: t('common.form.discard'), onPress: discardRefused }
      }
    />
  );
}
