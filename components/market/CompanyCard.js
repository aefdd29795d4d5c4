import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetCalendarQuery, useGetCompanyQuery } from '../../store/newsApi';
import EventRow from '../news/EventRow';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import KeyValue from '../ui/KeyValue';
import QueryState from '../ui/QueryState';
import SectionTitle from '../ui/SectionTitle';
import QuarterBars from './QuarterBars';

function Figures({ company }) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = {
    eps: format.baht(company.eps),
    pe: format.number(company.pe, 1),
    dividendYield: format.percent(company.dividendYieldPct, 1),
  };
  return (
    <Card testID="company">
      <AppText>{company.about}</AppText>
      <Divider />
      <AppText variant="tiny" tone="gold">
        {t('company.simulated')}
      </AppText>
      {Object.entries(figures).map(([name, value]) => (
        <KeyValue
          key={name}
          label={t(`company.${name}`)}
          value={value}
          hint={t(`glossary.${name}`)}
        />
      ))}
    </Card>
  );
}

export default function CompanyCard({ symbol }) {
  const { t, i18n } = useTranslation();
  const query = useLiveQuery(useGetCompanyQuery, { symbol, language: i18n.language });
  const coming = useLiveQuery(useGetCalendarQuery, { symbol }).data?.items ?? [];
  return (
    <QueryState query={query}>
      {({ company }) => (
        <>
          <Figures company={company} />
          <SectionTitle title={t('company.quarters')} hint={t('glossary.estimate')} />
          <QuarterBars quarters={company.quarters} />
          {coming.length > 0 && <SectionTitle title={t('news.dates')} hint={t('glossary.xd')} />}
          {coming.map((event) => (
            <EventRow key={event.kind} event={event} />
          ))}
        </>
      )}
    </QueryState>
  );
}
