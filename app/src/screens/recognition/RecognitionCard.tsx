import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Medal from 'lucide-react-native/icons/medal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Chip, ListRow } from '../../components';
import { useProfile } from '../../hooks/profile';
import type { Recognition } from '../../hooks/schoolLife';
import { useFormat } from '../../utils';

const SHOWN_NAME_COUNT = 3;

const AUDIENCE_STYLES = {
  students: { icon: Medal, tone: 'warning' },
  staff: { icon: Award, tone: 'info' },
} as const;

export function RecognitionCard({ recognition }: { recognition: Recognition }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const userId = useProfile().id;
  const { id, audience, title, date, recipients } = recognition;
  const isOwn = recipients.some((recipient) => recipient.id === userId);
  const hiddenCount = recipients.length - SHOWN_NAME_COUNT;

  return (
    <Card
      variant={isOwn ? 'hero' : 'regular'}
      padding="none"
      className="px-4 pb-3 pt-1"
      onPress={() => navigation.navigate('RecognitionDetail', { recognitionId: id })}
    >
      <ListRow
        leading={<Avatar {...AUDIENCE_STYLES[audience]} size={48} />}
        title={title}
        subtitle={formatDate(date)}
        trailing={
          <Chip
            tone={isOwn ? 'accent' : AUDIENCE_STYLES[audience].tone}
            label={t(isOwn ? 'recognition.own' : `recognition.audiences.${audience}`)}
          />
        }
      />
      <View className="flex-row flex-wrap gap-1.5 border-t border-line pt-3">
        {recipients.slice(0, SHOWN_NAME_COUNT).map((recipient) => (
          <Chip key={recipient.id} label={recipient.full_name} />
        ))}
        {hiddenCount > 0 && <Chip label={t('recognition.moreNames', { total: hiddenCount })} />}
      </View>
    </Card>
  );
}
