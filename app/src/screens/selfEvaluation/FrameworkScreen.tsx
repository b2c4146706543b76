import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Icon,
  ListCard,
  QueryView,
  Screen,
  ScrollBody,
  Text,
  Touchable,
  useIsOnline,
} from '../../components';
import { useSelfEvaluation, type FrameworkNode } from '../../hooks/selfEvaluation';
import { useYearSubtitle } from '../plan/YearButton';
import type { FrameworkItemFormParams } from './FrameworkItemFormScreen';
import { useRatingLabels } from './useRatingLabels';

const TEXT_VARIANTS = { domain: 'title', standard: 'heading', criterion: 'body' } as const;

function ItemRow(params: FrameworkItemFormParams & { item: FrameworkNode }) {
  const navigation = useNavigation();
  const { getTitle } = useRatingLabels();
  const { item, level } = params;

  return (
    <Touchable
      className="min-h-[52px] flex-row items-center gap-3 py-2.5"
      onPress={() => navigation.navigate('FrameworkItemForm', params)}
    >
      <Text variant={level === 'domain' ? 'title' : 'caption'} tone="accent" weight="semibold">
        {item.code}
      </Text>
      <Text variant={TEXT_VARIANTS[level]} className="flex-1">
        {getTitle(item)}
      </Text>
      <Icon icon={Pencil} tone="muted" size={16} />
    </Touchable>
  );
}

const BUTTON_VARIANTS = { domain: 'primary', standard: 'secondary', criterion: 'link' } as const;

function AddItemButton(params: FrameworkItemFormParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant={BUTTON_VARIANTS[params.level]}
      icon={Plus}
      label={t(`selfEvaluation.framework.add.${params.level}`)}
      disabled={!useIsOnline()}
      onPress={() => navigation.navigate('FrameworkItemForm', params)}
    />
  );
}

/** Always shows the current year, from which additions and removals apply. */
export function FrameworkScreen() {
  const { t } = useTranslation();
  const query = useSelfEvaluation();

  return (
    <Screen
      title={t('selfEvaluation.framework.title')}
      subtitle={useYearSubtitle(query.data?.year)}
      footer={query.data && <AddItemButton level="domain" />}
    >
      <QueryView query={query}>
        {({ domains }) => (
          <ScrollBody onRefresh={query.refetch}>
            <Banner message={t('selfEvaluation.framework.notice')} />
            {domains.map((domain) => (
              <Fragment key={domain.id}>
                <ItemRow level="domain" item={domain} />
                {domain.standards.map((standard) => (
                  <ListCard key={standard.id}>
                    <ItemRow level="standard" parent={domain} item={standard} />
                    {standard.criteria.map((item) => (
                      <ItemRow key={item.id} level="criterion" parent={standard} item={item} />
                    ))}
                    <AddItemButton level="criterion" parent={standard} />
                  </ListCard>
                ))}
                <AddItemButton level="standard" parent={domain} />
              </Fragment>
            ))}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
