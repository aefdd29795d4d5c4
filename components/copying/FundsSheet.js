import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { useMoveFundsMutation } from '../../store/followsApi';
import { useGetPortfolioQuery } from '../../store/portfolioApi';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Segmented from '../ui/Segmented';
import { readBaht } from './followForm';
import FormSheet from './FormSheet';

const SIGNS = { add: 1, take: -1 };

export default function FundsSheet({ follow, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const form = useForm({ direction: 'add', amountThb: '' });
  const [moveFunds] = useMoveFundsMutation();
  const { direction, amountThb } = form.values;
  const { value: amount, code } = readBaht(amountThb);
  const sells = direction === 'take' && amount > follow.cash;
  const idle = direction === 'add' && (follow.paused || !follow.active);
  const figures = {
    available: format.baht(useGetPortfolioQuery().data?.availableCash),
    value: format.baht(follow.value),
    cash: format.baht(follow.cash),
  };

  async function send() {
    await moveFunds({ id: follow.id, amountThb: SIGNS[direction] * amount }).unwrap();
    toast(t(`funds.done.${sells ? 'sell' : direction}`, { amount: format.bahtShort(amount) }));
    onClose();
  }

  return (
    <FormSheet
      form={{ ...form, changed: amountThb !== '' }}
      onClose={onClose}
      title={t('funds.title', { masterName: follow.masterName })}
      action={
        <Button
          needsNetwork
          loading={form.busy}
          title={t(`funds.directions.${direction}`)}
          onPress={() =>
            code ? form.setErrors({ amountThb: t(`errors.${code}`) }) : form.submit(send)
          }
        />
      }
    >
      <Segmented
        label={t('funds.direction')}
        options={Object.keys(SIGNS).map((value) => ({
          value,
          label: t(`funds.directions.${value}`),
        }))}
        value={direction}
        onChange={(value) => {
          form.set('direction', value);
          form.clearErrors();
        }}
      />
      <Field
        numeric
        prefix="฿"
        label={t('funds.amount')}
        help={t(`funds.help.${idle ? 'addIdle' : direction}`, figures)}
        {...form.field('amountThb')}
      />
      <Banner text={sells && follow.holdings.length > 0 && t('funds.willSell')} />
    </FormSheet>
  );
}
