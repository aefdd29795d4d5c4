import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import PersonCard from './PersonCard';

export default function UserCard({ user, onAction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName: name, role, suspended, createdAt } = user;

  const button = (action, variant) => (
    <Button
      small
      grow
      needsNetwork
      variant={variant}
      title={t(`admin.${action}.button`)}
      label={`${t(`admin.${action}.button`)}: ${name}`}
      onPress={() => onAction(action)}
    />
  );

  return (
    <PersonCard
      name={name}
      caption={format.date(createdAt)}
      right={
        <Stack gap={4}>
          {role === 'admin' && <Badge label={t('admin.title')} tone="accent" />}
          {suspended && <Badge label={t('admin.suspended')} tone="down" />}
        </Stack>
      }
    >
      <Row>
        {button('resetCode', 'secondary')}
        {button(suspended ? 'restore' : 'suspend', 'secondary')}
      </Row>
    </PersonCard>
  );
}
