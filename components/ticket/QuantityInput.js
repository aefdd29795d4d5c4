import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { printField } from '../../rules/ticket/form';
import { qtyForShare, SIZE_SHORTCUTS } from '../../rules/ticket/shortcuts';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Stepper from '../ui/Stepper';

export default function QuantityInput({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, setting, review, change } = ticket;
  const qtyFor = (percent) => qtyForShare(form, percent, review.price, setting.means);

  return (
    <Card>
      <Stepper
        {...ticket.stepper('qty')}
        help={t(`ticket.means.${form.side}`, {
          cash: format.baht(toBaht(setting.means.cash)),
          most: format.number(qtyFor(100)),
        })}
      />
      <Row>
        {SIZE_SHORTCUTS.map((percent) => (
          <Button
            key={percent}
            small
            grow
            variant="secondary"
            title={`${percent}%`}
            label={t(`ticket.shareOf.${form.side}`, { percent })}
            disabled={qtyFor(percent) === 0}
            onPress={() => change({ qty: printField('qty', qtyFor(percent)) })}
          />
        ))}
      </Row>
    </Card>
  );
}
