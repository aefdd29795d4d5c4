import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import QueryState from '../ui/QueryState';
import NewsRow from './NewsRow';

const SHOWN = 4;

export default function ShareNews({ symbol, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryState query={query}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <EmptyState
              icon="newspaper-variant-outline"
              title={t('news.none')}
              text={t('news.noneHelp')}
            />
          )}
          {items.slice(0, SHOWN).map((item) => (
            <NewsRow key={item.id} item={item} />
          ))}
          {items.length > SHOWN && (
            <Button
              small
              variant="secondary"
              title={t('news.allOf', { symbol })}
              onPress={() => navigation.push('News', { symbol })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
